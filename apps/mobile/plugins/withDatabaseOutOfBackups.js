/** Keeps the iOS database folder out of iCloud and computer backups. No Expo module can set this flag. */
const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = '    let delegate = ReactNativeDelegate()';
const EXCLUSION = `    var databaseFolder = FileManager.default
      .urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
    try? databaseFolder.setResourceValues(notBackedUp)

`;

function excludeDatabase(appDelegate) {
  if (appDelegate.includes('isExcludedFromBackup')) return appDelegate;
  if (!appDelegate.includes(ANCHOR)) {
    throw new Error(
      'AppDelegate.swift has a new shape: update withDatabaseOutOfBackups, or the history goes into device backups.',
    );
  }
  return appDelegate.replace(ANCHOR, EXCLUSION + ANCHOR);
}

module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = excludeDatabase(mod.modResults.contents);
    return mod;
  });
module.exports.excludeDatabase = excludeDatabase;
