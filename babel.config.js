module.exports = {
  // React Native loads each component on first use. This makes React Native Web do the same.
  presets: [['babel-preset-expo', { web: { lazyImports: () => true } }]],
  // Jest runs CommonJS modules, which cannot call import().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
