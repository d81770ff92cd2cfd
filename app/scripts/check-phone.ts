// Checks what can be checked of the phone builds without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { AndroidConfig } from 'expo/config-plugins';
import { dependencies } from '../package.json';
import { runExpo } from './run-expo';

const SERVER_HOST = 'atobanashi.example';
const RELEASE_ENV = { SERVER_URL: `https://${SERVER_HOST}` };
const PLATFORMS = ['ios', 'android'];
const NODE_MODULES = path.resolve('../node_modules');

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  // expo-screen-capture registers a callback at launch, which throws on Android 14 without this.
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

const EXPECTED_IOS_PERMISSIONS = [
  'NSFaceIDUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'atobanashi-phone-'));
after(() => rmSync(outputDirectory, { recursive: true }));

function readOutputFile(file: string): string {
  return readFileSync(path.join(outputDirectory, file), 'utf8');
}

function readAppManifest(): Promise<AndroidConfig.Manifest.AndroidManifest> {
  const file = path.join(outputDirectory, 'android/app/src/main/AndroidManifest.xml');
  return AndroidConfig.Manifest.readAndroidManifestAsync(file);
}

/** Merges the permissions of the app and its npm dependencies as Gradle does. */
async function getMergedAndroidPermissions(): Promise<string[]> {
  const libraryManifests = Object.keys(dependencies)
    .map((name) => path.join(NODE_MODULES, name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map(AndroidConfig.Manifest.readAndroidManifestAsync);
  const manifests = await Promise.all([...libraryManifests, readAppManifest()]);
  const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions = new Set<string>();
  for (const { $: attributes } of declarations) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].sort();
}

function findIosPermissions(file: string): string[] {
  return [...(readOutputFile(file).match(/NS\w+UsageDescription/g) ?? [])].sort();
}

describe('expo export', () => {
  const bundleDirectory = path.join(outputDirectory, 'bundles');

  before(() => {
    // One export compiles both bundles concurrently.
    const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    runExpo(['export', ...platformArgs, '--output-dir', bundleDirectory], RELEASE_ENV);
  });

  for (const platform of PLATFORMS) {
    it(`compiles the ${platform} bundle to Hermes bytecode`, () => {
      const bundles = readdirSync(path.join(bundleDirectory, '_expo/static/js', platform));
      assert.deepEqual(bundles.map(path.extname), ['.hbc']);
    });
  }

  for (const serverUrl of ['', `http://${SERVER_HOST}`]) {
    it(`fails when SERVER_URL is "${serverUrl}"`, () => {
      const args = ['export', '--platform', 'android', '--output-dir', bundleDirectory];
      assert.throws(
        () => runExpo(args, { SERVER_URL: serverUrl }),
        /SERVER_URL must be set to an https URL/,
      );
    });
  }
});

describe('expo prebuild', () => {
  before(() => {
    // Prebuild edits package.json and writes native projects, so it runs on a copy.
    for (const file of ['app.config.ts', 'package.json', 'assets', 'locales']) {
      cpSync(file, path.join(outputDirectory, file), { recursive: true });
    }
    symlinkSync(NODE_MODULES, path.join(outputDirectory, 'node_modules'));
    runExpo(['prebuild', outputDirectory, '--no-install'], RELEASE_ENV);
  });

  it('requests only the expected Android permissions', async () => {
    assert.deepEqual(await getMergedAndroidPermissions(), EXPECTED_ANDROID_PERMISSIONS);
  });

  it('excludes app data from Android backups and device transfers', async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await readAppManifest());
    assert.equal(application.$['android:allowBackup'], 'false');
    assert.equal(
      application.$['android:dataExtractionRules'],
      '@xml/secure_store_data_extraction_rules',
    );
  });

  it('verifies Android app links under /app/ only', async () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readAppManifest());
    const filter = activity['intent-filter']?.find(({ $ }) => $?.['android:autoVerify'] === 'true');
    assert.deepEqual(
      filter?.data?.map(({ $ }) => ({ ...$ })),
      [{ 'android:scheme': 'https', 'android:host': SERVER_HOST, 'android:pathPrefix': '/app/' }],
    );
  });

  it('registers the URL scheme on both platforms', async () => {
    assert.ok(AndroidConfig.Scheme.hasScheme('atobanashi', await readAppManifest()));
    assert.match(readOutputFile('ios/Atobanashi/Info.plist'), /<string>atobanashi<\/string>/);
  });

  it('names the app in Japanese on both platforms', () => {
    assert.match(readOutputFile('android/app/src/main/res/values-b+ja/strings.xml'), /あとばなし/);
    assert.match(
      readOutputFile('ios/Atobanashi/Supporting/ja.lproj/InfoPlist.strings'),
      /あとばなし/,
    );
  });

  it('requests only the expected iOS permissions', () => {
    // expo-dev-client adds this key, and a build phase that strips it from release builds.
    const expected = [...EXPECTED_IOS_PERMISSIONS, 'NSLocalNetworkUsageDescription'].sort();
    assert.deepEqual(findIosPermissions('ios/Atobanashi/Info.plist'), expected);
  });

  for (const locale of ['en', 'ja']) {
    it(`words every iOS permission in locale ${locale}`, () => {
      const file = `ios/Atobanashi/Supporting/${locale}.lproj/InfoPlist.strings`;
      assert.deepEqual(findIosPermissions(file), EXPECTED_IOS_PERMISSIONS);
    });
  }

  it("associates the iOS app with the server's host", () => {
    const entitlements = readOutputFile('ios/Atobanashi/Atobanashi.entitlements');
    assert.ok(entitlements.includes(`<string>applinks:${SERVER_HOST}</string>`));
  });
});
