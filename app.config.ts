// Expo transpiles only this file; the hook lets it import other TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

import { version } from './package.json';
import { DARK_COLORS, LIGHT_COLORS } from './src/theme/tokens';

const APPLICATION_ID = 'app.tabbyweight';
const CAMERA_PERMISSION_TEXT =
  'Tabbyweight uses the camera to scan food barcodes and take photos of your cat.';
const PHOTOS_PERMISSION_TEXT =
  'Tabbyweight uses the photos you choose for your cat’s profile and body condition history.';

/** expo-notifications always adds the push entitlement, which local reminders do not need. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

/** The release configuration. Development uses the project in dev/, which runs in Expo Go and in a browser. */
const releaseConfig: ExpoConfig = {
  name: 'Tabbyweight',
  slug: 'tabbyweight',
  scheme: 'tabbyweight',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    // Without INTERNET, the linked ML Kit and Firebase Messaging libraries cannot open a connection.
    blockedPermissions: [
      'android.permission.INTERNET',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
      backgroundColor: LIGHT_COLORS.primary,
    },
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    [
      'expo-camera',
      { cameraPermission: CAMERA_PERMISSION_TEXT, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        photosPermission: PHOTOS_PERMISSION_TEXT,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification.png', color: LIGHT_COLORS.primary }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 140,
        backgroundColor: LIGHT_COLORS.background,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: DARK_COLORS.background },
      },
    ],
  ],
};

// Mods run in reverse order of registration, so this one runs after those of `plugins`.
export default withoutPushEntitlement(releaseConfig);
