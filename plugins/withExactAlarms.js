const { withAndroidManifest } = require('expo/config-plugins');

// Without one of these, Android may deliver a reminder an hour late. Both are granted at install:
// the first from Android 13, the second on Android 12.
const PERMISSIONS = [
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
];

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const others = (manifest['uses-permission'] ?? []).filter(
      ({ $ }) => !PERMISSIONS.some((ours) => ours['android:name'] === $['android:name']),
    );
    manifest['uses-permission'] = [...others, ...PERMISSIONS.map(($) => ({ $ }))];
    return mod;
  });
