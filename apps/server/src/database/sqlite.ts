import { DatabaseSync, type SQLInputValue } from 'node:sqlite';
import { SqliteAdapter, SqliteDialect, type Dialect, type SqliteStatement } from 'kysely';

/** SQLite can roll a schema change back, though Kysely's own adapter says that it cannot. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqliteDialect(file: string): Dialect {
  const database = new DatabaseSync(file, { timeout: 5_000 });
  database.exec('pragma journal_mode = wal; pragma synchronous = full; pragma secure_delete = on');
  const statements = new Map<string, SqliteStatement>();

  function prepare(sql: string): SqliteStatement {
    // Taking the write lock first makes a second process wait its turn, where a plain `begin` could fail.
    const statement = database.prepare(sql === 'begin' ? 'begin immediate' : sql);
    const prepared: SqliteStatement = {
      reader: statement.columns().length > 0,
      all: (values) => statement.all(...(values as SQLInputValue[])),
      run: (values) => statement.run(...(values as SQLInputValue[])),
      iterate: (values) => statement.iterate(...(values as SQLInputValue[])),
    };
    statements.set(sql, prepared);
    return prepared;
  }

  const dialect = new SqliteDialect({
    database: {
      prepare: (sql) => statements.get(sql) ?? prepare(sql),
      close: () => database.close(),
      get inTransaction() {
        return database.isTransaction;
      },
    },
  });
  return Object.assign(dialect, { createAdapter: () => new TransactionalAdapter() });
}
