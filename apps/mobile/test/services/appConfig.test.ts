import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { excludeDatabase } from '../../plugins/withDatabaseOutOfBackups';

const run = (command: string, args: string[]) =>
  execFileSync(command, args, {
    cwd: join(__dirname, '../..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });

const config = JSON.parse(
  run(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json']),
);
const { manifest } = config._internal.modResults.android.manifest;
const permissions = (removed: boolean) =>
  manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();

test('Android keeps the history out of system backup and device transfer', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
});

test('Android asks only for the permissions in use', () => {
  expect(permissions(false)).toEqual(['INTERNET', 'SCHEDULE_EXACT_ALARM', 'VIBRATE']);
  expect(permissions(true)).toEqual(
    expect.arrayContaining(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW']),
  );
});

test("iOS flags the database folder before React Native starts, in Expo's own app template", () => {
  const template = run('tar', [
    '-xzOf',
    require.resolve('expo/template.tgz'),
    'package/ios/HelloWorld/AppDelegate.swift',
  ]);
  const changed = excludeDatabase(template);
  expect(changed).toMatch(/"SQLite".*isExcludedFromBackup = true.*startReactNative/s);
  expect(excludeDatabase(changed)).toBe(changed);
  expect(() => excludeDatabase('class AppDelegate {}')).toThrow(/device backups/);
  expect(config.plugins).toContain('./plugins/withDatabaseOutOfBackups');
});
