import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import packageJson from '../package.json';

const PROJECT_ROOT = path.join(__dirname, '..');

/** Returns the app config, and the native files that its plugins generate. */
function introspectConfig(variant: string) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
      env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const config = JSON.parse(output);
  const { android, ios } = config._internal.modResults;
  return { config, android, ios, manifest: android.manifest.manifest };
}

type Introspection = ReturnType<typeof introspectConfig>;

function getPermissionNames({ manifest }: Introspection, state: 'requested' | 'removed'): string[] {
  const elements: { $: Record<string, string> }[] = manifest['uses-permission'];
  return elements
    .filter((element) => (element.$['tools:node'] === 'remove') === (state === 'removed'))
    .map((element) => element.$['android:name'].replace('android.permission.', ''))
    .sort();
}

describe.each([
  {
    variant: 'development',
    expectedRequested: ['INTERNET', 'SCHEDULE_EXACT_ALARM', 'VIBRATE'],
    expectedRemoved: ['READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'WRITE_EXTERNAL_STORAGE'],
  },
  {
    variant: 'release',
    expectedRequested: ['SCHEDULE_EXACT_ALARM', 'VIBRATE'],
    expectedRemoved: ['INTERNET', 'READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'WRITE_EXTERNAL_STORAGE'],
  },
])('$variant variant', ({ variant, expectedRequested, expectedRemoved }) => {
  let result: Introspection;

  beforeAll(() => {
    result = introspectConfig(variant);
  });

  it('has the store identity', () => {
    expect(result.config).toMatchObject({
      name: 'Gajo',
      scheme: 'gajo',
      version: packageJson.version,
      ios: { bundleIdentifier: 'app.gajo.diary' },
      android: { package: 'app.gajo.diary' },
    });
  });

  it('refers only to images that exist', () => {
    const imagePaths = JSON.stringify(result.config).match(/[^"]+\.png/g);

    expect(imagePaths?.filter((imagePath) => !existsSync(imagePath))).toEqual([]);
  });

  describe('Android', () => {
    it('requests only the permissions that it uses', () => {
      expect(getPermissionNames(result, 'requested')).toEqual(expectedRequested);
    });

    it('removes the unused permissions that libraries add', () => {
      expect(getPermissionNames(result, 'removed')).toEqual(expectedRemoved);
    });

    it.each([
      ['android:allowBackup', 'false'],
      ['android:supportsRtl', 'false'],
      ['android:localeConfig', '@xml/locales_config'],
    ])('sets %s to %s', (attribute, expectedValue) => {
      expect(result.manifest.application[0].$[attribute]).toBe(expectedValue);
    });

    it('is locked to portrait', () => {
      expect(result.manifest.application[0].activity[0].$['android:screenOrientation']).toBe('portrait');
    });

    it('raises the database size limit to 64 MB', () => {
      expect(result.android.gradleProperties).toContainEqual({
        type: 'property',
        key: 'AsyncStorage_db_size_in_MB',
        value: '64',
      });
    });
  });

  describe('iOS', () => {
    it('has no push entitlement', () => {
      expect(result.ios.entitlements).not.toHaveProperty('aps-environment');
    });

    it('declares no usage description and no background mode', () => {
      const keys = Object.keys(result.ios.infoPlist);

      expect(keys.filter((key) => /UsageDescription$|^UIBackgroundModes$/.test(key))).toEqual([]);
    });

    it.each([
      ['RCTAsyncStorageExcludeFromBackup', true],
      ['CFBundleLocalizations', ['en', 'es']],
      ['ExpoLocalization_supportsRTL', false],
      ['UIUserInterfaceStyle', 'Automatic'],
    ])('sets %s to %j', (key, expectedValue) => {
      expect(result.ios.infoPlist[key]).toEqual(expectedValue);
    });

    it('declares no tracking and no collected data', () => {
      expect(result.config.ios.privacyManifests).toMatchObject({
        NSPrivacyTracking: false,
        NSPrivacyCollectedDataTypes: [],
      });
    });
  });
});
