import type { ExpoConfig } from 'expo/config';

import permissionTexts from './src/i18n/permissionTexts.json';

const APPLICATION_ID = 'app.dustline.rally';
const BRAND_BACKGROUND = '#0a1a14';

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY || undefined;

// Only an HTTPS server can prove to the platforms that its shared links belong to the app.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const linkHost = apiUrl?.startsWith('https://') ? new URL(apiUrl).hostname : undefined;

const locales = Object.fromEntries(
  Object.entries(permissionTexts).map(([language, texts]) => [
    language,
    {
      ios: {
        NSLocationWhenInUseUsageDescription: texts.foregroundLocation,
        NSLocationAlwaysAndWhenInUseUsageDescription: texts.backgroundLocation,
        NSLocationAlwaysUsageDescription: texts.backgroundLocation,
        NSPhotoLibraryUsageDescription: texts.choosePhotos,
        NSPhotoLibraryAddUsageDescription: texts.savePhotos,
      },
    },
  ]),
);

const config: ExpoConfig = {
  name: 'Dustline',
  slug: 'dustline',
  scheme: 'dustline',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  // Each screen sets its own orientation, because the stream player also runs in landscape.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // An empty list would still need the entitlement, which a free Apple account cannot sign.
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The share sheet's "Save Image" action needs this text.
      NSPhotoLibraryAddUsageDescription: permissionTexts.en.savePhotos,
    },
  },
  android: {
    package: APPLICATION_ID,
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPrefix: '/share/' }],
          },
        ]
      : undefined,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_BACKGROUND,
    },
    // The registration draft and the saved responses hold medical details.
    allowBackup: false,
    permissions: [
      // Android 13 hides the notification of the location service without it.
      'android.permission.POST_NOTIFICATIONS',
      // expo-task-manager persists its jobs without declaring this, which crashes on the first fix.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      // Merged in from androidx.biometric, which expo-secure-store depends on.
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  // Without a key, Google's map crashes on mount, so the app must know not to show it.
  extra: { hasGoogleMapsKey: androidGoogleMapsApiKey !== undefined },
  plugins: [
    ['react-native-maps', { androidGoogleMapsApiKey }],
    [
      'expo-build-properties',
      {
        android: {
          // Loaded by name, so R8 would remove it and the location task could not start headless.
          extraProguardRules:
            '-keep class expo.modules.adapters.react.apploader.RNHeadlessAppLoader { *; }',
        },
      },
    ],
    'expo-font',
    [
      'expo-image-picker',
      {
        photosPermission: permissionTexts.en.choosePhotos,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(locales) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.en.foregroundLocation,
        locationAlwaysAndWhenInUsePermission: permissionTexts.en.backgroundLocation,
        locationAlwaysPermission: permissionTexts.en.backgroundLocation,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        // Android draws only an icon's alpha channel, so the default app icon would be a solid shape.
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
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
