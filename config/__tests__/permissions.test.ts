import { execFileSync } from 'node:child_process';

const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  encoding: 'utf8',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
const { ios, android } = JSON.parse(output)._internal.modResults;

const usageDescriptions = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

test('iOS asks only for what the app uses', () => {
  expect(usageDescriptions.map(([key]) => key).sort()).toEqual([
    'NSCameraUsageDescription',
    // The development client's. Its config plugin removes it from release builds.
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('each of the app’s iOS permissions has its own sentence', () => {
  const sentences = usageDescriptions
    .filter(([key]) => key !== 'NSLocalNetworkUsageDescription')
    .map(([, sentence]) => sentence);

  expect(new Set(sentences.filter((sentence) => /^Dayroll .*\.$/.test(sentence))).size).toBe(5);
});

test('iOS has no background mode', () => {
  expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
});

test('Android declares only what the app uses', () => {
  const permissions = android.manifest.manifest['uses-permission'].filter(
    ({ $ }) => $['tools:node'] !== 'remove',
  );

  expect(permissions.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'BLUETOOTH',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
    'WAKE_LOCK',
    // Saving to the library needs it on Android 10 and earlier.
    'WRITE_EXTERNAL_STORAGE',
  ]);
});
