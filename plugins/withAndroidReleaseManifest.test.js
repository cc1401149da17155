const { AndroidConfig } = require('expo/config-plugins');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const withAndroidReleaseManifest = require('./withAndroidReleaseManifest');

let platformProjectRoot;

async function applyPlugin() {
  const { mods } = withAndroidReleaseManifest({});
  await mods.android.dangerous({ modRequest: { platformProjectRoot } });
}

beforeEach(() => {
  platformProjectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'spruebook-android-'));
});

afterEach(() => fs.rmSync(platformProjectRoot, { recursive: true }));

it('marks the network and overlay permissions for removal', async () => {
  await applyPlugin();

  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
  );
  expect(manifest['uses-permission'].map((element) => element.$)).toEqual([
    { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' },
    { 'android:name': 'android.permission.ACCESS_NETWORK_STATE', 'tools:node': 'remove' },
    { 'android:name': 'android.permission.SYSTEM_ALERT_WINDOW', 'tools:node': 'remove' },
  ]);
});

it('writes only to the release source set', async () => {
  await applyPlugin();

  expect(fs.readdirSync(path.join(platformProjectRoot, 'app/src'))).toEqual(['release']);
});
