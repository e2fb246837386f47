import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.dustline.rally';
const BRAND_BACKGROUND = '#0a1a14';

const config: ExpoConfig = {
  name: 'Dustline',
  slug: 'dustline',
  scheme: 'dustline',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  // Each screen sets its own orientation, because the stream player also runs in landscape.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The share sheet's "Save Image" action needs this text.
      NSPhotoLibraryAddUsageDescription: 'Dustline saves the photos that you download.',
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_BACKGROUND,
    },
    // The registration draft and the saved responses hold medical details.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-font',
    [
      'expo-image-picker',
      {
        photosPermission: 'Dustline uploads the photos that you choose.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    'expo-localization',
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_BACKGROUND },
    ],
  ],
};

export default config;
