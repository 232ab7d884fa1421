const withAndroidFile = require('./with-android-file');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/**
 * Leaves an Android release build unable to open a connection. Billing still works, because the
 * Play Store app makes the calls. Debug builds keep the permission to reach Metro.
 */
module.exports = function withOfflineRelease(config) {
	return withAndroidFile(config, {
		file: 'release/AndroidManifest.xml',
		contents: RELEASE_MANIFEST,
	});
};
