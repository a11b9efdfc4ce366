const LIGHT_BACKGROUND = '#DAD5FA';
const DARK_BACKGROUND = '#15182B';

if (!process.env.EXPO_PUBLIC_API_URL) {
  throw new Error('Set EXPO_PUBLIC_API_URL to the address of the Tendling server.');
}

module.exports = {
  name: 'Tendling',
  slug: 'tendling',
  scheme: 'tendling',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.tendling',
    // Without this entitlement, the Sleep focus silences a reminder at night.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: 'app.tendling',
    // The offline cache holds health data and is not encrypted.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/logo.png', backgroundColor: LIGHT_BACKGROUND },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    './plugins/withNotificationIcon',
    './plugins/withStorageLimit',
    'expo-background-task',
    'expo-font',
    'expo-localization',
    '@react-native-community/datetimepicker',
    ['@stripe/stripe-react-native', { enableGooglePay: false }],
    [
      'expo-build-properties',
      {
        android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] },
        // Without the scene life cycle, a build from Xcode 27 terminates at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Tendling uses the camera to add a photo of a medicine to its reminders.',
        photosPermission: 'Tendling adds the photo you choose to that medicine’s reminders.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Tendling uses your location to find doctors, hospitals and pharmacies near you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 240,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/logo.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
      },
    ],
  ],
};
