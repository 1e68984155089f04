/** The library links Firebase Messaging. These keep it from contacting Google at launch. */
const FIREBASE_OFF = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
];

/** Sets up notifications that are scheduled on the device, and nothing for push. */
module.exports = function withLocalAlerts(config) {
  const {
    AndroidConfig,
    withAndroidManifest,
    withEntitlementsPlist,
  } = require('expo/config-plugins');

  // Mods run in reverse order, so this one sees the entitlement that the library adds below.
  config = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const name of FIREBASE_OFF) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    }
    return mod;
  });
  config = AndroidConfig.Permissions.withPermissions(config, [
    'android.permission.SCHEDULE_EXACT_ALARM',
  ]);
  config = AndroidConfig.Permissions.withBlockedPermissions(config, [
    'com.google.android.c2dm.permission.RECEIVE',
  ]);
  return require('expo-notifications/app.plugin').default(config, {
    icon: './assets/mark.png',
    color: config.android.adaptiveIcon.backgroundColor,
  });
};
