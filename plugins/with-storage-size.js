const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises AsyncStorage's total size on Android from its default of 6 MB to `megabytes`. */
module.exports = function withStorageSize(config, { megabytes }) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return modConfig;
  });
};
