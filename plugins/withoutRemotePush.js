const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

/** Manifest components that expo-notifications and its firebase-messaging dependency declare. */
const PUSH_COMPONENTS = {
  service: [
    'expo.modules.notifications.service.ExpoFirebaseMessagingService',
    'com.google.firebase.messaging.FirebaseMessagingService',
  ],
  receiver: ['com.google.firebase.iid.FirebaseInstanceIdReceiver'],
};

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

function withoutCloudMessaging(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { addMetaDataItemToMainApplication, ensureToolsAvailable, getMainApplicationOrThrow } =
      AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(ensureToolsAvailable(modConfig.modResults));
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    for (const [tagName, classNames] of Object.entries(PUSH_COMPONENTS)) {
      application[tagName] = [
        ...(application[tagName] ?? []).filter(({ $ }) => !classNames.includes($['android:name'])),
        ...classNames.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
      ];
    }
    return modConfig;
  });
}

/**
 * Removes the APNs and FCM entries of expo-notifications; local notifications need neither.
 * Mods run in reverse order, so this plugin must precede expo-notifications in app.json.
 */
module.exports = function withoutRemotePush(config) {
  return withoutCloudMessaging(withoutPushEntitlement(config));
};
