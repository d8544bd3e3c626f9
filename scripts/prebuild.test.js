import assert from 'node:assert/strict';
import { cpSync, readdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { describe, test } from 'node:test';
import { TOTAL_MB } from '../app/src/store/testing/phoneStorage.js';
import { fromRoot, withTemporaryFolder } from './lib/files.js';
import { runExpo } from './lib/run.js';

const readAppConfig = createRequire(import.meta.url)('../app/app.config.js');

const RELEASE = { APP_VARIANT: 'production', API_URL: 'https://rooms.example.org' };
const FILES = {
  manifest: 'android/app/src/main/AndroidManifest.xml',
  gradle: 'android/app/build.gradle',
  gradleProperties: 'android/gradle.properties',
  podfile: 'ios/Podfile',
  xcodeProject: 'ios/GoalRooms.xcodeproj/project.pbxproj',
  infoPlist: 'ios/GoalRooms/Info.plist',
  entitlements: 'ios/GoalRooms/GoalRooms.entitlements',
  appDelegate: 'ios/GoalRooms/AppDelegate.swift',
  privacy: 'ios/GoalRooms/PrivacyInfo.xcprivacy',
  extensionPlist: 'ios/expo-sharing-extension/Info.plist',
  extensionPrivacy: 'ios/expo-sharing-extension/PrivacyInfo.xcprivacy',
  launchColors: 'ios/GoalRooms/Images.xcassets/SplashScreenBackground.colorset/Contents.json',
  nightColors: 'android/app/src/main/res/values-night/colors.xml',
};
const SOURCES = [
  ...readdirSync(fromRoot('app')).filter((name) => name.endsWith('.config.js')),
  'package.json',
  'assets',
  'plugins',
  'src/ui/palettes.json',
];

/** Generates both native projects from a copy of the app's settings, and reads the files above. */
const prebuild = (extraFiles = {}) =>
  withTemporaryFolder(async (folder) => {
    for (const name of SOURCES) {
      cpSync(fromRoot('app', name), path.join(folder, name), { recursive: true });
    }
    for (const [name, text] of Object.entries(extraFiles)) {
      writeFileSync(path.join(folder, name), text);
    }
    symlinkSync(fromRoot('node_modules'), path.join(folder, 'node_modules'));
    await runExpo(['prebuild', '--no-install'], {
      cwd: folder,
      env: { ...RELEASE, BUNDLE_ID: '' },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    const read = (file) => readFileSync(path.join(folder, file), 'utf8').replace(/>\s+</g, '><');
    return Object.fromEntries(Object.entries(FILES).map(([name, file]) => [name, read(file)]));
  });

function configWith(settings) {
  const original = process.env;
  process.env = settings;
  try {
    return readAppConfig();
  } finally {
    process.env = original;
  }
}

const [native, withFirebase] = await Promise.all([
  prebuild(),
  prebuild({
    'google-services.json': '{}',
    'GoogleService-Info.plist': '<plist version="1.0"><dict/></plist>',
  }),
]);

/** The text of the build phases of one of the Xcode project's targets. */
function buildPhasesOf(productType) {
  const objects = native.xcodeProject.match(/^\t\t\w{24} .*= \{\n[^]*?^\t\t\};/gm);
  const target = objects.find((text) => text.includes(`"com.apple.product-type.${productType}"`));
  return objects
    .filter((text) => /isa = \w+BuildPhase/.test(text) && target.includes(text.match(/\w{24}/)[0]))
    .join();
}

describe('the native projects of a release', () => {
  const filterFor = (text) =>
    native.manifest.match(/<intent-filter.*?<\/intent-filter>/g).find((xml) => xml.includes(text));

  test('iOS has a share extension for links and text', () => {
    assert.match(native.xcodeProject, /app\.goalrooms\.expo-sharing-extension/);
    assert.match(native.extensionPlist, /com\.apple\.share-services/);
    assert.match(native.extensionPlist, /SupportsWebURLWithMaxCount<\/key><integer>1</);
    assert.match(native.extensionPlist, /SupportsText<\/key><true\/>/);
    assert.match(native.entitlements, /<string>group\.app\.goalrooms</);
  });

  test('the share extension and the app each bundle a privacy manifest of their own', () => {
    const declares = (api, reason) =>
      new RegExp(`Category${api}</string><key>\\w+Reasons</key><array><string>${reason}<`);
    assert.match(native.extensionPrivacy, declares('UserDefaults', '1C8F.1'));
    assert.match(native.extensionPrivacy, declares('FileTimestamp', 'C617.1'));
    assert.match(native.privacy, declares('UserDefaults', '1C8F.1'));
    for (const productType of ['application', 'app-extension']) {
      assert.equal(
        buildPhasesOf(productType).match(/PrivacyInfo\.xcprivacy/g)?.length,
        1,
        productType,
      );
    }
  });

  test('iOS starts the app from a scene, with and without Firebase', () => {
    for (const { infoPlist, appDelegate } of [native, withFirebase]) {
      assert.match(infoPlist, /UISceneDelegateClassName<\/key><string>EXExpoAppSceneDelegate</);
      assert.match(appDelegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
      assert.doesNotMatch(appDelegate, /startReactNative|UIWindow\(frame/);
    }
  });

  test('both systems follow dark mode, from the launch screen on', () => {
    assert.match(native.infoPlist, /UIUserInterfaceStyle<\/key><string>Automatic</);
    assert.match(native.launchColors, /"value": "dark"/);
    assert.match(native.nightColors, /name="splashscreen_background">#0F1516</i);
    assert.match(native.manifest, /configChanges="[^"]*uiMode/);
  });

  test('Android gives AsyncStorage as much room as the tests assume', () => {
    assert.ok(
      native.gradleProperties.split('\n').includes(`AsyncStorage_db_size_in_MB=${TOTAL_MB}`),
    );
  });

  test('Android takes shared text', () => {
    assert.match(filterFor('"android.intent.action.SEND"'), /mimeType="text\/plain"/);
  });

  test("the server's links and the URL scheme open the app", () => {
    const links = filterFor('host="rooms.example.org"');
    assert.match(links, /autoVerify="true"/);
    assert.match(links, /pathPrefix="\/join\/".*pathPrefix="\/app\/"/);
    assert.ok(filterFor('scheme="goalrooms"'));
    assert.match(native.entitlements, /<string>applinks:rooms\.example\.org</);
    assert.match(native.infoPlist, /CFBundleURLSchemes<\/key><array><string>goalrooms</);
  });

  test('iOS may sign in with Apple and run the background task', () => {
    assert.match(native.entitlements, /com\.apple\.developer\.applesignin/);
    assert.match(native.infoPlist, /UIBackgroundModes<\/key><array>.*?<string>processing</);
  });

  test('camera and photos are explained, and the microphone is never asked for', () => {
    assert.match(native.infoPlist, /NSCameraUsageDescription<\/key><string>Goal Rooms uses/);
    assert.match(native.infoPlist, /NSPhotoLibraryUsageDescription<\/key><string>Goal Rooms uses/);
    assert.doesNotMatch(native.infoPlist, /NSMicrophoneUsageDescription/);
    assert.match(native.manifest, /permission\.RECORD_AUDIO" tools:node="remove"/);
  });

  test('both systems refuse plain HTTP', () => {
    assert.match(native.manifest, /usesCleartextTraffic="false"/);
    assert.match(native.infoPlist, /NSAllowsArbitraryLoads<\/key><false\/>/);
    assert.match(native.infoPlist, /NSAllowsLocalNetworking<\/key><false\/>/);
  });

  test('Crashlytics is built in only when its files are there', () => {
    assert.doesNotMatch(native.gradle + native.podfile + native.appDelegate, /firebase/i);
    assert.match(withFirebase.appDelegate, /^\s*FirebaseApp\.configure\(\)/m);
    assert.match(withFirebase.gradle, /com\.google\.firebase\.crashlytics/);
    assert.match(withFirebase.podfile, /RNFirebaseDisableSPM = true/);
    assert.match(withFirebase.xcodeProject, /GoogleService-Info\.plist/);
  });
});

describe("the app's settings", () => {
  for (const [settings, name, id] of [
    [{}, 'Goal Rooms Dev', 'app.goalrooms.dev'],
    [{ ...RELEASE, APP_VARIANT: 'preview' }, 'Goal Rooms Preview', 'app.goalrooms.preview'],
    [RELEASE, 'Goal Rooms', 'app.goalrooms'],
    [{ BUNDLE_ID: 'org.school.rooms' }, 'Goal Rooms Dev', 'org.school.rooms.dev'],
  ]) {
    test(`${name} can be installed as ${id}`, () => {
      const config = configWith(settings);
      assert.deepEqual(
        [config.name, config.ios.bundleIdentifier, config.android.package],
        [name, id, id],
      );
    });
  }

  test("a release needs the server's HTTPS address", () => {
    for (const APP_VARIANT of ['preview', 'production']) {
      for (const API_URL of [undefined, 'http://a.example', 'a.example', 'https://a.example/api']) {
        assert.throws(() => configWith({ APP_VARIANT, API_URL }), /API_URL must be .* https/);
      }
    }
  });

  test('a development build may use HTTP, and the address loses its last slash', () => {
    const { extra, ios } = configWith({ API_URL: 'http://localhost:3000/' });
    assert.equal(extra.apiUrl, 'http://localhost:3000');
    assert.deepEqual(ios.associatedDomains, []);
  });

  test('an unknown variant is refused with the known ones', () => {
    assert.throws(() => configWith({ APP_VARIANT: 'prod' }), /development, preview, production/);
  });
});
