import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.takewell.app';

// Expo does not compile this file's imports, so these repeat constants/tokens.ts.
const BRAND_COLOR = '#FF6B00';
const SURFACE_COLORS = { light: '#FFFFFF', dark: '#1E1D1C' };

if (process.env.EAS_BUILD_PLATFORM === 'android' && !process.env.GOOGLE_MAPS_API_KEY) {
  throw new Error('GOOGLE_MAPS_API_KEY is not set, and the Android map crashes without it');
}

/** These values are public: they are embedded in the app, where `services/config.ts` parses them. */
const environment = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => name.startsWith('TAKEWELL_')),
);

const config: ExpoConfig = {
  name: 'Takewell',
  slug: 'takewell',
  version: '1.0.0',
  scheme: 'takewell',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy the stored session and the pending order request to another device.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Expo's template requests these by default.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash-icon.png',
        imageWidth: 180,
        backgroundColor: SURFACE_COLORS.light,
        dark: { image: './assets/brand/splash-icon.png', backgroundColor: SURFACE_COLORS.dark },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Takewell uses your location to list the restaurants near you and show how far away they are.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/brand/notification-icon.png', color: BRAND_COLOR }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
    ['./plugins/with-google-pay', { environment: process.env.GOOGLE_PAY_ENVIRONMENT ?? 'TEST' }],
  ],
  experiments: { reactCompiler: true },
  extra: { environment, eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
