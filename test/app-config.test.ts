import { execFileSync } from 'node:child_process';
import { expect, it } from 'vitest';

const { ios, android } = JSON.parse(
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
)._internal.modResults;
const { manifest } = android.manifest;

it('asks iOS for the camera and chosen photos, each with its reason, and for no entitlement', () => {
  const asked = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(asked)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('scan box barcodes'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('photos that you choose'),
  });
  expect(ios.entitlements).toEqual({});
});

it('asks Android for no more than docs/building-for-the-stores.md explains', () => {
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name'].split('.').pop()).sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it("raises Android's cap on AsyncStorage", () => {
  expect(android.gradleProperties).toContainEqual(
    expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '512' }),
  );
});

it('opens links, and so finishes a sign-in, whichever icon is chosen on Android', () => {
  const [{ activity, 'activity-alias': icons }] = manifest.application;
  expect(icons).toHaveLength(3);
  for (const entrance of [...activity, ...icons])
    expect(JSON.stringify(entrance['intent-filter'])).toContain('"android:scheme":"sprueborn"');
});
