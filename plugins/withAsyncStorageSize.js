const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Sets the size limit of AsyncStorage's Android database, which defaults to 6 MB. */
module.exports = function withAsyncStorageSize(config, { sizeMegabytes }) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMegabytes),
    );
    return modConfig;
  });
};
