import type { ExpoConfig } from 'expo/config';
import blockedPermissionsByLibrary from './blocked-permissions.json' with { type: 'json' };

const APPLICATION_ID = 'com.saafcredit.app';
const BRAND_COLOR = '#0B6B5D';

/** Set for a development build, which reaches Metro and the API over the local network. */
const allowsLocalHttp = process.env.ALLOW_LOCAL_HTTP === '1';

const apiUrl = String(process.env.EXPO_PUBLIC_API_URL);
if (process.env.EAS_BUILD && !allowsLocalHttp && !apiUrl.startsWith('https://')) {
  throw new Error(`A release build needs an https EXPO_PUBLIC_API_URL, got ${apiUrl}`);
}

const config: ExpoConfig = {
  name: 'Saaf Credit',
  slug: 'saaf-credit',
  version: '1.0.0',
  scheme: 'saafcredit',
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    hi: {
      android: { app_name: 'साफ़ क्रेडिट' },
      ios: {
        CFBundleDisplayName: 'साफ़ क्रेडिट',
        NSFaceIDUsageDescription: 'साफ़ क्रेडिट को Face ID से अनलॉक करें।',
      },
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: Object.values(blockedPermissionsByLibrary).flat(),
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: allowsLocalHttp,
      },
    },
  },
  experiments: { typedRoutes: true },
  plugins: [
    'expo-background-task',
    ['expo-build-properties', { android: { usesCleartextTraffic: allowsLocalHttp } }],
    ['expo-dev-client', { addGeneratedScheme: allowsLocalHttp }],
    ['expo-local-authentication', { faceIDPermission: 'Unlock Saaf Credit with Face ID.' }],
    ['expo-localization', { supportedLocales: ['en', 'hi'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    // A route that loads on demand would not open offline.
    ['expo-router', { asyncRoutes: false, sitemap: false }],
    'expo-secure-store',
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.png',
        imageWidth: 240,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: '#0E1615' },
      },
    ],
    ['expo-sqlite', { useSQLCipher: true }],
  ],
};

export default config;
