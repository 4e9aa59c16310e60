const { version } = require('./package.json');

const APP_ID = process.env.APP_ID ?? 'app.interval.tracker';
const IOS_CLIENT_ID = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
const ACCENT = '#5C52FF';

/** Android's shortest timer for a widget. */
const HALF_AN_HOUR = 30 * 60 * 1000;
const widget = (name, label, cells) => ({
  name,
  label,
  minWidth: `${70 * cells - 30}dp`,
  minHeight: '80dp',
  targetCellWidth: cells,
  targetCellHeight: 1,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: HALF_AN_HOUR,
});

module.exports = {
  name: 'Interval',
  slug: 'cigarette-interval-tracker',
  version,
  scheme: 'interval',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    // On by default, which would upload the history without anyone signing in.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: ACCENT,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  web: { favicon: './assets/favicon.png', output: 'single' },
  plugins: [
    'expo-sqlite',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/alert-icon.png', color: ACCENT }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#F7FAFC',
        dark: { backgroundColor: '#12161F' },
      },
    ],
    [
      'react-native-android-widget',
      {
        fonts: ['Regular', 'SemiBold', 'Bold'].map((weight) => `./assets/fonts/Figtree-${weight}.ttf`),
        widgets: [widget('IntervalSmall', 'Interval', 2), widget('IntervalMedium', 'Interval +', 4)],
      },
    ],
    // Only iOS needs this plugin, and without a scheme it would set up Firebase.
    ...(IOS_CLIENT_ID
      ? [
          [
            '@react-native-google-signin/google-signin',
            { iosUrlScheme: IOS_CLIENT_ID.split('.').reverse().join('.') },
          ],
        ]
      : []),
    './plugins/withPrivateWidgetImages',
    './plugins/withDatabaseOutOfBackups',
  ],
};
