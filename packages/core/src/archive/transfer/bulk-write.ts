import { sessionValues, turnValues } from '../../session/records.ts';
import type { Sql, SqlValue } from '../../storage/database.ts';
import type { KeyedSession } from '../entries.ts';
import { indexText, rewritingIndex } from '../search-index.ts';

// In a browser each statement is a round trip to a worker, between which the screen draws.
const SESSIONS_AT_A_TIME = 100;
const ROWS_A_STATEMENT = 500;
const FEW = 50;

/** Deletes the sessions at `replacedKeys`, then inserts `sessions`, many rows to a statement. */
export async function writeSessions(
  tx: Sql,
  sessions: KeyedSession[],
  replacedKeys: number[],
  progress: (done: number) => void,
): Promise<void> {
  async function write(): Promise<void> {
    for (const keys of batches(replacedKeys, ROWS_A_STATEMENT)) {
      const listed = [JSON.stringify(keys)];
      await tx.all('DELETE FROM sessions WHERE key IN (SELECT value FROM json_each(?))', listed);
      await tx.all('DELETE FROM search WHERE rowid IN (SELECT value FROM json_each(?))', listed);
    }
    let written = 0;
    for (const batch of batches(sessions, SESSIONS_AT_A_TIME)) {
      await insert(
        tx,
        'sessions',
        batch.map(({ key, session }) => sessionValues(key, session)),
      );
      await insert(
        tx,
        'turns',
        batch.flatMap(({ session }) => session.turns.map((turn) => turnValues(session.id, turn))),
      );
      await insert(
        tx,
        'search (rowid, body)',
        batch.map(({ key, session }) => [key, indexText(session)]),
      );
      progress((written += batch.length) / sessions.length);
    }
  }
  await (sessions.length > FEW ? rewritingIndex(tx, write) : write());
}

async function insert(tx: Sql, into: string, rows: SqlValue[][]): Promise<void> {
  for (const batch of batches(rows, ROWS_A_STATEMENT)) {
    const placeholders = batch.map((row) => `(${row.map(() => '?').join()})`).join();
    await tx.all(`INSERT INTO ${into} VALUES ${placeholders}`, batch.flat());
  }
}

function batches<Item>(items: Item[], size: number): Item[][] {
  const count = Math.ceil(items.length / size);
  return Array.from({ length: count }, (_, index) => items.slice(index * size, (index + 1) * size));
}
