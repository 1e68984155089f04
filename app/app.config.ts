import { type ExpoConfig } from 'expo/config';
import { version } from '../package.json';

const API_URL = process.env.API_URL || undefined;
const SUPPORT_EMAIL = process.env.SUPPORT_EMAIL || undefined;
const development = process.env.APP_VARIANT === 'development';
const storeBuild = process.env.APP_VARIANT === 'store';

if (storeBuild && !SUPPORT_EMAIL) throw new Error('A store build needs SUPPORT_EMAIL.');
if (API_URL && !API_URL.startsWith('https://')) throw new Error('API_URL must start with https://');

const BRAND = '#2F4F3F';
const id = development ? 'app.tithetracking.dev' : 'app.tithetracking';

const config: ExpoConfig = {
  name: development ? 'Tithe Tracking (Dev)' : 'Tithe Tracking',
  slug: 'tithe-tracking',
  version,
  scheme: 'tithetracking',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: id,
    supportsTablet: true,
    infoPlist: {
      CFBundleLocalizations: ['en', 'fr', 'he', 'ru'],
      ITSAppUsesNonExemptEncryption: false,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    },
  },
  android: {
    package: id,
    adaptiveIcon: {
      backgroundColor: BRAND,
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    './plugins/with-ledger-storage',
    './plugins/with-local-alerts',
    './plugins/with-secure-transport',
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BRAND }],
    '@react-native-community/datetimepicker',
    'expo-localization',
    'expo-web-browser',
  ],
  experiments: { reactCompiler: true },
  extra: {
    config: {
      apiUrl: API_URL,
      googleSignIn: API_URL !== undefined,
      sentryDsn: process.env.SENTRY_DSN || undefined,
      supportEmail: SUPPORT_EMAIL,
      storeBuild,
    },
  },
};

export default config;
