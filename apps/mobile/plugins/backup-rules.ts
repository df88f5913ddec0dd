import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { AndroidConfig, withAndroidManifest, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="."/>`)
  .join('');

/** expo-sqlite's folder. Once anything is included, everything else is left out, secure storage too. */
const JOURNAL = 'domain="file" path="SQLite"';

const RESOURCES = {
  // Android 8 and older cannot tell a transfer from a cloud backup.
  'xml/backup_rules.xml': `<full-backup-content>${EXCLUDE_ALL}</full-backup-content>`,
  'xml-v28/backup_rules.xml': `<full-backup-content><include ${JOURNAL} requireFlags="deviceToDeviceTransfer"/></full-backup-content>`,
  // Android 12 and later.
  'xml/data_extraction_rules.xml': `<data-extraction-rules><cloud-backup>${EXCLUDE_ALL}</cloud-backup><device-transfer><include ${JOURNAL}/></device-transfer></data-extraction-rules>`,
};

/** Keeps everything out of Google's cloud backup, and lets the journal go directly from phone to phone. */
export const withBackupRules: ConfigPlugin = (config) => {
  const named = withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });
  return withDangerousMod(named, [
    'android',
    async (mod) => {
      for (const [name, rules] of Object.entries(RESOURCES)) {
        const file = join(mod.modRequest.platformProjectRoot, 'app/src/main/res', name);
        await mkdir(dirname(file), { recursive: true });
        await writeFile(file, `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`);
      }
      return mod;
    },
  ]);
};
