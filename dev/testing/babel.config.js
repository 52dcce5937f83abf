/** Test helpers register Jest hooks when they load, which is too late once a test has begun. */
const TEST_HELPER_PATTERN = /^@testing-library\/|^@dev\/testing\/|\/test-runtime$/;

// With lazy imports, a test transforms and loads only the modules that it uses.
const lazyImports = (specifier) => !TEST_HELPER_PATTERN.test(specifier);

module.exports = { presets: [['babel-preset-expo', { lazyImports }]] };
