import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { excludeDatabase } from '../../plugins/withDatabaseOutOfBackups';

const run = (command: string, args: string[], env = {}, cwd = join(__dirname, '../..')) =>
  execFileSync(command, args, {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  });

const template = (path: string) =>
  run('tar', ['-xzOf', require.resolve('expo/template.tgz'), `package/${path}`]);

const config = JSON.parse(
  run(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
    EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '12-ab.apps.googleusercontent.com',
  }),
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
  const changed = excludeDatabase(template('ios/HelloWorld/AppDelegate.swift'));
  expect(changed).toMatch(/"SQLite".*isExcludedFromBackup = true.*startReactNative/s);
  expect(excludeDatabase(changed)).toBe(changed);
  expect(() => excludeDatabase('class AppDelegate {}')).toThrow(/device backups/);
  expect(config.plugins).toContain('./plugins/withDatabaseOutOfBackups');
});

test('the Android manifest holds both widgets, closed to other apps, and the link that they open', () => {
  const [{ receiver, activity }] = manifest.application;
  expect(
    receiver.map(({ $, 'meta-data': data }) => [
      $['android:name'],
      $['android:exported'],
      data.$['android:name'],
    ]),
  ).toEqual([
    ['.widget.IntervalSmall', 'false', 'android.appwidget.provider'],
    ['.widget.IntervalMedium', 'false', 'android.appwidget.provider'],
  ]);
  expect(JSON.stringify(activity)).toContain('"android:scheme":"interval"');
});

test("only a launcher can read the widgets' pictures", () => {
  const library = readFileSync(
    join(
      require.resolve('react-native-android-widget/package.json'),
      '../android/src/main/AndroidManifest.xml',
    ),
    'utf8',
  );
  const [{ $: provider }] = manifest.application[0].provider;
  expect(provider).toMatchObject({ 'android:exported': 'false', 'tools:replace': 'android:exported' });
  expect(library).toContain(provider['android:name'].replace('com.reactnativeandroidwidget', ''));
  expect(library).toContain(provider['android:authorities']);
  expect(JSON.stringify(manifest.queries)).toContain('android.intent.category.HOME');
});

test('the generated Android project grants those pictures to launchers, also when generated twice', () => {
  // Inside the workspace, so that the copy finds the same packages.
  const project = mkdtempSync(join(__dirname, '../../dist-prebuild-'));
  for (const name of ['package.json', 'app.config.js', 'plugins', 'assets'])
    cpSync(join(__dirname, '../..', name), join(project, name), { recursive: true });
  try {
    for (let round = 0; round < 2; round += 1)
      run(
        process.execPath,
        [
          require.resolve('expo/bin/cli'),
          'prebuild',
          '--platform',
          'android',
          '--no-install',
          '--template',
          require.resolve('expo/template.tgz'),
        ],
        { EXPO_NO_GIT_STATUS: '1' },
        project,
      );
    for (const name of ['IntervalSmall', 'IntervalMedium']) {
      const java = readFileSync(
        join(project, `android/app/src/main/java/app/interval/tracker/widget/${name}.java`),
        'utf8',
      );
      expect(java.match(/grantUriPermission|super\.onReceive/g)).toEqual([
        'grantUriPermission',
        'super.onReceive',
      ]);
    }
  } finally {
    rmSync(project, { recursive: true });
  }
});

test("iOS gets Google's return scheme, and neither phone gets Firebase's set-up", () => {
  expect(JSON.stringify(config._internal.modResults.ios.infoPlist.CFBundleURLTypes)).toContain(
    'com.googleusercontent.apps.12-ab',
  );
  expect([config.android.googleServicesFile, config.ios.googleServicesFile]).toEqual([undefined, undefined]);
});
