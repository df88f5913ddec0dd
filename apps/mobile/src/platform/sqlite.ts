import type { Sql, SqlValue } from '@journal/core/storage/database.ts';
import { openDatabaseAsync } from 'expo-sqlite';
import { journalFolder } from './journal-folder';

/** The callback is for a browser, where another tab can hold the journal. */
export const openDriver: (onOpenElsewhere: () => void) => Promise<Sql> = async () => {
  // Finalising FTS5's own statements when a connection closes can crash the app.
  const options = { finalizeUnusedStatementsBeforeClosing: false };
  const db = await openDatabaseAsync('journal.db', options, await journalFolder());
  return {
    exec: (sql) => db.execAsync(sql),
    all: <Row>(sql: string, params: readonly SqlValue[] = []) => db.getAllAsync<Row>(sql, [...params]),
  };
};
