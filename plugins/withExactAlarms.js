const { withAndroidManifest } = require('expo/config-plugins');

// USE_EXACT_ALARM exists from Android 13 (API 33); SCHEDULE_EXACT_ALARM covers Android 12.
const PERMISSION_ATTRIBUTES = [
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
];

const isExactAlarmPermission = (element) => element.$['android:name'].endsWith('_EXACT_ALARM');

/**
 * Declares the exact-alarm permissions. Without them, expo-notifications silently schedules inexact
 * alarms on Android 12+. `android.permissions` in app.json cannot set `maxSdkVersion`.
 */
const withExactAlarms = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest['uses-permission'] = [
      // A repeated prebuild reads the manifest that the previous one wrote.
      ...manifest['uses-permission'].filter((element) => !isExactAlarmPermission(element)),
      ...PERMISSION_ATTRIBUTES.map((attributes) => ({ $: attributes })),
    ];
    return modConfig;
  });

module.exports = withExactAlarms;
