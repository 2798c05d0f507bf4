import type { ExpoConfig } from 'expo/config';
import brand from './constants/brand.json';
import permissionTexts from './locales/en/permissions.json';

const APPLICATION_ID = 'com.relevo.app';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim();
const mapsKey = process.env.GOOGLE_MAPS_API_KEY?.trim();

const config: ExpoConfig = {
  name: 'Relevo',
  slug: 'relevo',
  version: '1.0.0',
  scheme: 'relevo',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: './locales/en/permissions.json', es: './locales/es/permissions.json' },
  extra: { apiUrl, hasMapsKey: Boolean(mapsKey) },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // The offline cache holds personal data, and the server has the original.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: brand.money,
    },
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker requires it for the camera before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: {
    output: 'single',
    name: 'Relevo',
    description: 'Book hourly shifts near you in one tap, and know the pay first.',
    favicon: './assets/favicon.png',
    themeColor: brand.navy,
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: brand.navy },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.ios.NSCameraUsageDescription,
        photosPermission: permissionTexts.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
  ],
};

export default config;
