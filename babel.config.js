module.exports = {
  // Evaluates every web import on first use. Inline requires skip default imports, so all of React
  // Native Web would run at start-up. React Native already loads its components on first use.
  presets: [['babel-preset-expo', { web: { lazyImports: () => true } }]],
  // Jest runs CommonJS modules, which cannot call import().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
