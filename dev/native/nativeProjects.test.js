import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { LANGUAGES } from '@hanjip/domain/languages';

import { generateNativeProjects, listLinkedPackages } from './generateNativeProjects.js';

const require = createRequire(import.meta.url);
const { default: plist } = require('@expo/plist');
const { XML } = require('expo/config-plugins');

const SERVER_HOST = 'hanjip.example.com';
const APPLE_TEAM_ID = 'ABCDE12345';
const SIGNING_SECRET = 'secret-of-the-upload-key';
const USAGE_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
const SIGNING_SCRIPT_PATTERN = /^apply from: '(.*releaseSigning\.gradle)'$/gm;

const release = await generateNativeProjects({
  EXPO_PUBLIC_API_URL: `https://${SERVER_HOST}/`,
  APPLE_TEAM_ID,
  ANDROID_KEYSTORE_PASSWORD: SIGNING_SECRET,
  ANDROID_KEY_PASSWORD: SIGNING_SECRET,
});
after(release.remove);

function readText(filePath, { directory } = release) {
  return readFileSync(path.resolve(directory, filePath), 'utf8');
}

function readPlist(fileName, project) {
  return plist.parse(readText(`ios/Hanjip/${fileName}`, project));
}

async function readManifest(project) {
  const text = readText('android/app/src/main/AndroidManifest.xml', project);
  return (await XML.parseXMLAsync(text)).manifest;
}

async function listIntentFilters(project) {
  return (await readManifest(project)).application[0].activity[0]['intent-filter'];
}

async function readResource(fileName, type, name) {
  const { resources } = await XML.parseXMLAsync(readText(`android/app/src/main/res/${fileName}`));
  return resources[type].find(({ $ }) => $.name === name);
}

/** Returns the permissions of the app's and its packages' manifests, as Gradle merges them. */
async function listMergedPermissions() {
  const libraryManifests = await Promise.all(
    (await listLinkedPackages('android'))
      .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map(async (filePath) => (await XML.parseXMLAsync(readText(filePath))).manifest),
  );
  const entries = [await readManifest(), ...libraryManifests].flatMap(
    (manifest) => manifest['uses-permission'] ?? [],
  );
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) if ($['tools:node'] === 'remove') names.delete($['android:name']);
  return [...names].sort();
}

