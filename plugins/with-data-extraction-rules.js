const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const { withAndroidSourceFile } = require('./android-source-file');

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="."/>`)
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

/** Excludes all app data from backup and device transfer. From Android 12, `allowBackup` does not cover transfer. */
module.exports = function withDataExtractionRules(config) {
  const configWithRules = withAndroidSourceFile(config, 'main/res/xml/data_extraction_rules.xml', RULES);
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};
