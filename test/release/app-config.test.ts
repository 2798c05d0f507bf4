import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { EXPO_CLI, EXPO_ENV } from '../../scripts/expo';

/** Evaluates the config and its plugins in memory, as `expo prebuild` would on disk. */
function introspectConfig(settings: Record<string, string>) {
  const output = execFileSync(process.execPath, [EXPO_CLI, 'config', '--type', 'introspect', '--json'], {
    cwd: 'mobile',
    env: { ...EXPO_ENV, ...settings },
    encoding: 'utf8',
  });
  const config = JSON.parse(output);
  const { ios, android } = config._internal.modResults;
  return { config, infoPlist: ios.infoPlist, manifest: android.manifest.manifest };
}

const { config, infoPlist, manifest } = introspectConfig({
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  GOOGLE_MAPS_API_KEY: 'maps-key',
});

const IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const readPermissionTexts = (locale: string) =>
  JSON.parse(readFileSync(join('mobile', config.locales[locale]), 'utf8')).ios;

test('iOS declares only the camera, foreground location and photos', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(usageKeys.sort()).toEqual(IOS_PERMISSIONS);
});

test.each(IOS_PERMISSIONS)('%s defaults to our English text', (key) => {
  expect(infoPlist[key]).toBe(readPermissionTexts('en')[key]);
});

test.each(IOS_PERMISSIONS)('%s has a Spanish translation', (key) => {
  const spanishText = readPermissionTexts('es')[key];
  expect(spanishText).toContain('Relevo');
  expect(spanishText).not.toBe(infoPlist[key]);
});

test('the Android app manifest adds only the permissions in use', () => {
  const permissions = manifest['uses-permission']
    .filter((element: any) => element.$['tools:node'] !== 'remove')
    .map((element: any) => element.$['android:name'].replace('android.permission.', ''));
  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS opens relevo:// links', () => {
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('relevo');
});

test('Android opens relevo:// links', () => {
  expect(manifest.application[0].activity[0]['intent-filter']).toContainEqual(
    expect.objectContaining({ data: [{ $: { 'android:scheme': 'relevo' } }] }),
  );
});

test('the settings reach the app', () => {
  expect(config.extra).toEqual({ apiUrl: 'https://api.example.com', hasMapsKey: true });
});

test('the maps key reaches the Android manifest', () => {
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
  });
});

test('an empty maps key counts as none', () => {
  expect(introspectConfig({ GOOGLE_MAPS_API_KEY: '' }).config.extra.hasMapsKey).toBe(false);
});

test.each([
  { path: config.icon, hasAlpha: false },
  { path: config.android.adaptiveIcon.foregroundImage, hasAlpha: true },
  { path: config.android.adaptiveIcon.monochromeImage, hasAlpha: true },
])('$path has the format that the stores require', async ({ path, hasAlpha }) => {
  expect(await sharp(join('mobile', path)).metadata()).toMatchObject({
    format: 'png',
    width: 1024,
    height: 1024,
    hasAlpha,
  });
});
