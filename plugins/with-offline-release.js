const { withAndroidFile } = require('./with-android-file');

const MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/**
 * Takes the network away from Android release builds. Debug builds keep it, to
 * reach Metro, which is why this is not one of app.json's blocked permissions.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = config =>
  withAndroidFile(config, {
    file: 'release/AndroidManifest.xml',
    text: MANIFEST
  });
