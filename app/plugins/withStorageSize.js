// AsyncStorage holds 6 MB on Android unless this property says otherwise: a few large rooms.
const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const MEGABYTES = '100';

module.exports = function withStorageSize(appConfig) {
  return withGradleProperties(appConfig, (config) => {
    config.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      MEGABYTES,
    );
    return config;
  });
};
