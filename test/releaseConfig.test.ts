import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { version } from '../package.json';

const PROJECT_ROOT = path.join(__dirname, '..');
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

let config;
let manifest;
let infoPlist;
let entitlements;

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
  config = JSON.parse(output);
  ({ manifest } = config._internal.modResults.android.manifest);
  ({ infoPlist, entitlements } = config._internal.modResults.ios);
});

/** Returns the manifest merger rule of each entry that declares the permission. */
function getMergeRules(permission) {
  return manifest['uses-permission']
    .filter((entry) => entry.$['android:name'] === `android.permission.${permission}`)
    .map((entry) => entry.$['tools:node'] ?? 'merge');
}

describe('Android manifest', () => {
  it.each(['INTERNET', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'])('removes the %s permission', (permission) => {
    expect(getMergeRules(permission)).toEqual(['remove']);
  });

  it('keeps the CAMERA permission', () => {
    expect(getMergeRules('CAMERA')).toEqual(['merge']);
  });

  it('disables cloud backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });
});

describe('iOS configuration', () => {
  it('declares usage descriptions only for the camera and the photo library', () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  });

  it.each(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])(
    'replaces the default text of %s',
    (key) => {
      expect(infoPlist[key]).toMatch(/^Tabbyweight uses .* your cat/);
    },
  );

  it('has no push or iCloud entitlement', () => {
    expect(entitlements).toEqual({});
  });

  it('does not allow arbitrary HTTP loads', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  });

  it('takes the version from package.json', () => {
    expect(infoPlist.CFBundleShortVersionString).toBe(version);
  });
});

describe('images', () => {
  it('references only files that exist', () => {
    const imagePaths = JSON.stringify(config).match(/\.\/assets\/images\/[^"]+/g);

    expect(imagePaths.filter((imagePath) => !existsSync(path.join(PROJECT_ROOT, imagePath)))).toEqual([]);
  });

  it('has an app icon without an alpha channel', () => {
    const icon = readFileSync(path.join(PROJECT_ROOT, config.icon));

    expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });
});
