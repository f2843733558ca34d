const { withAndroidFiles, withApplicationElement } = require('./androidResources.js');

const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** From Android 12, `allowBackup: false` no longer prevents a device-to-device transfer. */
module.exports = function withBackupDisabled(config) {
  const rules = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  config = withAndroidFiles(config, {
    'main/res/xml/data_extraction_rules.xml': {
      'data-extraction-rules': { 'cloud-backup': rules, 'device-transfer': rules },
    },
  });
  return withApplicationElement(config, (application) => {
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    application.$['android:fullBackupContent'] = 'false';
  });
};
