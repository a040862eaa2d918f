const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

const RULES_NAME = 'no_backup';
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

// From Android 12, `allowBackup="false"` no longer stops a transfer to a new phone.
const withRulesFile = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, `${RULES_NAME}.xml`), RULES);
      return mod;
    },
  ]);

const withRulesInManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:allowBackup'] = 'false';
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return mod;
  });

// expo-sqlite keeps its files in Documents/SQLite, which iCloud backs up unless it is marked.
const LAUNCH_ANCHOR = '    let delegate = ReactNativeDelegate()';
const MARK_FOLDER = `    do {
      var diaryFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: diaryFolder, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try diaryFolder.setResourceValues(values)
    } catch {
      NSLog("Could not exclude the diary from backups: %@", error.localizedDescription)
    }

`;

const withMarkedFolder = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(MARK_FOLDER)) return mod;
    if (!contents.includes(LAUNCH_ANCHOR)) {
      throw new Error('withoutBackup cannot find where AppDelegate.swift launches the app');
    }
    mod.modResults.contents = contents.replace(LAUNCH_ANCHOR, MARK_FOLDER + LAUNCH_ANCHOR);
    return mod;
  });

/** Keeps the diary's files out of cloud backups and phone-to-phone copies. Sync restores them. */
module.exports = (config) =>
  withPlugins(config, [withRulesFile, withRulesInManifest, withMarkedFolder]);
