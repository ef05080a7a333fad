// @ts-check
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
} = require('expo/config-plugins');
const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;

const EXCLUDE_FOLDERS = `    // Scans, notes and the logo stay on this phone.
    for directory in [FileManager.SearchPathDirectory.documentDirectory, .applicationSupportDirectory] {
      if var url = try? FileManager.default.url(for: directory, in: .userDomainMask, appropriateFor: nil, create: true) {
        var values = URLResourceValues()
        values.isExcludedFromBackup = true
        try? url.setResourceValues(values)
      }
    }

`;

const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withoutIosBackup = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(EXCLUDE_FOLDERS)) return mod;
    if (!LAUNCH.test(contents)) throw new Error('AppDelegate has no launch method to exclude backups in');
    mod.modResults.contents = contents.replace(LAUNCH, (opening) => opening + EXCLUDE_FOLDERS);
    return mod;
  });

/**
 * From Android 12, `allowBackup: false` no longer stops the transfer to a new phone.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withoutAndroidTransfer = (config) =>
  withDangerousMod(
    withAndroidManifest(config, (mod) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
      application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
      return mod;
    }),
    [
      'android',
      async (mod) => {
        const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
        await mkdir(folder, { recursive: true });
        await writeFile(join(folder, 'data_extraction_rules.xml'), EXTRACTION_RULES);
        return mod;
      },
    ],
  );

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) => withoutIosBackup(withoutAndroidTransfer(config));
