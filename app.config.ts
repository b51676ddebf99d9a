import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.arbitraryprecision.calculator';
const PRUSSIAN_BLUE = '#0A2140';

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
    adaptiveIcon: {
      foregroundImage: './assets/icon/mark.png',
      monochromeImage: './assets/icon/mark.png',
      backgroundColor: PRUSSIAN_BLUE,
    },
  },
  web: {
    bundler: 'metro',
    output: 'single',
    favicon: './assets/icon/favicon.png',
    themeColor: PRUSSIAN_BLUE,
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-sqlite',
    './scripts/plugins/with-widget',
    ['expo-localization', { supportedLocales: ['en', 'it'] }],
    [
      'expo-splash-screen',
      { image: './assets/icon/mark.png', imageWidth: 240, backgroundColor: PRUSSIAN_BLUE },
    ],
  ],
};

export default config;
