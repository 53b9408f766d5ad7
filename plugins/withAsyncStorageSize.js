const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Sets the maximum size of AsyncStorage's Android database. The default of 6 MB holds about four years of entries.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ sizeInMegabytes: number }>}
 */
function withAsyncStorageSize(config, { sizeInMegabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMegabytes),
    );
    return gradleConfig;
  });
}

module.exports = withAsyncStorageSize;
