import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';

// Expo evaluates this file as a CommonJS module, and tsconfig.json loads no Node types.
declare const __dirname: string;

const APPLICATION_ID = 'app.gajo.diary';
/** Increment for every upload to a store. */
const BUILD_NUMBER = 1;

const LIGHT_BACKGROUND = '#F7F3EA';
const DARK_BACKGROUND = '#171813';
const PRIMARY_COLOR = '#2F5D4B';

const UNUSED_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

/** A debug build needs it to reach Metro. */
const INTERNET_PERMISSION = 'android.permission.INTERNET';

/** Apple's required-reason APIs that React Native and the Expo modules call. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
};

const isRelease = process.env.APP_VARIANT === 'release';

/** Paths are absolute, so that the project in dev/ can extend this config. */
function resolvePath(relativePath: string): string {
  return `${__dirname}/${relativePath}`;
}

const config: ExpoConfig = {
  name: 'Gajo',
  slug: 'gajo',
  scheme: 'gajo',
  version: packageJson.version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: resolvePath('assets/icon.png'),
  experiments: { typedRoutes: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: false,
    icon: { light: resolvePath('assets/icon.png'), dark: resolvePath('assets/icon-dark.png') },
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: isRelease ? [...UNUSED_PERMISSIONS, INTERNET_PERMISSION] : UNUSED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: resolvePath('assets/adaptive-icon.png'),
      monochromeImage: resolvePath('assets/monochrome-icon.png'),
      backgroundColor: LIGHT_BACKGROUND,
    },
  },
  plugins: [
    'expo-router',
    ['expo-localization', { supportedLocales: ['en', 'es'], supportsRTL: false }],
    [
      'expo-notifications',
      {
        icon: resolvePath('assets/notification-icon.png'),
        color: PRIMARY_COLOR,
        enableRemoteNotifications: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: resolvePath('assets/splash.png'),
        imageWidth: 144,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: resolvePath('assets/splash-dark.png'), backgroundColor: DARK_BACKGROUND },
      },
    ],
    [resolvePath('plugins/withAsyncStorageSize.js'), { sizeInMegabytes: 64 }],
  ],
};

export default config;
