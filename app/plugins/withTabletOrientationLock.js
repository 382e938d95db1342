const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const PROPERTY_NAME = 'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY';

/** Keeps the landscape lock of the in-cab screens, which Android 16 ignores on tablets by default. */
module.exports = function withTabletOrientationLock(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.property = [
      ...(application.property ?? []).filter(({ $ }) => $['android:name'] !== PROPERTY_NAME),
      { $: { 'android:name': PROPERTY_NAME, 'android:value': 'true' } },
    ];
    return manifestConfig;
  });
};
