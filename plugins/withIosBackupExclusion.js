const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/** The first statement of `didFinishLaunchingWithOptions`, which runs before any JavaScript. */
const LAUNCH_ANCHOR = /let delegate = ReactNativeDelegate\(\)/;

function createExclusionSource(directoryName) {
  return `    do {
      var excludedDirectory = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("${directoryName}", isDirectory: true)
      try FileManager.default.createDirectory(at: excludedDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try excludedDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not exclude Documents/${directoryName} from backup: %@", error.localizedDescription)
    }`;
}

/**
 * Creates `Documents/<directoryName>` at each launch and excludes it from backups, which
 * expo-file-system cannot do. Prebuild fails if the AppDelegate template lacks `LAUNCH_ANCHOR`.
 */
module.exports = function withIosBackupExclusion(config, { directoryName }) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: createExclusionSource(directoryName),
      anchor: LAUNCH_ANCHOR,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
