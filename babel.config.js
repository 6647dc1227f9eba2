module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS modules, which cannot call import().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
