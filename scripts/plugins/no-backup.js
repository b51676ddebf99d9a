// From Android 12, `allowBackup: false` stops cloud backup but not transfer to a new phone. Only
// extraction rules stop both.
const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES_NAME = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref'].flatMap((name) => [
  name,
  `device_${name}`,
]);

const excludeAll = (section) => [
  `  <${section}>`,
  ...[...DOMAINS, 'external'].map((domain) => `    <exclude domain="${domain}" path="."/>`),
  `  </${section}>`,
];

const RULES = [
  '<?xml version="1.0" encoding="utf-8"?>',
  '<data-extraction-rules>',
  ...['cloud-backup', 'device-transfer'].flatMap(excludeAll),
  '</data-extraction-rules>\n',
].join('\n');

function writeRules(config) {
  const folder = join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, `${RULES_NAME}.xml`), RULES);
  return config;
}

function nameRules(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
  return config;
}

module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRules]), nameRules);
