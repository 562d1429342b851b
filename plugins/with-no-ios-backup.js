const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/** The first statement of `didFinishLaunchingWithOptions`. */
const LAUNCH = /let delegate = ReactNativeDelegate\(\)/;

const EXCLUDE_DOCUMENTS = `    do {
      var documents = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try documents.setResourceValues(values)
    } catch {
      NSLog("Documents could not be excluded from backup: %@", error.localizedDescription)
    }`;

/**
 * Keeps Documents, which holds the log and its exports, out of iCloud backups.
 * iOS has no setting for this: the app marks the folder on every launch.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = config =>
  withAppDelegate(config, mod => {
    if (!LAUNCH.test(mod.modResults.contents)) {
      throw new Error(
        'The AppDelegate template has changed, so Documents cannot be excluded from backup. Update plugins/with-no-ios-backup.js.'
      );
    }
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      tag: 'chalkmile-no-backup',
      anchor: LAUNCH,
      offset: 0,
      comment: '//'
    }).contents;
    return mod;
  });
