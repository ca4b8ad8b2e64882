const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** On Android, AsyncStorage refuses to grow past 6 MB unless the build says otherwise. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return mod;
  });
