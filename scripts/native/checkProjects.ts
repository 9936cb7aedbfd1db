import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import { AndroidConfig } from 'expo/config-plugins';

import { generateNativeProjects, type NativeProjects } from './prebuild';

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const ANDROID_RESOURCES = 'android/app/src/main/res';
const ANDROID_MAP_KEY_NAME = 'com.google.android.geo.API_KEY';
const XCODE_PROJECT = 'ios/Stagewatch.xcodeproj/project.pbxproj';
const SOUND_FILE_NAMES = ['hazard.wav', 'incident.wav', 'release.wav'];

describe('a release without an HTTPS API address', () => {
  for (const apiUrl of ['', 'http://192.168.1.20:8000']) {
    test(`fails with API_URL "${apiUrl}"`, async () => {
      await assert.rejects(generateNativeProjects({ API_URL: apiUrl }), /API_URL must be an HTTPS/);
    });
  }
});

describe('a release with only API_URL set', () => {
  let projects: NativeProjects;
  before(async () => (projects = await generateNativeProjects()));

  test('is named Stagewatch', () => {
    assert.equal(projects.infoPlist.CFBundleDisplayName, 'Stagewatch');
    assert.match(projects.readText(`${ANDROID_RESOURCES}/values/strings.xml`), />Stagewatch</);
  });

  test('has the default application id', () => {
    assert.match(projects.readText(XCODE_PROJECT), /BUNDLE_IDENTIFIER = "?app\.stagewatch"?;/);
    assert.match(projects.readText('android/app/build.gradle'), /applicationId 'app\.stagewatch'/);
  });

  test('uses the light interface style', () => {
    assert.equal(projects.infoPlist.UIUserInterfaceStyle, 'Light');
    assert.match(
      projects.readText(`${ANDROID_RESOURCES}/values/strings.xml`),
      /user_interface_style"[^>]*>light</,
    );
  });

  test('supports the iPad', () => {
    assert.match(projects.readText(XCODE_PROJECT), /TARGETED_DEVICE_FAMILY = "1,2"/);
  });

  test('declares only the iOS permissions in use', () => {
    const keys = Object.keys(projects.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(keys.sort(), [
      'NSCameraUsageDescription',
      // Added by expo-dev-client, whose Xcode build phase removes it from a release.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  test('explains the iOS permissions', () => {
    assert.match(String(projects.infoPlist.NSCameraUsageDescription), /incident report/);
    assert.match(String(projects.infoPlist.NSLocationWhenInUseUsageDescription), /screen locked/);
  });

  test('has location as its only iOS background mode', () => {
    assert.deepEqual(projects.infoPlist.UIBackgroundModes, ['location']);
  });

  test('has no push entitlement', () => {
    assert.equal(projects.entitlements['aps-environment'], undefined);
  });

  test('declares only the Android permissions in use', () => {
    const permissions = (projects.manifest.manifest['uses-permission'] ?? [])
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    assert.deepEqual(permissions.sort(), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('refuses cleartext traffic to public hosts', () => {
    assert.match(projects.readText('ios/Stagewatch/Info.plist'), /ArbitraryLoads<\/key>\s*<false/);
    const attributes = getMainApplicationOrThrow(projects.manifest).$;
    assert.equal(attributes['android:usesCleartextTraffic'], undefined);
  });

  test('is excluded from Android backups', () => {
    assert.equal(getMainApplicationOrThrow(projects.manifest).$['android:allowBackup'], 'false');
  });

  test("raises AsyncStorage's Android size limit", () => {
    assert.match(projects.readText('android/gradle.properties'), /AsyncStorage_db_size_in_MB=100/);
  });

  test('contains the notification sounds', () => {
    for (const fileName of SOUND_FILE_NAMES) {
      assert.ok(projects.readText(XCODE_PROJECT).includes(`${fileName} in Resources`), fileName);
      assert.ok(existsSync(path.join(projects.root, ANDROID_RESOURCES, 'raw', fileName)), fileName);
    }
  });

  test('contains the Android icons', () => {
    for (const iconPath of [
      'mipmap-xxxhdpi/ic_launcher_foreground.webp',
      'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
      'drawable-xxxhdpi/notification_icon.png',
      'drawable-xxxhdpi/splashscreen_logo.png',
    ]) {
      assert.ok(existsSync(path.join(projects.root, ANDROID_RESOURCES, iconPath)), iconPath);
    }
  });

  test('has no map key', () => {
    assert.equal(projects.infoPlist.GMSApiKey, undefined);
    assert.equal(getMainApplicationMetaDataValue(projects.manifest, ANDROID_MAP_KEY_NAME), null);
  });
});

describe('a release with every setting', () => {
  let projects: NativeProjects;
  before(async () => {
    projects = await generateNativeProjects({
      APPLICATION_ID: 'org.example.rally',
      APPLE_TEAM_ID: 'ABCDE12345',
      BUILD_NUMBER: '7',
      GOOGLE_MAPS_ANDROID_KEY: 'android-key',
      GOOGLE_MAPS_IOS_KEY: 'ios-key',
    });
  });

  test('has the given application id', () => {
    assert.match(projects.readText(XCODE_PROJECT), /BUNDLE_IDENTIFIER = "?org\.example\.rally"?;/);
    assert.match(projects.readText('android/app/build.gradle'), /Id 'org\.example\.rally'/);
  });

  test('has the given build number', () => {
    assert.equal(projects.infoPlist.CFBundleVersion, '7');
    assert.match(projects.readText('android/app/build.gradle'), /versionCode 7\b/);
  });

  test("has each platform's map key", () => {
    assert.equal(projects.infoPlist.GMSApiKey, 'ios-key');
    assert.equal(
      getMainApplicationMetaDataValue(projects.manifest, ANDROID_MAP_KEY_NAME),
      'android-key',
    );
  });

  test('has time-sensitive notifications as its only entitlement', () => {
    assert.deepEqual(Object.keys(projects.entitlements), [
      'com.apple.developer.usernotifications.time-sensitive',
    ]);
  });
});
