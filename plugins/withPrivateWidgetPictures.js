const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withMainApplication,
} = require('expo/config-plugins');

// react-native-android-widget draws a widget as a picture, plan titles included, and exports it to every app.
// This closes its provider, and lets only the phone's home screen read from it.
const PROVIDER = {
  'android:name': 'com.reactnativeandroidwidget.RNWidgetImageProvider',
  'android:authorities': '${applicationId}.rnwidget.imageprovider',
  'android:exported': 'false',
  'android:grantUriPermissions': 'true',
  'tools:replace': 'android:exported',
};

/** From Android 11 an app sees only the other apps that it declares an interest in. */
const HOME_SCREEN = {
  action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
  category: [{ $: { 'android:name': 'android.intent.category.HOME' } }],
};

// A grant lasts until a restart, after which Android starts the app to draw its widgets.
const GRANT = `    runCatching {
      val home = android.content.Intent(android.content.Intent.ACTION_MAIN).addCategory(android.content.Intent.CATEGORY_HOME)
      grantUriPermission(
        packageManager.resolveActivity(home, android.content.pm.PackageManager.MATCH_DEFAULT_ONLY)?.activityInfo?.packageName,
        android.net.Uri.parse("content://$packageName.rnwidget.imageprovider/"),
        android.content.Intent.FLAG_GRANT_READ_URI_PERMISSION or android.content.Intent.FLAG_GRANT_PREFIX_URI_PERMISSION
      )
    }`;

const withClosedProvider = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.provider ??= [];
    if (application.provider.some(({ $ }) => $['android:name'] === PROVIDER['android:name'])) return mod;
    application.provider.push({ $: PROVIDER });
    mod.modResults.manifest.queries[0].intent.push(HOME_SCREEN);
    return mod;
  });

module.exports = (config) =>
  withMainApplication(withClosedProvider(config), (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: GRANT,
      tag: 'widget-pictures',
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '    //',
    }).contents;
    return mod;
  });
