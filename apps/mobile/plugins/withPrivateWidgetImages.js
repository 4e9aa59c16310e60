/** The widget library serves its pictures to every app on the phone. This leaves them to the launcher alone. */
const { AndroidConfig, withAndroidManifest, withMainApplication } = require('expo/config-plugins');

const named = (name) => ({ $: { 'android:name': name } });

const ANCHOR = '    loadReactNative(this)';
// A grant lasts until the phone restarts, and every redraw runs in a process that has been through this.
const GRANT = `    val homeScreens = android.content.Intent(android.content.Intent.ACTION_MAIN)
      .addCategory(android.content.Intent.CATEGORY_HOME)
    for (launcher in packageManager.queryIntentActivities(homeScreens, 0)) {
      grantUriPermission(
        launcher.activityInfo.packageName,
        android.net.Uri.parse("content://$packageName.rnwidget.imageprovider"),
        android.content.Intent.FLAG_GRANT_READ_URI_PERMISSION or android.content.Intent.FLAG_GRANT_PREFIX_URI_PERMISSION,
      )
    }
`;

function grantToLaunchers(mainApplication) {
  if (mainApplication.includes(GRANT)) return mainApplication;
  if (!mainApplication.includes(ANCHOR)) {
    throw new Error(
      'MainApplication.kt has a new shape: update withPrivateWidgetImages, or widgets stay blank.',
    );
  }
  return mainApplication.replace(ANCHOR, () => GRANT + ANCHOR);
}

function closeProvider(androidManifest) {
  const name = 'com.reactnativeandroidwidget.RNWidgetImageProvider';
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);
  if (application.provider?.some(({ $ }) => $['android:name'] === name)) return;
  (application.provider ??= []).push({
    $: {
      'android:name': name,
      'android:authorities': '${applicationId}.rnwidget.imageprovider',
      'android:exported': 'false',
      'android:grantUriPermissions': 'true',
      'tools:replace': 'android:exported',
    },
  });
  androidManifest.manifest.queries.push({
    intent: [
      { action: [named('android.intent.action.MAIN')], category: [named('android.intent.category.HOME')] },
    ],
  });
}

module.exports = (config) =>
  withMainApplication(
    withAndroidManifest(config, (mod) => {
      closeProvider(mod.modResults);
      return mod;
    }),
    (mod) => {
      mod.modResults.contents = grantToLaunchers(mod.modResults.contents);
      return mod;
    },
  );
module.exports.grantToLaunchers = grantToLaunchers;
