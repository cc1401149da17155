const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const LAUNCH_RETURN_PATTERN = /return super\.application\(.*didFinishLaunchingWithOptions/;

const EXCLUSION_SOURCE = `    do {
      var documentDirectory = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not set isExcludedFromBackup on the document directory: %@", error.localizedDescription)
    }`;

/**
 * Excludes the document directory, which holds the database and the photos, from iCloud backup on
 * every launch. Neither expo-sqlite nor expo-file-system exposes the flag.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withIosBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    const appDelegate = modConfig.modResults;
    appDelegate.contents = CodeGenerator.mergeContents({
      src: appDelegate.contents,
      newSrc: EXCLUSION_SOURCE,
      tag: 'spruebook-backup-exclusion',
      anchor: LAUNCH_RETURN_PATTERN,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
}

module.exports = withIosBackupExclusion;
