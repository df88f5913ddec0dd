import { ignoreStorageError, type Database, type Sql } from '../storage/database.ts';
import type { Store } from '../store.ts';
import { renewPageKeys } from './search-index.ts';

/** A row of the settings table, so that it is written with the deletion and outlives a kill. */
const DUE = 'compactionDue';

/**
 * Secure delete zeroes words where they stand, but about once in a thousand a copy is left elsewhere: in the
 * free space of a page that SQLite rearranged, or as a key of the index. Only rewriting both clears those.
 */
export async function markWordsRemoved(tx: Sql): Promise<void> {
  await tx.all("INSERT OR REPLACE INTO settings (name, value) VALUES (?, 'true')", [DUE]);
}

/** Rewriting takes as long as the journal is large, so it waits until the person leaves with nothing in hand. */
export function compactOnLeaving(db: Database, foreground: Store<boolean>, inHand: Store<unknown>): void {
  async function compact(): Promise<void> {
    const due = await db.read((sql) => sql.all('SELECT 1 FROM settings WHERE name = ?', [DUE]));
    if (due.length === 0) return;
    // Queued together, so that no deletion comes between them.
    const renewed = db.write(renewPageKeys);
    await db.read(async (sql) => {
      await renewed;
      await sql.exec('VACUUM');
      await sql.all('DELETE FROM settings WHERE name = ?', [DUE]);
    });
  }

  foreground.subscribe(() => {
    if (!foreground.get() && inHand.get() === null) compact().catch(ignoreStorageError);
  });
}
