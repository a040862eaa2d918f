import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.hourlydiary';
// The splash is drawn before the paper tone can be read, so it takes none of the three.
const ACCENT = '#405DF0';

const androidPermissions = (...names: string[]) =>
  names.map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: 'Hourly Diary',
  slug: 'hourly-diary',
  version,
  // The server sends a finished sign-in to this scheme, whatever the ids below are changed to.
  scheme: 'app.hourlydiary',
  orientation: 'portrait',
  icon: './assets/icon.png',
  primaryColor: ACCENT,
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ACCENT,
    },
    // react-native-keyboard-controller moves the content itself, and needs the window not to pan.
    softwareKeyboardLayoutMode: 'resize',
    permissions: androidPermissions(
      'INTERNET',
      'ACCESS_NETWORK_STATE',
      'VIBRATE',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'WAKE_LOCK',
    ),
    // Expo's template and our libraries ask for these, for features that the diary does not use.
    blockedPermissions: androidPermissions(
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'ACCESS_WIFI_STATE',
      'ACCESS_NOTIFICATION_POLICY',
      'BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_DATA_SYNC',
      'USE_FULL_SCREEN_INTENT',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    './plugins/withoutBackup',
    './plugins/withLaunchShortcut',
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: ACCENT },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-build-properties',
      {
        // Gradle resolves this from android/app.
        android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] },
        // An app built for iOS 27 is stopped at launch unless it uses scenes.
        ios: { enableSceneSupport: true },
      },
    ],
  ],
};

export default config;
