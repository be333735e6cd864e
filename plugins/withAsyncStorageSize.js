const { withGradleProperties } = require("expo/config-plugins");

/**
 * Raises AsyncStorage's size limit on Android. The default of 6 MB is less than the caches of a
 * user's nests, and a full database would also reject writes to the outbox.
 *
 * @type {import("expo/config-plugins").ConfigPlugin<{ sizeMb: number }>}
 */
module.exports = function withAsyncStorageSize(config, { sizeMb }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults.push({
      type: "property",
      key: "AsyncStorage_db_size_in_MB",
      value: String(sizeMb),
    });
    return gradleConfig;
  });
};
