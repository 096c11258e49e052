import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

const APP_ID = 'app.flockway';
const BRAND_COLOR = '#0B6158';

const USAGE_DESCRIPTIONS = {
  foregroundLocation:
    'Flockway uses your location to guide you, record your tracks and show you to the people you choose.',
  backgroundLocation:
    'Flockway keeps guiding, recording and sharing with the people you choose while your screen is locked.',
  microphone: 'Flockway uses the microphone for voice notes, audio clips and videos.',
  camera: 'Flockway uses the camera for the photos and videos that you add to tracks, chats and posts.',
  photos: 'Flockway lets you add your photos and videos to tracks, chats and posts.',
};

if (process.env.EXPO_PUBLIC_MAPBOX_TOKEN?.trim().startsWith('sk.')) {
  throw new Error(
    'EXPO_PUBLIC_MAPBOX_TOKEN is embedded in the app and must be a public (pk.) token, not a secret one',
  );
}

const config: ExpoConfig = {
  name: 'Flockway',
  slug: 'flockway',
  scheme: 'flockway',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APP_ID,
    // A backup would copy recorded positions off the phone.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@rnmapbox/maps',
    '@sentry/react-native/expo',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-audio', { microphonePermission: USAGE_DESCRIPTIONS.microphone }],
    [
      'expo-image-picker',
      {
        photosPermission: USAGE_DESCRIPTIONS.photos,
        cameraPermission: USAGE_DESCRIPTIONS.camera,
        microphonePermission: USAGE_DESCRIPTIONS.microphone,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: USAGE_DESCRIPTIONS.foregroundLocation,
        locationAlwaysAndWhenInUsePermission: USAGE_DESCRIPTIONS.backgroundLocation,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
  ],
};

// The plugin of expo-task-manager always adds the `fetch` background mode, which Flockway does not use.
export default withInfoPlist(config, (plistConfig) => {
  plistConfig.modResults.UIBackgroundModes = ['audio', 'location'];
  return plistConfig;
});
