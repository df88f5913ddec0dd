import type { Journal } from '../../session/journal.ts';
import type { Session } from '../../session/session.ts';
import type { Settings } from '../../settings/settings.ts';
import type { Database } from '../../storage/database.ts';
import { inspectBackup, isBackup, openBackup, type Cipher } from './backup-format.ts';
import type { Bytes, Files, PickedFile } from './files.ts';
import { readJson } from './json-format.ts';
import { mergeSessions, type MergeCounts, type Progress } from './merge.ts';
import type { Phrase } from './phrase.ts';
import type { RecoveryPhrase } from './recovery-phrase.ts';
import { MAX_FILE_BYTES, refuse, type Refusal } from './refusal.ts';

export interface Imported extends MergeCounts {
  kind: 'imported';
  /** The phrase that opened the backup is now the one that this device makes its backups with. */
  phraseAdopted: boolean;
}

/** A sound backup that this device has no phrase for. */
export interface LockedBackup {
  kind: 'needs-phrase';
  unlock(phrase: Phrase, progress?: Progress): Promise<Imported | Refusal>;
}

export type ImportResult = Imported | LockedBackup | Refusal;

/** All or nothing, and safe to repeat. */
export interface Importing {
  pickFile(): Promise<PickedFile | null>;
  /** Takes a backup or a JSON export, and tells which by its content. */
  importFile(file: PickedFile, progress?: Progress): Promise<ImportResult>;
  /** The last step of an import, for sessions that are known to be well formed. */
  merge(sessions: Session[], progress?: Progress): Promise<MergeCounts>;
}

interface ImportParts {
  db: Database;
  journal: Journal;
  settings: Settings;
  phrase: RecoveryPhrase;
  files: Files;
  cipher: Cipher;
  breathe(): Promise<void>;
}

export function createImporting(parts: ImportParts): Importing {
  const { db, journal, settings, phrase, files, cipher, breathe } = parts;

  const merge: Importing['merge'] = (sessions, progress = () => undefined) =>
    db.write((tx) => {
      tx.afterCommit(journal.announce);
      return mergeSessions(tx, sessions, progress);
    });

  async function restore(bytes: Bytes, words: Phrase, progress?: Progress): Promise<Imported | Refusal> {
    const opened = await openBackup(bytes, words, cipher);
    const read = opened.kind === 'refused' ? opened : await readJson(opened.plain, breathe);
    if (read.kind === 'refused') return read;
    const counts = await merge(read.sessions, progress);
    if (settings.get().lastBackupAt === null) await settings.update({ lastBackupAt: read.exportedAt });
    return { kind: 'imported', ...counts, phraseAdopted: await phrase.adopt(words) };
  }

  async function importBackup(bytes: Bytes, progress?: Progress): Promise<ImportResult> {
    const stored = await phrase.stored();
    const result = stored === null ? inspectBackup(bytes) : await restore(bytes, stored, progress);
    if (result && (result.kind === 'imported' || result.cause !== 'wrong-phrase')) return result;
    return { kind: 'needs-phrase', unlock: (words, onProgress) => restore(bytes, words, onProgress) };
  }

  return {
    merge,
    pickFile: () =>
      files.pick().catch(() => ({ size: 0, read: () => Promise.reject(new Error('Not copied')) })),

    async importFile(file, progress) {
      if (file.size > MAX_FILE_BYTES) return refuse('oversized');
      const bytes = await file.read().catch(() => null);
      if (!bytes) return refuse('unreadable');
      if (isBackup(bytes)) return importBackup(bytes, progress);
      const read = await readJson(bytes, breathe);
      if (read.kind === 'refused') return read;
      return { kind: 'imported', ...(await merge(read.sessions, progress)), phraseAdopted: false };
    },
  };
}
