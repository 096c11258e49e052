import { execFileSync } from 'node:child_process';

function resolveConfig(mapboxToken) {
  const env = { ...process.env, EXPO_NO_DOTENV: '1', EXPO_PUBLIC_MAPBOX_TOKEN: mapboxToken };
  return execFileSync('expo', ['config', '--type', 'introspect', '--json'], {
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

const configText = resolveConfig('pk.public');
const { ios, android } = JSON.parse(configText)._internal.modResults;
const { manifest } = android.manifest;

test('Android requests the needed permissions and no others', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
});

test('Android backup is off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS runs in the background for audio and location only', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio', 'location']);
});

test('iOS has a usage text for each needed permission and no others', () => {
  const usageTexts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  const ownText = expect.stringMatching(/^Flockway /);

  expect(Object.fromEntries(usageTexts)).toEqual({
    NSCameraUsageDescription: ownText,
    NSLocationAlwaysAndWhenInUseUsageDescription: ownText,
    NSLocationWhenInUseUsageDescription: ownText,
    NSMicrophoneUsageDescription: ownText,
    NSPhotoLibraryUsageDescription: ownText,
    // A build phase of expo-dev-launcher strips this one from release builds.
    NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher /),
  });
});

test('iOS requires HTTPS outside the local network', () => {
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('the resolved config holds no secret Mapbox token', () => {
  expect(configText).not.toMatch(/\bsk\./);
});

test('a secret Mapbox token stops the build', () => {
  expect(() => resolveConfig('sk.secret')).toThrow('must be a public (pk.) token');
});
