import type { DatabaseSync, StatementSync } from 'node:sqlite';
import type { Sql, SqlValue } from '../storage/database.ts';

export interface NodeDriver extends Sql {
  close(): void;
}

/** Real SQLite for tests, benchmarks and commands. Foreign keys and defensive mode start off, as on a phone. */
export function nodeDriver(path = ':memory:'): NodeDriver {
  // Not an import, which Jest's resolver would not find.
  const sqlite = process.getBuiltinModule('node:sqlite');
  const db: DatabaseSync = new sqlite.DatabaseSync(path, {
    enableForeignKeyConstraints: false,
    defensive: false,
  });
  const statements = new Map<string, StatementSync>();
  return {
    exec: async (sql) => db.exec(sql),
    async all<Row>(sql: string, params: readonly SqlValue[] = []) {
      const statement = statements.get(sql) ?? db.prepare(sql);
      statements.set(sql, statement);
      return statement.all(...params) as Row[];
    },
    close: () => db.close(),
  };
}
