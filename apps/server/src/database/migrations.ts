import type { ColumnDefinitionBuilder, Kysely } from 'kysely';
import type { Migration } from 'kysely/migration';

const key = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().primaryKey();
const needed = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();

async function createTables({ schema }: Kysely<unknown>): Promise<void> {
  const tables = [
    schema
      .createTable('installation')
      .addColumn('id', 'integer', key)
      .addColumn('secret_hash', 'text', needed)
      .addColumn('try_out', 'integer', needed),
    schema
      .createTable('counters')
      .addColumn('key', 'text', key)
      .addColumn('count', 'integer', needed)
      .addColumn('expires_at', 'bigint', needed),
    schema
      .createTable('accounts')
      .addColumn('id', 'text', key)
      .addColumn('method', 'text', needed)
      .addColumn('identity_hash', 'text', (column) => column.notNull().unique())
      .addColumn('apple_token', 'text'),
    schema
      .createTable('sessions')
      .addColumn('token_hash', 'text', key)
      .addColumn('account_id', 'text', (column) =>
        column.notNull().references('accounts.id').onDelete('cascade'),
      )
      .addColumn('expires_at', 'bigint', needed),
    schema
      .createTable('mail_codes')
      .addColumn('challenge_hash', 'text', key)
      .addColumn('email_hash', 'text', needed)
      .addColumn('code_hash', 'text', needed)
      .addColumn('link_hash', 'text', needed)
      .addColumn('tries', 'integer', needed)
      .addColumn('expires_at', 'bigint', needed),
    schema
      .createTable('apple_nonces')
      .addColumn('nonce_hash', 'text', key)
      .addColumn('expires_at', 'bigint', needed),
    schema
      .createTable('subscriptions')
      .addColumn('id', 'text', key)
      .addColumn('store', 'text', needed)
      .addColumn('reference', 'text', needed)
      .addColumn('owner', 'text')
      .addColumn('owned_since', 'bigint', needed)
      .addColumn('product_id', 'text', needed)
      .addColumn('state', 'text', needed)
      .addColumn('renews', 'integer', needed)
      .addColumn('sandbox', 'integer', needed)
      .addColumn('expires_at', 'bigint', needed)
      .addColumn('as_of', 'bigint', needed),
    schema
      .createTable('reports')
      .addColumn('id', 'text', key)
      .addColumn('question', 'text', needed)
      .addColumn('reason', 'text', needed)
      .addColumn('expires_at', 'bigint', needed),
  ];
  for (const table of tables) await table.execute();

  const indexes = [
    ['sessions', 'account_id'],
    ['sessions', 'expires_at'],
    ['subscriptions', 'owner'],
    ['subscriptions', 'expires_at'],
    ['counters', 'expires_at'],
  ] as const;
  for (const [table, column] of indexes) {
    await schema.createIndex(`${table}_${column}`).on(table).column(column).execute();
  }
}

/** Run in the order of their names. A released migration is never edited; each new one adds a test fixture. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-tables': { up: createTables },
};
