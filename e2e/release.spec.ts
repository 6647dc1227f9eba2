import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';

const BUNDLE_DIRECTORY = 'dist/web/_expo/static/js/web';

test('the production bundle holds nothing from dev/ or test/', () => {
  const sources = readdirSync(BUNDLE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(BUNDLE_DIRECTORY, fileName), 'utf8')).sources,
    )
    .map((source) => source.replaceAll('\\', '/'));

  expect(sources).toContain('/src/createApp.tsx');
  expect(sources.filter((source) => /^\/(dev|test|e2e|scripts)\/|__tests__/.test(source))).toEqual(
    [],
  );
});

test.describe('the resolved native config', () => {
  test.describe.configure({ mode: 'default' });

  let android;
  let ios;

  test.beforeAll(() => {
    const output = execSync('npm run --silent expo:offline -- config --type introspect --json', {
      encoding: 'utf8',
    });
    ({ android, ios } = JSON.parse(output)._internal.modResults);
  });

  function listAndroidPermissions({ isRemoved }) {
    return android.manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  test('has cloud backup off', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('does not mirror the layout on Android', () => {
    expect(android.manifest.manifest.application[0].$['android:supportsRtl']).toBe('false');
  });

  test('has background audio on', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
    expect(JSON.stringify(android.manifest.manifest.application[0].service)).toContain(
      'mediaPlayback',
    );
  });

  test('has a raised storage cap', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });

  test('requests no microphone, location or storage permission on Android', () => {
    expect(listAndroidPermissions({ isRemoved: false })).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('removes the permissions that Android libraries would merge in', () => {
    expect(listAndroidPermissions({ isRemoved: true })).toEqual([
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('asks only for Face ID on iOS', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(usageKeys).toEqual(['NSFaceIDUsageDescription']);
  });
});
