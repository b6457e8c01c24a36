import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';
import { LANGUAGES } from '../../domain/language';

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

const readBytes = (filePath) => fs.readFileSync(path.join(outputDirectory, filePath));

const readText = (filePath) => readBytes(filePath).toString();

const readPlist = (fileName) => plist.parse(readText(`ios/Rodwatch/${fileName}`));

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
    ['NSPhotoLibraryAddUsageDescription', 'to your photo library'],
  ])('states the purpose in %s', (key, expectedPurpose) => {
    expect(readPlist('Info.plist')[key]).toContain(expectedPurpose);
  });

  it.each(['NSMicrophoneUsageDescription', 'UIBackgroundModes'])('omits %s', (key) => {
    expect(readPlist('Info.plist')).not.toHaveProperty(key);
  });

  it('has the scene manifest that Xcode 27 requires', () => {
    expect(readPlist('Info.plist')).toHaveProperty('UIApplicationSceneManifest');
  });

  it('includes the preferences in device backups', () => {
    expect(readPlist('Info.plist').RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('follows the system appearance', () => {
    expect(readPlist('Info.plist').UIUserInterfaceStyle).toBe('Automatic');
  });
});

describe('the reminder sound', () => {
  it('is an Android resource with eight seconds of PCM audio', () => {
    const wav = readBytes('android/app/src/main/res/raw/recast_chime.wav');

    const formatCode = wav.readUInt16LE(20);
    const durationSeconds = wav.readUInt32LE(40) / wav.readUInt32LE(28);
    expect({ formatCode, durationSeconds }).toEqual({ formatCode: 1, durationSeconds: 8 });
  });

  it('is an iOS resource', () => {
    expect(readText('ios/Rodwatch.xcodeproj/project.pbxproj')).toContain(
      'recast_chime.wav in Resources',
    );
  });
});

describe('the languages', () => {
  const languages = Object.keys(LANGUAGES);
  const translatedLanguages = languages.filter((language) => language !== 'en');

  const listPermissionKeys = (filePath) =>
    readText(`ios/Rodwatch/${filePath}`)
      .match(/NS\w+UsageDescription/g)
      .sort();

  it('are declared for iOS', () => {
    expect(readPlist('Info.plist').CFBundleLocalizations).toEqual(languages);
  });

  it('are declared for Android', async () => {
    const { application } = await readManifest('main');
    const localesXml = readText('android/app/src/main/res/xml/locales_config.xml');

    expect(application[0].$['android:localeConfig']).toBe('@xml/locales_config');
    expect(localesXml.match(/(?<=android:name=")\w+/g)).toEqual(languages);
  });

  it.each(translatedLanguages)('include each iOS permission text in %s', (language) => {
    expect(listPermissionKeys(`Supporting/${language}.lproj/InfoPlist.strings`)).toEqual(
      listPermissionKeys('Info.plist'),
    );
  });
});
