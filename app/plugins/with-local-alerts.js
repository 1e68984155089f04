/** Sets up notifications that are scheduled on the device. */
module.exports = (config) => require('expo-notifications/app.plugin').default(config, {});
