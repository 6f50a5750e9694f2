import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/tokens';
import { PROJECT_ROOT } from '@/dev/paths';

import { runExpo } from './run-expo';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins'];
const VARIABLES = { GOOGLE_MAPS_API_KEY: 'test-maps-key', GOOGLE_PAY_ENVIRONMENT: 'PRODUCTION' };
const ANDROID_SOURCE = 'android/app/src/main';

/** Gradle adds the libraries' own: notifications, boot completion and network state. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
];

/** expo-dev-client adds the local network key, and removes it from a release build. */
const EXPECTED_IOS_USAGE_KEYS = [
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];

const readTextFile = (...segments: string[]) => readFileSync(path.join(...segments), 'utf8');

export function generateNativeProjects(projectDirectory: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(projectDirectory, ['prebuild', '--no-install'], VARIABLES);
}

export async function checkAndroidManifest(projectDirectory: string): Promise<void> {
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(projectDirectory, ANDROID_SOURCE, 'AndroidManifest.xml'),
  );
  const getMetadata = (name: string) =>
    AndroidConfig.Manifest.getMainApplicationMetaDataValue(manifest, name);
  const permissions = manifest.manifest['uses-permission']
    ?.filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']);

  assert.deepEqual(permissions?.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.ok(AndroidConfig.Scheme.hasScheme('takewell', manifest), 'takewell:// is not registered');
  assert.equal(getMetadata('com.google.android.geo.API_KEY'), VARIABLES.GOOGLE_MAPS_API_KEY);
  assert.equal(getMetadata('com.google.android.gms.wallet.api.enabled'), 'true');
}

export function checkGradleSettings(projectDirectory: string): void {
  const readGradleFile = (name: string) => readTextFile(projectDirectory, 'android', name);

  assert.match(readGradleFile('gradle.properties'), /^GOOGLE_PAY_ENVIRONMENT=PRODUCTION$/m);
  assert.match(readGradleFile('app/build.gradle'), /applicationId 'com\.takewell\.app'/);
}

export function checkAndroidResources(projectDirectory: string): void {
  const readResource = (name: string) =>
    readTextFile(projectDirectory, ANDROID_SOURCE, 'res', name);
  const getColor = (directory: string, name: string) =>
    readResource(`${directory}/colors.xml`).match(`name="${name}">(#\\w+)<`)?.[1];

  assert.equal(getColor('values', 'iconBackground'), LIGHT_COLORS.brand);
  assert.equal(getColor('values', 'notification_icon_color'), LIGHT_COLORS.brand);
  assert.equal(getColor('values', 'splashscreen_background'), LIGHT_COLORS.surface);
  assert.equal(getColor('values-night', 'splashscreen_background'), DARK_COLORS.surface);
  assert.match(readResource('mipmap-anydpi-v26/ic_launcher.xml'), /<monochrome /);
}

export function checkInfoPlist(projectDirectory: string): void {
  const infoPlist = readTextFile(projectDirectory, 'ios/Takewell/Info.plist');

  assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g)?.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.match(infoPlist, /WhenInUseUsageDescription<\/key>\s*<string>Takewell uses your location/);
  assert.match(infoPlist, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>takewell</);
}
