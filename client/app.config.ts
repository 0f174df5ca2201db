import type { ExpoConfig } from 'expo/config';
import de from './src/locales/de/permissions.json';
import en from './src/locales/en/permissions.json';
import palette from './src/theme/palette.json';

// These paths hold from client/ and from dev/, whose config extends this one.
const asset = (name: string): string => `../client/assets/${name}.png`;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

const config: ExpoConfig = {
  name: 'Eightcount',
  slug: 'eightcount',
  scheme: 'eightcount',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: asset('icon'),
  locales: { en: { ios: en }, de: { ios: de } },
  ios: { bundleIdentifier: 'app.eightcount', config: { usesNonExemptEncryption: false } },
  android: {
    package: 'app.eightcount',
    adaptiveIcon: { foregroundImage: asset('icon-foreground'), backgroundColor: palette.canvas.dark },
    // Libraries ask for these, but the system's pickers and event editor need none of them.
    blockedPermissions: [
      'READ_CALENDAR',
      'WRITE_CALENDAR',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: asset('splash-light'),
        imageWidth: 160,
        backgroundColor: palette.canvas.light,
        dark: { image: asset('splash-dark'), backgroundColor: palette.canvas.dark },
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      { cameraPermission: en.NSCameraUsageDescription, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: en.NSPhotoLibraryUsageDescription,
        cameraPermission: en.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never asked for, but the library links Core Motion, and the App Store refuses that without a text.
        motionUsagePermission: en.NSMotionUsageDescription,
      },
    ],
    ['expo-calendar', { calendarPermission: en.NSCalendarsUsageDescription, remindersPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey }],
    'expo-video',
    '@react-native-vector-icons/material-design-icons',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
