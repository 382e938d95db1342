const { version } = require('../package.json');

const NAVY = '#0B1F44';
const PERMISSION_TEXTS = require('../locales/en.json').ios;

/**
 * Creates the Expo configuration that the release and the development build share.
 * `appDirectory` is the path of app/ from the Expo project being configured.
 */
function createExpoConfig({ appDirectory, name, applicationId, extra }) {
  const getAssetPath = (fileName) => `${appDirectory}/assets/${fileName}`;
  return {
    name,
    slug: 'drawbar',
    scheme: 'drawbar',
    version,
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    platforms: ['android', 'ios'],
    locales: Object.fromEntries(
      ['de', 'en', 'fr'].map((language) => [language, `${appDirectory}/locales/${language}.json`]),
    ),
    ios: {
      bundleIdentifier: applicationId,
      supportsTablet: true,
      // An iPad honours the landscape lock only when the app opts out of split view.
      requireFullScreen: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
        NSLocalNetworkUsageDescription: PERMISSION_TEXTS.NSLocalNetworkUsageDescription,
      },
    },
    android: {
      package: applicationId,
      // Farm data stays on the device.
      allowBackup: false,
      adaptiveIcon: {
        backgroundColor: NAVY,
        foregroundImage: getAssetPath('mark.png'),
        monochromeImage: getAssetPath('mark.png'),
      },
      permissions: ['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'INTERNET', 'VIBRATE'],
      // The system pickers grant access to each chosen file.
      blockedPermissions: [
        'READ_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'WRITE_EXTERNAL_STORAGE',
      ].map((permission) => `android.permission.${permission}`),
    },
    plugins: [
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      // The gateway speaks ws://, which an Android release refuses by default.
      ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
      'expo-font',
      'expo-localization',
      [
        'expo-location',
        {
          locationWhenInUsePermission: PERMISSION_TEXTS.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      'expo-screen-orientation',
      [
        'expo-splash-screen',
        { backgroundColor: NAVY, image: getAssetPath('mark.png'), imageWidth: 240 },
      ],
      [require.resolve('../plugins/withAsyncStorageSize'), { sizeMb: 2048 }],
      require.resolve('../plugins/withTabletOrientationLock'),
    ],
    extra,
  };
}

module.exports = { createExpoConfig };
