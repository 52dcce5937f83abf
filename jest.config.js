function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev/testing'],
    testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jest-setup.js'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
          configFile: require.resolve('./dev/testing/babel.config.js'),
        },
      ],
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // With a cold cache, a file's first test also pays for transforming React Native.
  testTimeout: 60_000,
};
