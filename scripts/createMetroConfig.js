const { getDefaultConfig } = require('expo/metro-config');

/**
 * Returns Expo's default config with inline requires, so a module runs when it is first used.
 * @param {string} projectRoot
 */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async (_entryPoints, { platform }) => ({
    // On web, Babel must transform the imports for its lazyImports option to apply.
    transform: { experimentalImportSupport: platform !== 'web', inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
