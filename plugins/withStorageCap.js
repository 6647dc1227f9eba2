const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const STORAGE_CAP_MB = 256;

/**
 * Raises AsyncStorage's cap on Android, which is 6 MB by default.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withStorageCap(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_CAP_MB),
    );
    return gradleConfig;
  });
};
