// Introspection applies the config plugins in memory. It omits the libraries' own manifests.
import { execFileSync } from 'node:child_process';

let manifest;
let gradleProperties;
let ios;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.tendling.example' } },
  );
  const { modResults } = JSON.parse(output)._internal;
  ({ manifest } = modResults.android.manifest);
  ({ gradleProperties } = modResults.android);
  ({ ios } = modResults);
});

const listAndroidPermissions = ({ isRemoved }) =>
  manifest['uses-permission']
    .map((element) => element.$)
    .filter((attributes) => (attributes['tools:node'] === 'remove') === isRemoved)
    .map((attributes) => attributes['android:name'].replace('android.permission.', ''))
    .sort();

describe('Android', () => {
  test('requests only the permissions that the app uses', () => {
    expect(listAndroidPermissions({ isRemoved: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('removes the microphone and overlay permissions that libraries add', () => {
    expect(listAndroidPermissions({ isRemoved: true })).toEqual([
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  test('excludes the offline cache from backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('raises AsyncStorage’s limit above the size of the offline cache', () => {
    expect(gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '64' }),
    );
  });
});

describe('iOS', () => {
  test('adopts the scene life cycle, which the iOS 27 SDK requires', () => {
    expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest.UISceneConfigurations');
  });

  test('describes only the permissions that the app uses', () => {
    const descriptions = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Tendling /),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Tendling /),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Tendling /),
    });
  });

  test('enables only the background modes of the background task', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['fetch', 'processing']);
  });

  test('has only the entitlement for time-sensitive notifications', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('requires HTTPS outside the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});
