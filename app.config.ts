import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidStyles,
  withEntitlementsPlist,
  withGradleProperties,
  withInfoPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

import { version } from './package.json';
import type { BuildExtra } from './src/device/buildSettings';

// Expo compiles only this file, so it cannot import src/theme. A test compares the values.
const ACCENT_COLOR = '#2456E6';
const PANEL_COLOR = '#14203A';
const PAGE_COLOR = '#F4F6FA';

/** Android's default of 6 MB can fill with cached routes, which would block the report queue. */
const ASYNC_STORAGE_SIZE_MB = 100;

const LOCATION_PERMISSION_TEXT =
  'Stagewatch uses your position to show your km, locate your reports and warn you of hazards ' +
  'ahead, also with the screen locked while a stage is open.';
const CAMERA_PERMISSION_TEXT = 'Stagewatch uses the camera to add a photo to an incident report.';

/**
 * Gradle and Xcode evaluate this file without NODE_ENV, so an unset value counts as a release.
 * The Expo CLI sets it to "development" for `start`, `prebuild` and debug builds.
 */
function readApiUrl(): string | undefined {
  const apiUrl = process.env.API_URL ?? '';
  const isRelease = process.env.NODE_ENV !== 'development' && process.env.NODE_ENV !== 'test';
  if (!apiUrl && !isRelease) return undefined;

  const protocols = isRelease ? ['https:'] : ['https:', 'http:'];
  const url = URL.canParse(apiUrl) ? new URL(apiUrl) : null;
  if (!url || !protocols.includes(url.protocol)) {
    const expected = isRelease ? 'an HTTPS address in a release build' : 'an HTTP or HTTPS address';
    throw new Error(`API_URL must be ${expected}, received "${apiUrl}".`);
  }
  return `${url.origin}${url.pathname}`.replace(/\/+$/, '');
}

/** expo-notifications always adds the push entitlement, but every notification here is local. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

/** expo-task-manager always adds the `fetch` mode, which the app does not use. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const modes: string[] = modConfig.modResults.UIBackgroundModes ?? [];
    modConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });

const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return modConfig;
  });

/** Colours the date dialog and the text selection handles, which are teal by default. */
const withAndroidAccentColor: ConfigPlugin = (config) =>
  withAndroidStyles(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return modConfig;
  });

const PROJECT_PLUGINS = [
  withoutPushEntitlement,
  withoutBackgroundFetch,
  withAsyncStorageSize,
  withAndroidAccentColor,
];

const LIBRARY_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  [
    'expo-location',
    {
      locationWhenInUsePermission: LOCATION_PERMISSION_TEXT,
      // Tracking always starts in the foreground, so the "Always" permission is not needed.
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
      isIosBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
    },
  ],
  [
    'expo-camera',
    {
      cameraPermission: CAMERA_PERMISSION_TEXT,
      microphonePermission: false,
      recordAudioAndroid: false,
      barcodeScannerEnabled: false,
    },
  ],
  [
    'expo-audio',
    { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
  ],
  [
    'expo-notifications',
    {
      icon: './assets/notification-icon.png',
      color: ACCENT_COLOR,
      sounds: ['hazard', 'incident', 'release'].map((kind) => `./assets/sounds/${kind}.wav`),
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-splash-screen',
    { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: PANEL_COLOR },
  ],
];

export default function createAppConfig(): ExpoConfig {
  const applicationId = process.env.APPLICATION_ID || 'app.stagewatch';
  const buildNumber = process.env.BUILD_NUMBER || '1';
  const appleTeamId = process.env.APPLE_TEAM_ID || undefined;
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY || undefined;
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY || undefined;

  const config: ExpoConfig = {
    name: 'Stagewatch',
    slug: 'stagewatch',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    backgroundColor: PAGE_COLOR,
    primaryColor: ACCENT_COLOR,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: applicationId,
      buildNumber,
      appleTeamId,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      // Lets alerts pass a Focus such as Driving. Signing it needs a paid team.
      entitlements: appleTeamId
        ? { 'com.apple.developer.usernotifications.time-sensitive': true }
        : {},
    },
    android: {
      package: applicationId,
      versionCode: Number(buildNumber),
      // A restored backup would send an old report queue from another phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: ACCENT_COLOR,
      },
      // expo-task-manager delivers fixes in persisted jobs, which need RECEIVE_BOOT_COMPLETED.
      permissions: ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'VIBRATE'],
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'com.google.android.c2dm.permission.RECEIVE',
      ],
    },
    plugins: [
      ...LIBRARY_PLUGINS,
      ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    ],
    extra: {
      apiUrl: readApiUrl(),
      hasAndroidMapKey: androidGoogleMapsApiKey !== undefined,
      hasIosMapKey: iosGoogleMapsApiKey !== undefined,
    } satisfies BuildExtra,
  };

  // Mods run in reverse order of registration, so these see the library plugins' output.
  return PROJECT_PLUGINS.reduce((result, plugin) => plugin(result), config);
}
