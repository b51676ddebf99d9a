import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.arbitraryprecision.calculator';
const PRUSSIAN_BLUE = '#0A2140';
const CAMERA_REASON = {
  en: 'The camera reads an expression for the calculator. The photo stays on this device and is deleted once read.',
  it: 'La fotocamera legge un’espressione per la calcolatrice. La foto resta su questo dispositivo e viene eliminata dopo la lettura.',
};

const config: ExpoConfig = {
  name: 'Arbitrary Precision Calculator',
  slug: 'arbitrary-precision-calculator',
  version: '1.0.0',
  scheme: 'apcalc',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    allowBackup: false,
    // Expo's template and libraries ask for these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/icon/mark.png',
      monochromeImage: './assets/icon/mark.png',
      backgroundColor: PRUSSIAN_BLUE,
    },
  },
  locales: {
    en: { ios: { NSCameraUsageDescription: CAMERA_REASON.en } },
    it: { ios: { NSCameraUsageDescription: CAMERA_REASON.it } },
  },
  web: {
    bundler: 'metro',
    output: 'single',
    favicon: './assets/icon/favicon.png',
    themeColor: PRUSSIAN_BLUE,
  },
  // The European Central Bank's daily rates. docs/converter.md has the shape of the reply.
  extra: { ratesUrl: 'https://api.frankfurter.dev/v1/latest' },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-sqlite',
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_REASON.en,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    './scripts/plugins/no-backup',
    './scripts/plugins/optional-camera',
    './scripts/plugins/with-widget',
    ['expo-localization', { supportedLocales: ['en', 'it'] }],
    [
      'expo-splash-screen',
      { image: './assets/icon/mark.png', imageWidth: 240, backgroundColor: PRUSSIAN_BLUE },
    ],
  ],
};

export default config;
