const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android's default of 6 MB is less than an account at the server's 50,000-record limit. */
const DATABASE_SIZE_MB = '200';

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      DATABASE_SIZE_MB
    );
    return mod;
  });
};
