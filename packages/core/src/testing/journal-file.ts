import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export interface JournalFile extends Disposable {
  path: string;
  /** The database and whatever SQLite keeps beside it, a character a byte. */
  rawBytes(): string;
}

/** A place on the real disk for one journal, removed by `using`. */
export function journalFile(): JournalFile {
  const folder = mkdtempSync(join(tmpdir(), 'journal-'));
  return {
    path: join(folder, 'journal.db'),
    rawBytes: () =>
      readdirSync(folder)
        .map((name) => readFileSync(join(folder, name), 'latin1'))
        .join(''),
    [Symbol.dispose]: () => rmSync(folder, { recursive: true, force: true }),
  };
}
