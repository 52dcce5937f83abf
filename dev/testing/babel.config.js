// With lazy imports, a test transforms and loads only the modules that it uses.
module.exports = { presets: [['babel-preset-expo', { lazyImports: () => true }]] };
