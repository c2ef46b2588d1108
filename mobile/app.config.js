const en = require('./assets/locales/en.json');
const privacyManifests = require('./assets/privacy-manifest.json');
const { version } = require('./package.json');

const APPLICATION_ID = 'ps.mizan.app';
const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

/** Google's iOS URL scheme is the client id with its segments reversed. */
function buildGoogleSignInPlugin(clientId) {
  return [
    '@react-native-google-signin/google-signin',
    { iosUrlScheme: clientId.split('.').reverse().join('.') },
  ];
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Mizan',
  slug: 'mizan',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: require.resolve('./assets/icon.png'),
  locales: { ar: require('./assets/locales/ar.json'), en },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appStoreUrl: process.env.APP_STORE_URL,
    config: { usesNonExemptEncryption: false },
    privacyManifests,
  },
  android: {
    package: APPLICATION_ID,
    playStoreUrl: `https://play.google.com/store/apps/details?id=${APPLICATION_ID}`,
    // Cached chats and addresses stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: require.resolve('./assets/adaptive-icon.png'),
      monochromeImage: require.resolve('./assets/monochrome-icon.png'),
      backgroundColor: '#0A0A0A',
    },
    blockedPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: require.resolve('./assets/splash-icon.png'),
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#0A0A0A' },
      },
    ],
    // forcesRTL and supportsRTL stay unset: they would overwrite the user's language at every launch.
    ['expo-localization', { supportedLocales: ['ar', 'en'] }],
    [
      'expo-image-picker',
      {
        cameraPermission: en.ios.NSCameraUsageDescription,
        photosPermission: en.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY }],
    ...(googleIosClientId ? [buildGoogleSignInPlugin(googleIosClientId)] : []),
  ],
};
