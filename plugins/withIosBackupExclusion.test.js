const withIosBackupExclusion = require('./withIosBackupExclusion');

const APP_DELEGATE = `class AppDelegate: ExpoAppDelegate {
  public override func application(
    _ application: UIApplication,
    didFinishLaunchingWithOptions launchOptions: [UIApplication.LaunchOptionsKey: Any]? = nil
  ) -> Bool {
    return super.application(application, didFinishLaunchingWithOptions: launchOptions)
  }
}`;

async function applyPlugin(contents) {
  const { mods } = withIosBackupExclusion({});
  const { modResults } = await mods.ios.appDelegate({ modRequest: {}, modResults: { contents } });
  return modResults.contents;
}

it('sets isExcludedFromBackup before the launch method returns', async () => {
  const contents = await applyPlugin(APP_DELEGATE);

  expect(contents).toMatch(
    /-> Bool \{.*\.documentDirectory.*isExcludedFromBackup = true.*return super/s,
  );
});

it('changes nothing when applied again', async () => {
  const contents = await applyPlugin(APP_DELEGATE);

  expect(await applyPlugin(contents)).toBe(contents);
});

it('rejects an AppDelegate without the launch method', async () => {
  await expect(applyPlugin('class AppDelegate {}')).rejects.toThrow('Failed to match');
});
