import type { ExpoConfig } from 'expo/config';

import colors from './constants/colors.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.shoredays';
const apiUrl = process.env.EXPO_PUBLIC_API_URL;

if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
  throw new Error(`A release build needs an https EXPO_PUBLIC_API_URL, but it is ${apiUrl}.`);
}

const config: ExpoConfig = {
  name: 'Shoredays',
  slug: 'shoredays',
  scheme: 'shoredays',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: colors.light.accent,
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    // A restored copy would hold records and a sync cursor without the tokens that belong to them.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: colors.light.accent,
    },
    permissions: ['POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM'],
    // The template and the libraries' manifests declare these for features that the app lacks.
    blockedPermissions: [
      'ACCESS_NOTIFICATION_POLICY',
      'ACCESS_WIFI_STATE',
      'BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'FOREGROUND_SERVICE',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    'expo-router',
    // The text is English, and a drag on the calendar assumes that days run from left to right.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 120,
        backgroundColor: colors.light.background,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: colors.dark.background },
      },
    ],
    [
      'expo-build-properties',
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    [
      './config/plugins/withAccentColor.js',
      { light: colors.light.accent, dark: colors.dark.accent },
    ],
    './config/plugins/withAsyncStorageSize.js',
    './config/plugins/withNotificationIcon.js',
  ],
  extra: { apiUrl },
};

export default config;
