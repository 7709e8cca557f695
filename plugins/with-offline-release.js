const { withAndroidSourceFile } = require('./android-source-file');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/** Removes INTERNET from Android release builds. `blockedPermissions` would also cut debug builds off from Metro. */
module.exports = function withOfflineRelease(config) {
  return withAndroidSourceFile(config, 'release/AndroidManifest.xml', RELEASE_MANIFEST);
};
