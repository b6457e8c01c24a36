import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import packageJson from '../../package.json';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const NOTIFICATIONS_SOURCES = 'expo-notifications/android/src/main/java/expo/modules/notifications';
const MEDIA_HANDLER_PATH = 'expo-image-picker/ios/MediaHandler.swift';

const readInstalledFile = (...segments) =>
  fs.readFileSync(path.join(PROJECT_DIRECTORY, 'node_modules', ...segments), 'utf8');

/** Returns the autolinking result that Gradle or CocoaPods reads for `platform`. */
const resolveAutolinking = (platform) => {
  const command = [
    require.resolve('expo/bin/autolinking'),
    'resolve',
    '--json',
    '--platform',
    platform,
  ];
  return JSON.parse(execFileSync(process.execPath, command, { cwd: PROJECT_DIRECTORY }));
};

describe('the installed expo-notifications', () => {
  it('gives Android notifications the alarm category', () => {
    const filePath = 'notifications/presentation/builders/ExpoNotificationBuilder.kt';

    expect(readInstalledFile(NOTIFICATIONS_SOURCES, filePath)).toContain(
      'builder.setCategory(NotificationCompat.CATEGORY_ALARM)',
    );
  });

  it('schedules exact alarms as alarm clocks', () => {
    const filePath = 'service/delegates/ExpoSchedulingDelegate.kt';

    const source = readInstalledFile(NOTIFICATIONS_SOURCES, filePath);

    expect(source).toContain('alarmManager.setAlarmClock(');
    expect(source).not.toContain('setExactAndAllowWhileIdle');
  });
});

describe('the installed expo-image-picker', () => {
  it('tests mediaTypes before it asks for a Live Photo', () => {
    expect(readInstalledFile(MEDIA_HANDLER_PATH)).toContain(
      'if options.mediaTypes.contains(.livePhotos) && itemProvider.canLoadObject(',
    );
  });
});

describe('autolinking', () => {
  it.each([
    ['expo-notifications', 'android'],
    ['expo-image-picker', 'apple'],
  ])('builds the patched %s from source for %s', (packageName, platform) => {
    const { configuration, modules } = resolveAutolinking(platform);

    expect(modules).toContainEqual(expect.objectContaining({ packageName }));
    expect(configuration.buildFromSource).toEqual([packageName]);
  });
});

describe('postinstall', () => {
  let projectDirectory;

  beforeEach(() => {
    projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'rodwatch-patches-'));
  });

  afterEach(() => fs.rmSync(projectDirectory, { recursive: true }));

  const copyFromProject = (filePath) =>
    fs.cpSync(path.join(PROJECT_DIRECTORY, filePath), path.join(projectDirectory, filePath));

  it('fails outside CI too when a patch no longer applies', () => {
    const { version } = JSON.parse(readInstalledFile('expo-image-picker/package.json'));
    copyFromProject('package.json');
    copyFromProject(`patches/expo-image-picker+${version}.patch`);
    copyFromProject('node_modules/expo-image-picker/package.json');
    copyFromProject(`node_modules/${MEDIA_HANDLER_PATH}`);
    fs.writeFileSync(path.join(projectDirectory, 'node_modules', MEDIA_HANDLER_PATH), '// Changed');
    const [patchScript] = packageJson.scripts.postinstall.match(/patch-package( --\S+)*/);
    const [command, ...flags] = patchScript.split(' ');

    const { status, stdout } = spawnSync(process.execPath, [require.resolve(command), ...flags], {
      cwd: projectDirectory,
      env: {},
      encoding: 'utf8',
    });

    expect(stdout).toContain('Failed to apply patch');
    expect(status).toBe(1);
  });
});

describe('react-native-reanimated', () => {
  it('is installed at the version that keeps sheets in place', () => {
    const { version } = JSON.parse(readInstalledFile('react-native-reanimated/package.json'));

    expect(version).toBe('4.5.5');
  });

  it('is exempt from `expo install --fix`', () => {
    expect(packageJson.expo.install.exclude).toContain('react-native-reanimated');
  });
});
