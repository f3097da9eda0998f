// Checks the native projects that `expo prebuild` generates, which needs no Android or iOS SDK.
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from '@app/dev/expo-cli.ts';
import { PHONE_PROJECT_DIRECTORY, REPOSITORY_DIRECTORY } from '@app/dev/paths.ts';
import { afterAll, beforeAll, expect, test } from 'vitest';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/SaafCredit/Info.plist';
const MODULES_DIRECTORY = join(REPOSITORY_DIRECTORY, 'node_modules');

const projectDirectory = mkdtempSync(join(tmpdir(), 'loan-prebuild-'));

beforeAll(async () => {
  for (const name of ['app.config.ts', 'blocked-permissions.json', 'package.json', 'assets']) {
    cpSync(join(PHONE_PROJECT_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(MODULES_DIRECTORY, join(projectDirectory, 'node_modules'));
  await runExpo(projectDirectory, ['prebuild', '--no-install']);
});
afterAll(() => rmSync(projectDirectory, { recursive: true }));

function readGeneratedFile(path) {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

/** Merges the app's manifest with those of the installed native modules, as Gradle does. */
function listAndroidPermissions() {
  const manifestFiles = [
    join(projectDirectory, MANIFEST_PATH),
    ...globSync(join(MODULES_DIRECTORY, '{*,@*/*}/android/src/main/AndroidManifest.xml')),
  ];
  const elements = manifestFiles.flatMap(
    (file) => readFileSync(file, 'utf8').match(/<uses-permission[^>]*>/g) ?? [],
  );
  const getName = (element) => /android:name="([^"]+)"/.exec(element)[1];
  const removed = elements.filter((element) => element.includes('tools:node="remove"'));
  return [...new Set(elements.map(getName)).difference(new Set(removed.map(getName)))].sort();
}

test('Android gets only the allowed permissions', () => {
  expect(listAndroidPermissions()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    // expo-screen-capture registers a callback at start that Android 14 refuses without it.
    'android.permission.DETECT_SCREEN_CAPTURE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
  ]);
});

test('Android backups are off', () => {
  expect(readGeneratedFile(MANIFEST_PATH)).toContain('android:allowBackup="false"');
});

test('Android refuses clear-text traffic', () => {
  expect(readGeneratedFile(MANIFEST_PATH)).toContain('android:usesCleartextTraffic="false"');
});

test('iOS gets only the allowed permissions', () => {
  expect(readGeneratedFile(INFO_PLIST_PATH).match(/\w+UsageDescription/g)).toEqual([
    'NSFaceIDUsageDescription',
    // A build phase of expo-dev-client strips this one from a release.
    'NSLocalNetworkUsageDescription',
  ]);
});

test.each(['NSAllowsArbitraryLoads', 'NSAllowsLocalNetworking'])('iOS has %s off', (key) => {
  expect(readGeneratedFile(INFO_PLIST_PATH)).toMatch(new RegExp(`<key>${key}</key>\\s*<false/>`));
});

test.each(['android/gradle.properties', 'ios/Podfile.properties.json'])(
  '%s turns SQLCipher on',
  (path) => {
    expect(readGeneratedFile(path)).toMatch(/expo\.sqlite\.useSQLCipher\W+true/);
  },
);

test('a release build refuses an API address that is not https', async () => {
  const env = { EAS_BUILD: 'true', EXPO_PUBLIC_API_URL: 'http://api.saaf-credit.example' };
  await expect(runExpo(projectDirectory, ['config'], { env })).rejects.toThrow('needs an https');
});
