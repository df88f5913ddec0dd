import { requireNativeModule } from 'expo';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { Platform } from 'react-native';

/** Implemented in modules/backup-exclusion. */
interface BackupExclusion {
  createExcludedFolder(path: string): Promise<void>;
}

/**
 * Where the journal lives, kept out of cloud backups. The flag is set at every launch, since iOS can drop it.
 * On Android, expo-sqlite creates the folder and plugins/backup-rules.ts keeps it out.
 */
export async function journalFolder(): Promise<string> {
  if (Platform.OS === 'ios') {
    await requireNativeModule<BackupExclusion>('BackupExclusion').createExcludedFolder(
      defaultDatabaseDirectory,
    );
  }
  return defaultDatabaseDirectory;
}
