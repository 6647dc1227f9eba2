const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Stops Android from mirroring the English interface when the system language is right-to-left.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
};
