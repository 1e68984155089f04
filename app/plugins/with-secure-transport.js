const { withBuildProperties } = require('expo-build-properties');

/** Forbids cleartext traffic on Android. */
module.exports = (config) =>
  withBuildProperties(config, { android: { usesCleartextTraffic: false } });
