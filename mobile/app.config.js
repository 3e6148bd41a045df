import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

const CAMERA = 'Tallyshed photographs seals, damage, cargo and customs documents for the station’s record.';
const LIBRARY =
  'Tallyshed attaches the photos that you choose to a movement, a cargo line or a customs entry.';
const LOCAL_NETWORK = 'Tallyshed connects to the station’s server when it is on the same network.';
const INK = '#101112';

// Expo's template and libraries bring these along, for features that the app does not use.
const UNUSED_PERMISSIONS = [
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'ACCESS_WIFI_STATE',
];

/** Expo looks for `.env` only beside this file, and Xcode passes on nothing from the shell. */
function apiUrlFor(projectRoot) {
  const file = join(projectRoot, '../.env');
  return process.env.API_URL ?? parseEnv(existsSync(file) ? readFileSync(file, 'utf8') : '').API_URL;
}

export default ({ projectRoot }) => ({
  name: 'Tallyshed',
  slug: 'tallyshed',
  scheme: 'tallyshed',
  version: '1.0.0',
  description: 'Gate, yard, customs, de-stuffing, delivery and invoices for a container freight station.',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'app.tallyshed.station',
    buildNumber: '1',
    supportsTablet: true,
    infoPlist: { NSLocalNetworkUsageDescription: LOCAL_NETWORK },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.tallyshed.station',
    versionCode: 1,
    // A restored backup would put one phone's queue and cache on another.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: INK,
    },
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: INK },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 180, backgroundColor: INK }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: LIBRARY, cameraPermission: CAMERA, microphonePermission: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
  ],
  extra: { apiUrl: apiUrlFor(projectRoot) },
});