describe('the iOS project', () => {
  const info = readPlist('Info.plist');
  const entitlements = readPlist('Hanjip.entitlements');
  const privacyManifest = readPlist('PrivacyInfo.xcprivacy');
  const xcodeProject = readText('ios/Hanjip.xcodeproj/project.pbxproj');

  test('declares the scene manifest that an Xcode 27 build needs to launch', () => {
    const [scene] =
      info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;

    assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
  });

  test('has the app delegate that the scene delegate requires', () => {
    assert.match(readText('ios/Hanjip/AppDelegate.swift'), /ExpoReactNativeFactoryProvider \{/);
  });

  test('asks only for the camera, the photo library and the local network', () => {
    const usageKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));

    assert.deepEqual(
      new Set(usageKeys),
      new Set([...USAGE_KEYS, 'NSLocalNetworkUsageDescription']),
    );
  });

  test("removes the development client's local network text from a release", () => {
    assert.match(xcodeProject, /Delete :NSLocalNetworkUsageDescription/);
  });

  test("declares the app's languages", () => {
    assert.deepEqual(info.CFBundleLocalizations, LANGUAGES);
  });

  for (const language of LANGUAGES.filter((other) => other !== 'en')) {
    test(`translates each usage text into ${language}`, () => {
      const strings = readText(`ios/Hanjip/Supporting/${language}.lproj/InfoPlist.strings`);

      assert.deepEqual(strings.match(/^\w+(?= = ".*\P{ASCII})/gmu), USAGE_KEYS);
    });
  }

  test('has only the push and the app link entitlements', () => {
    assert.deepEqual(Object.keys(entitlements), [
      'aps-environment',
      'com.apple.developer.associated-domains',
    ]);
  });

  test("is associated with the server's host", () => {
    assert.deepEqual(entitlements['com.apple.developer.associated-domains'], [
      `applinks:${SERVER_HOST}`,
    ]);
  });

  test('opens hanjip:// links', () => {
    assert.ok(info.CFBundleURLTypes[0].CFBundleURLSchemes.includes('hanjip'));
  });

  test('refuses plain HTTP to a public host', () => {
    assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  });

  test('bundles the privacy manifest', () => {
    assert.match(xcodeProject, /PrivacyInfo\.xcprivacy in Resources/);
  });

  test('declares no tracking', () => {
    assert.equal(privacyManifest.NSPrivacyTracking, false);
  });

  test('declares bank details among the collected data', () => {
    const types = privacyManifest.NSPrivacyCollectedDataTypes.map(
      (entry) => entry.NSPrivacyCollectedDataType,
    );

    assert.ok(types.includes('NSPrivacyCollectedDataTypePaymentInfo'));
  });

  test("lets pod install add the libraries' required-reason APIs", () => {
    const properties = JSON.parse(readText('ios/Podfile.properties.json'));

    assert.match(readText('ios/Podfile'), /:privacy_file_aggregation_enabled/);
    assert.notEqual(properties['apple.privacyManifestAggregationEnabled'], 'false');
  });

  test("follows the system's light or dark theme", () => {
    assert.equal(info.UIUserInterfaceStyle, 'Automatic');
  });

  test('has a light and a dark splash colour', () => {
    const { colors } = JSON.parse(
      readText('ios/Hanjip/Images.xcassets/SplashScreenBackground.colorset/Contents.json'),
    );

    assert.deepEqual(
      colors.map(({ appearances }) => appearances?.[0].value),
      [undefined, 'dark'],
    );
  });

  test('is signed by APPLE_TEAM_ID', () => {
    assert.match(xcodeProject, new RegExp(`DEVELOPMENT_TEAM = "?${APPLE_TEAM_ID}`));
  });
});

describe('the Android project', () => {
  test('has only the permissions that the app uses', async () => {
    assert.deepEqual(await listMergedPermissions(), [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('limits the storage permissions to Android 12 and earlier', async () => {
    const maxVersions = (await readManifest())['uses-permission']
      .filter(({ $ }) => $['android:name'].endsWith('_EXTERNAL_STORAGE'))
      .map(({ $ }) => $['android:maxSdkVersion']);

    assert.deepEqual(maxVersions, ['32', '32']);
  });

  test('is left out of backups', async () => {
    assert.equal((await readManifest()).application[0].$['android:allowBackup'], 'false');
  });

  test("verifies only the server's invite links", async () => {
    const filters = (await listIntentFilters()).filter(({ $ }) => $?.['android:autoVerify']);

    assert.deepEqual(
      filters.flatMap(({ data }) => data.map(({ $ }) => ({ ...$ }))),
      [{ 'android:scheme': 'https', 'android:host': SERVER_HOST, 'android:pathPrefix': '/join/' }],
    );
  });

  test('opens hanjip:// links', async () => {
    const links = (await listIntentFilters()).flatMap(({ data }) => data ?? []);

    assert.ok(links.some(({ $ }) => $['android:scheme'] === 'hanjip'));
  });

  test("follows the system's light or dark theme", async () => {
    const style = await readResource(
      'values/strings.xml',
      'string',
      'expo_system_ui_user_interface_style',
    );

    assert.equal(style._, 'automatic');
  });

  for (const [directory, name, expectedColor] of [
    ['values', 'colorPrimary', '#047857'],
    ['values', 'splashscreen_background', '#dff6f0'],
    ['values-night', 'splashscreen_background', '#0b1512'],
  ]) {
    test(`sets ${name} in ${directory}`, async () => {
      assert.equal((await readResource(`${directory}/colors.xml`, 'color', name))._, expectedColor);
    });
  }

  test('uses the debug key for the debug build only', () => {
    const uses = readText('android/app/build.gradle').match(/\w+ \{[^{}]*signingConfigs\.debug/g);

    assert.deepEqual(
      uses.map((use) => use.split(' ')[0]),
      ['debug'],
    );
  });

  test('applies the signing script once, also after a second prebuild', async () => {
    await release.regenerate();

    const matches = [...readText('android/app/build.gradle').matchAll(SIGNING_SCRIPT_PATTERN)];
    assert.equal(matches.length, 1);
    assert.ok(existsSync(path.join(release.directory, 'android/app', matches[0][1])));
  });

  test('holds no signing password', () => {
    const androidDirectory = path.join(release.directory, 'android');

    const filesWithSecret = readdirSync(androidDirectory, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => path.join(entry.parentPath, entry.name))
      .filter((filePath) => readText(filePath).includes(SIGNING_SECRET));

    assert.deepEqual(filesWithSecret, []);
  });
});

test('a build for a server without HTTPS has no app links', async (context) => {
  const project = await generateNativeProjects({ EXPO_PUBLIC_API_URL: 'http://192.168.0.2:3000' });
  context.after(project.remove);

  assert.deepEqual(Object.keys(readPlist('Hanjip.entitlements', project)), ['aps-environment']);
  assert.ok((await listIntentFilters(project)).every(({ $ }) => !$?.['android:autoVerify']));
});
