import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import { version } from './package.json';

const applicationId = 'app.teeward';
const black = '#000000';
const gold = '#d4a93f';

const permissionTexts = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Teeward uses your location only to find golf courses near you.',
    NSCalendarsUsageDescription: 'Teeward adds the tee times you choose to your calendar.',
  },
  es: {
    NSLocationWhenInUseUsageDescription:
      'Teeward solo usa tu ubicación para encontrar campos de golf cerca de ti.',
    NSCalendarsUsageDescription: 'Teeward añade a tu calendario las salidas que elijas.',
  },
};

const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

const config: ExpoConfig = {
  name: 'Teeward',
  slug: 'teeward',
  scheme: 'teeward',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: permissionTexts.en }, es: { ios: permissionTexts.es } },
  experiments: { typedRoutes: true },
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: black,
    },
    // Expo's template and plugins add these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    'expo-background-task',
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: gold }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: black },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      // These options leave only the key that the event dialog needs before iOS 17.
      'expo-calendar',
      {
        calendarPermission: permissionTexts.en.NSCalendarsUsageDescription,
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: false,
        remindersPermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
  ],
};

// expo-notifications adds the remote push entitlement, and the app posts local notifications only.
export default withEntitlementsPlist(config, (modConfig) => {
  delete modConfig.modResults['aps-environment'];
  return modConfig;
});
