const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const CREATE_ANCHOR = /super\.onCreate\(null\)/;

const RECENTS_SOURCE = `    if (android.os.Build.VERSION.SDK_INT >= android.os.Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    }`;

/**
 * Keeps the last screen out of the app switcher on Android 13 and later. Unlike `FLAG_SECURE`, it
 * allows the user's screenshots. Prebuild fails if the MainActivity template lacks `CREATE_ANCHOR`.
 */
module.exports = function withoutRecentsScreenshot(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'recents-screenshot',
      src: modConfig.modResults.contents,
      newSrc: RECENTS_SOURCE,
      anchor: CREATE_ANCHOR,
      offset: 1,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
