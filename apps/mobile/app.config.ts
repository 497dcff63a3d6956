import type { ExpoConfig } from 'expo/config';

import colors from './shared/theme/colors.json';

const APP_ID = 'app.milktrail';
const CAMERA_PERMISSION =
  'Milktrail uses the camera to read ingredient labels and to photograph symptoms.';
const PHOTOS_PERMISSION =
  'Milktrail uses the photos you choose to read ingredient labels and to keep a record of symptoms.';

const config: ExpoConfig = {
  name: 'Milktrail',
  slug: 'milktrail',
  scheme: 'milktrail',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // Health records stay out of device backups; a new phone restores them from the server.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: colors.light.primary,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: colors.light.background,
        dark: { image: './assets/splash.png', backgroundColor: colors.dark.background },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: PHOTOS_PERMISSION,
        microphonePermission: false,
      },
    ],
    // The app is in English only, so a phone set to a right-to-left language must not mirror it.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-mlkit-ocr', { iosEngine: 'vision' }],
    [
      './plugins/withAndroidAccentColor',
      { light: colors.light.primary, dark: colors.dark.primary },
    ],
    ['./plugins/withAsyncStorageLimit', { sizeMb: 512 }],
  ],
  extra: { apiUrl: process.env.API_URL },
};

export default config;
