import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

let outputDirectory;

const readManifest = async (sourceSet) => {
  const filePath = path.join(outputDirectory, 'android/app/src', sourceSet, 'AndroidManifest.xml');
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(filePath);
  return manifest;
};

const readPermissions = async (sourceSet) => {
  const manifest = await readManifest(sourceSet);
  return manifest['uses-permission'].map(({ $: attributes }) => ({
    name: attributes['android:name'].replace('android.permission.', ''),
    maxSdkVersion: attributes['android:maxSdkVersion'],
    isRemoved: attributes['tools:node'] === 'remove',
  }));
};

const getSortedNames = (permissions) => permissions.map(({ name }) => name).sort();

const readPlist = (fileName) =>
  plist.parse(fs.readFileSync(path.join(outputDirectory, 'ios/Rodwatch', fileName), 'utf8'));

beforeAll(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'rodwatch-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  fs.symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describe('Android main manifest', () => {
  it('declares only the expected permissions', async () => {
    const permissions = await readPermissions('main');

    expect(getSortedNames(permissions.filter(({ isRemoved }) => !isRemoved))).toEqual([
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('removes the unused permissions that libraries declare', async () => {
    const permissions = await readPermissions('main');

    expect(getSortedNames(permissions.filter(({ isRemoved }) => isRemoved))).toEqual([
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ]);
  });

  it('limits SCHEDULE_EXACT_ALARM to Android 12', async () => {
    expect(await readPermissions('main')).toContainEqual({
      name: 'SCHEDULE_EXACT_ALARM',
      maxSdkVersion: '32',
      isRemoved: false,
    });
  });

  it('disables cloud backup', async () => {
    const { application } = await readManifest('main');

    expect(application[0].$['android:allowBackup']).toBe('false');
  });
});

describe('Android release manifest', () => {
  it('removes the INTERNET permission', async () => {
    expect(await readPermissions('release')).toEqual([{ name: 'INTERNET', isRemoved: true }]);
  });
});

describe('iOS entitlements', () => {
  it('contain only time-sensitive notifications', () => {
    expect(readPlist('Rodwatch.entitlements')).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });
});

describe('Info.plist', () => {
  it.each([
    ['NSCameraUsageDescription', 'photograph your catch'],
    ['NSPhotoLibraryUsageDescription', 'your bite log'],
  ])('states the purpose in %s', (key, expectedPurpose) => {
    expect(readPlist('Info.plist')[key]).toContain(expectedPurpose);
  });

  it.each(['NSMicrophoneUsageDescription', 'UIBackgroundModes'])('omits %s', (key) => {
    expect(readPlist('Info.plist')).not.toHaveProperty(key);
  });

  it('follows the system appearance', () => {
    expect(readPlist('Info.plist').UIUserInterfaceStyle).toBe('Automatic');
  });
});
