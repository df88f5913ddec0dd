import type { ExpoConfig } from 'expo/config';
import { withBackupRules } from './plugins/backup-rules.ts';
import { withFirebaseOff } from './plugins/firebase-off.ts';
import { PRIVACY_MANIFEST } from './plugins/privacy-manifest.ts';
import { withServerAddress } from './plugins/server-address.ts';

const APP_ID = 'app.guidedreflection.journal';
const WATER = '#2C5A5E';
const PAPER = '#F7F3EB';
const NIGHT = '#0F1719';

const MICROPHONE = 'Your spoken reflection is turned into text on this phone. No audio is stored or sent.';
const FACE_ID = 'Face ID opens your journal when the app lock is on.';

const release = process.env.TRY_OUT !== '1';

/** Added by the template or by a library for something that this app never does. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
];

const config: ExpoConfig = {
  name: 'Guided Reflection Journal',
  slug: 'guided-reflection-journal',
  version: '1.0.0',
  scheme: 'guidedreflection',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    icon: { light: './assets/icons/icon.png', dark: './assets/icons/icon-dark.png' },
    usesAppleSignIn: true,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: {
      // The full name does not fit under an icon.
      CFBundleDisplayName: 'Reflection',
      // A development build loads its code over the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !release },
    },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive.png',
      monochromeImage: './assets/icons/adaptive.png',
      backgroundColor: WATER,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    'expo-apple-authentication',
    'expo-iap',
    ['expo-audio', { microphonePermission: MICROPHONE, enableBackgroundPlayback: false }],
    ['expo-dev-client', { addGeneratedScheme: !release }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID }],
    ['expo-secure-store', { faceIDPermission: FACE_ID, configureAndroidBackup: false }],
    [
      'expo-speech-recognition',
      { microphonePermission: MICROPHONE, speechRecognitionPermission: MICROPHONE },
    ],
    [
      'expo-notifications',
      {
        enableRemoteNotifications: false,
        icon: './assets/icons/notification.png',
        color: WATER,
        sounds: ['opening', 'interval', 'closing', 'silence'].map((name) => `./assets/sounds/${name}.wav`),
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 200,
        backgroundColor: PAPER,
        dark: { image: './assets/icons/splash-dark.png', backgroundColor: NIGHT },
      },
    ],
  ],
};

export default withServerAddress(withBackupRules(withFirebaseOff(config)), {
  address: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  release,
});
