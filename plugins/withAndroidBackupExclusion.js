const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

/** Android traverses each domain separately, so excluding `root` does not cover the others. */
const BACKUP_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

const EXCLUSIONS = { exclude: BACKUP_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

const RULE_RESOURCES = [
  // Android 11 and earlier.
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: { 'full-backup-content': EXCLUSIONS },
  },
  // Android 12 and later, where allowBackup="false" does not stop device transfer.
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: { 'data-extraction-rules': { 'cloud-backup': EXCLUSIONS, 'device-transfer': EXCLUSIONS } },
  },
];

function withRuleFiles(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const xmlDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        'app/src/main/res/xml',
      );
      for (const { name, xml } of RULE_RESOURCES) {
        await XML.writeXMLAsync({ path: path.join(xmlDirectory, `${name}.xml`), xml });
      }
      return modConfig;
    },
  ]);
}

function withRuleAttributes(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const { attribute, name } of RULE_RESOURCES) application.$[attribute] = `@xml/${name}`;
    return modConfig;
  });
}

/** Excludes all app data from cloud backup and from device-to-device transfer. */
module.exports = function withAndroidBackupExclusion(config) {
  return withRuleAttributes(withRuleFiles(config));
};
