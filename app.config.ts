import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'br.com.acertocerto.app';
/** Both stores need a higher number for each upload. The version comes from package.json. */
const BUILD_NUMBER = 2;
const BRAND_COLOR = '#0088CE';
const DARK_SPLASH_COLOR = '#0B3550';
/** The `primary` color of each palette. */
const ACCENT_COLORS = { light: '#0073B1', dark: '#8CCDFF' };

/** Room for 1,000 saved terminations with their document checks. See docs/storage.md. */
const ANDROID_DATABASE_SIZE_IN_MB = 100;

const PORTUGUESE_PERMISSION_TEXTS = {
  NSCameraUsageDescription:
    'A câmera serve para fotografar o termo de rescisão. A foto é lida no seu celular e não é enviada a ninguém.',
  NSPhotoLibraryUsageDescription:
    'Escolha a foto do termo de rescisão. Ela é lida no seu celular e não é enviada a ninguém.',
};

const ENGLISH_PERMISSION_TEXTS = {
  NSCameraUsageDescription:
    'The camera takes a photo of the termination document. It is read on your phone and sent to no one.',
  NSPhotoLibraryUsageDescription:
    'Choose the photo of the termination document. It is read on your phone and sent to no one.',
};

const config: ExpoConfig = {
  name: 'Acerto Certo',
  slug: 'acerto-certo',
  // No screen pads for a notch or a navigation bar at its side. An iPad still rotates.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  locales: {
    'pt-BR': { ios: PORTUGUESE_PERMISSION_TEXTS },
    en: { ios: ENGLISH_PERMISSION_TEXTS },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDevelopmentRegion: 'pt-BR',
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
    // WRITE_EXTERNAL_STORAGE stays: the camera needs it on Android 7 to 9.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.VIBRATE'],
  },
  web: { favicon: './assets/favicon.png' },
  plugins: [
    'expo-iap',
    ['expo-localization', { supportedLocales: ['pt-BR', 'en'] }],
    [
      'expo-image-picker',
      {
        cameraPermission: PORTUGUESE_PERMISSION_TEXTS.NSCameraUsageDescription,
        photosPermission: PORTUGUESE_PERMISSION_TEXTS.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: DARK_SPLASH_COLOR },
      },
    ],
    ['./plugins/withAccentColor.ts', ACCENT_COLORS],
    './plugins/withDataExtractionRules.ts',
    ['./plugins/withDatabaseSize.ts', { sizeInMb: ANDROID_DATABASE_SIZE_IN_MB }],
  ],
};

export default config;
