const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const { withAndroidFile } = require('./with-android-file');

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map(domain => `    <exclude domain="${domain}" path="."/>`)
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

/**
 * From Android 12, `allowBackup: false` no longer stops the system from copying
 * an app's files to another phone. These rules do.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = config =>
  withAndroidManifest(
    withAndroidFile(config, {
      file: 'main/res/xml/data_extraction_rules.xml',
      text: RULES
    }),
    mod => {
      const app = AndroidConfig.Manifest.getMainApplicationOrThrow(
        mod.modResults
      );
      app.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
      return mod;
    }
  );
