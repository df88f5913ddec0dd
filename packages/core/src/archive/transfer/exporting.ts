import type { Settings } from '../../settings/settings.ts';
import type { Database } from '../../storage/database.ts';
import { timestamp, type Clock } from '../../time/clock.ts';
import { loadSessions } from '../entries.ts';
import { sealBackup, type Cipher } from './backup-format.ts';
import { joinBytes, saveFile, type Files, type Saved } from './files.ts';
import { jsonWriter, type DocumentWriter } from './json-format.ts';
import { markdownWriter } from './markdown-format.ts';
import type { Progress } from './merge.ts';
import type { RecoveryPhrase } from './recovery-phrase.ts';

const SESSIONS_AT_A_TIME = 200;
const MUCH_AT_STAKE = 20;

/** Every session, whatever the plan. */
export interface Exporting {
  exportAs(format: 'markdown' | 'json', progress?: Progress): Promise<Saved>;
  backUp(progress?: Progress): Promise<Saved | { kind: 'needs-phrase' }>;
  /** Enough sessions have begun since that backup for the Archive to mention it. */
  backupIsDue(lastBackupAt: string | null): Promise<boolean>;
}

interface ExportParts {
  db: Database;
  clock: Clock;
  settings: Settings;
  phrase: RecoveryPhrase;
  files: Files;
  cipher: Cipher;
}

export function createExporting({ db, clock, settings, phrase, files, cipher }: ExportParts): Exporting {
  const fileName = (): string => `reflections-${clock.today()}`;

  async function writeAll(writer: DocumentWriter, progress?: Progress): Promise<number> {
    const [counted] = await db.read((sql) =>
      sql.all<{ total: number }>('SELECT count(*) AS total FROM sessions'),
    );
    let written = 0;
    for (let after = Number.MIN_SAFE_INTEGER; ;) {
      const batch = await db.read((sql) =>
        loadSessions(sql, 'WHERE key > ? ORDER BY key LIMIT ?', [after, SESSIONS_AT_A_TIME]),
      );
      const last = batch.at(-1);
      if (!last) return written;
      writer.add(batch.map(({ session }) => session));
      written += batch.length;
      progress?.(written / Math.max(written, counted?.total ?? 0));
      after = last.key;
    }
  }

  return {
    async exportAs(format, progress) {
      const writer =
        format === 'json' ? jsonWriter(fileName(), timestamp(clock)) : markdownWriter(fileName());
      const sessions = await writeAll(writer, progress);
      return saveFile(files, writer.finish(), sessions);
    },

    async backUp(progress) {
      const words = await phrase.stored();
      if (words === null) return { kind: 'needs-phrase' };
      const madeAt = timestamp(clock);
      const writer = jsonWriter(fileName(), madeAt);
      const sessions = await writeAll(writer, progress);
      const parts = await sealBackup(joinBytes(writer.finish().parts), words, cipher);
      const file = { name: `${fileName()}.grjbackup`, mimeType: 'application/octet-stream', parts };
      const saved = await saveFile(files, file, sessions);
      if (saved.kind === 'saved') await settings.update({ lastBackupAt: madeAt });
      return saved;
    },

    async backupIsDue(lastBackupAt) {
      const since = lastBackupAt === null ? 0 : Date.parse(lastBackupAt);
      const rows = await db.read((sql) =>
        sql.all('SELECT 1 FROM sessions WHERE key > ? LIMIT 1 OFFSET ?', [since, MUCH_AT_STAKE - 1]),
      );
      return rows.length > 0;
    },
  };
}
