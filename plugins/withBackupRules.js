const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// AsyncStorage is a database. With one `include`, Android leaves every other domain out.
const INCLUDE_RULE = '<include domain="database" path="." />';

/** Android 11 and older read the first resource, and later versions the second. */
const RESOURCES = [
  {
    attribute: 'android:fullBackupContent',
    name: 'backup_rules',
    xml: `<full-backup-content>${INCLUDE_RULE}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    xml: `<data-extraction-rules><cloud-backup>${INCLUDE_RULE}</cloud-backup><device-transfer>${INCLUDE_RULE}</device-transfer></data-extraction-rules>`,
  },
];

async function writeResources(config) {
  const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(directory, { recursive: true });
  for (const { name, xml } of RESOURCES) {
    await writeFile(
      path.join(directory, `${name}.xml`),
      `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`,
    );
  }
  return config;
}

function referenceResources(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const { attribute, name } of RESOURCES) application.$[attribute] = `@xml/${name}`;
  return config;
}

/** Keeps packs out of Android's backup, which saves nothing at all once an app exceeds 25 MB. */
module.exports = function withBackupRules(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', writeResources]),
    referenceResources,
  );
};
