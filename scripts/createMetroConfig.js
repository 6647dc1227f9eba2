const { getDefaultConfig } = require('expo/metro-config');

/**
 * Returns Expo's default config with inline requires, so a module runs when it is first used.
 * @param {string} projectRoot
 */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
