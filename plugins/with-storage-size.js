const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const STORAGE_MB = 512;

/** Android caps AsyncStorage at 6 MB, which a large collection outgrows. */
module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (gradle) => ({
    ...gradle,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_MB),
    ),
  }));
};
