const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');
const path = require('node:path');

const REMOVED_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': REMOVED_PERMISSIONS.map((permission) => ({
      $: { 'android:name': permission, 'tools:node': 'remove' },
    })),
  },
};

/**
 * Removes the network and overlay permissions from release builds. `android.blockedPermissions`
 * would remove them from debug builds too, which load the bundle from Metro over the network.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withAndroidReleaseManifest(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const manifestPath = path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, RELEASE_MANIFEST);
      return modConfig;
    },
  ]);
}

module.exports = withAndroidReleaseManifest;
