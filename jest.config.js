const COMPONENT_TESTS = '**/__tests__/*.test.tsx';
const NATIVE_SERVICE_TESTS = '**/services/native/__tests__/*.test.ts';

function createProject(displayName, platform, options) {
  const babelOptions = {
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
    configFile: require.resolve('./dev/testing/babel.config.js'),
  };
  return {
    displayName,
    roots: ['<rootDir>/src'],
    transform: { '\\.[jt]sx?$': ['babel-jest', babelOptions] },
    ...options,
  };
}

function createPhoneProject(platform) {
  return createProject(platform, platform, {
    preset: `jest-expo/${platform}`,
    testMatch: [COMPONENT_TESTS, NATIVE_SERVICE_TESTS],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup-phone.js'],
    // Time passes only while a test waits, so no result depends on the clock or the machine's speed.
    fakeTimers: { enableGlobally: true, now: Date.parse('2027-03-01T10:00:00-06:00') },
  });
}

/** Logic is the same on both platforms, so its tests run once and do not load React Native. */
const logicProject = createProject('logic', 'ios', {
  testMatch: ['**/__tests__/*.test.ts', `!${NATIVE_SERVICE_TESTS}`],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup-logic.js'],
});

module.exports = {
  projects: [logicProject, createPhoneProject('ios'), createPhoneProject('android')],
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: '100%',
  // Only a guard against hangs: with a cold cache, a file's first test transforms React Native.
  testTimeout: 600_000,
};
