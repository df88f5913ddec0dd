import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';
import { describeFailure, type Say } from '../failure.ts';

export function postgresDialect(url: string, say: Say): Dialect {
  // Every bigint here is a time in milliseconds, which a number holds exactly.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    types,
    connectionTimeoutMillis: 5_000,
    query_timeout: 10_000,
    // An instance that vanishes in mid-transaction must not keep the shared counter locked.
    idle_in_transaction_session_timeout: 5_000,
  });
  // A connection with no listener would end the process when PostgreSQL restarts.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', (error) => say(`A database connection was lost (${describeFailure(error)}).`));
  return new PostgresDialect({ pool });
}
