// On Android, AsyncStorage refuses every write once its database has reached the limit. With the
// default of 6 MB, a large offline cache would prevent a dose from being recorded.
const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const STORAGE_LIMIT_MB = 64;

const setStorageLimit = (config) => {
  config.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    config.modResults,
    'AsyncStorage_db_size_in_MB',
    String(STORAGE_LIMIT_MB),
  );
  return config;
};

module.exports = (config) => withGradleProperties(config, setStorageLimit);
