import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { checkAppBundles, checkFunctionsBundle } from './bundles';
import {
  checkAndroidManifest,
  checkAndroidResources,
  checkGradleSettings,
  checkInfoPlist,
  generateNativeProjects,
} from './native-projects';

function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'takewell-release-'));
  after(() => rmSync(directory, { recursive: true }));
  return directory;
}

describe('production bundles', () => {
  const directory = createTemporaryDirectory();

  test('the functions contain no dev or test code', () => checkFunctionsBundle());
  test('the apps contain no dev, test or server code', () => checkAppBundles(directory));
});

describe('expo prebuild', () => {
  const directory = createTemporaryDirectory();
  before(() => generateNativeProjects(directory));

  test('declares the Android permissions, scheme and keys', () => checkAndroidManifest(directory));
  test('sets the package name and Google Pay environment', () => checkGradleSettings(directory));
  test('colors the icons and splash as the tokens do', () => checkAndroidResources(directory));
  test('declares the iOS permission strings and scheme', () => checkInfoPlist(directory));
});
