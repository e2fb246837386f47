import { execFileSync } from 'node:child_process';

type ManifestEntry = { $: { 'android:name': string; 'tools:node'?: string } };

// The Info.plist and the manifest as `expo prebuild` writes them.
const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
const { ios, android } = JSON.parse(output.toString())._internal.modResults;

it('requests exactly the Android permissions that the app uses', () => {
  const entries: ManifestEntry[] = android.manifest.manifest['uses-permission'];

  const names = entries
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(names.sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

it("gives the location service's notification an icon of its own", () => {
  const entries: ManifestEntry[] = android.manifest.manifest.application[0]['meta-data'];

  expect(entries.map(({ $ }) => $['android:name'])).toContain(
    'expo.modules.location.foreground_service_icon',
  );
});

it('declares exactly the iOS usage descriptions that the app needs', () => {
  const keys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(keys.sort()).toEqual([
    // expo-dev-client adds this one and removes it from release builds.
    'NSLocalNetworkUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationAlwaysUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it("explains location access in the app's own words", () => {
  expect(ios.infoPlist.NSLocationWhenInUseUsageDescription).toContain('along the stage');
  expect(ios.infoPlist.NSLocationAlwaysAndWhenInUseUsageDescription).toContain('screen off');
});

it('enables location, and the fetch mode of expo-task-manager, in the iOS background', () => {
  expect([...ios.infoPlist.UIBackgroundModes].sort()).toEqual(['fetch', 'location']);
});
