import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Kysely, type Dialect } from 'kysely';
import { Migrator } from 'kysely/migration';
import { CannotStart, describeFailure, type Say } from '../failure.ts';
import type { Keys } from '../keys.ts';
import { MIGRATIONS } from './migrations.ts';
import type { Database, Tables } from './schema.ts';

export const SQLITE_FILE = 'server.sqlite';

export interface DatabasePlace {
  dataDir: string;
  databaseUrl: string | undefined;
}

/** Connects and brings the schema up to date. Several instances may do so at once. */
export async function openDatabase(place: DatabasePlace, say: Say): Promise<Database> {
  let db: Database | undefined;
  try {
    db = new Kysely<Tables>({ dialect: await chooseDialect(place, say) });
    const provider = { getMigrations: async () => MIGRATIONS };
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error) throw error;
    return db;
  } catch (error) {
    await db?.destroy();
    const where = place.databaseUrl ? 'at DATABASE_URL' : `in DATA_DIR (${place.dataDir})`;
    const newer =
      error instanceof Error && error.message.startsWith('corrupted migrations: previously executed');
    throw new CannotStart(
      newer
        ? `The database ${where} was written by a newer version of this server. It was left as it is.`
        : `The database ${where} cannot be opened (${describeFailure(error)}).`,
    );
  }
}

async function chooseDialect({ dataDir, databaseUrl }: DatabasePlace, say: Say): Promise<Dialect> {
  if (databaseUrl) return (await import('./postgres.ts')).postgresDialect(databaseUrl, say);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return (await import('./sqlite.ts')).sqliteDialect(join(dataDir, SQLITE_FILE));
}

/** Another secret would orphan every account, and the test store's purchases must never reach production. */
export async function checkInstallation(db: Database, keys: Keys, tryOut: boolean): Promise<void> {
  const ours = { id: 1, secret_hash: keys.hash('database', ''), try_out: tryOut ? 1 : 0 } as const;
  await db
    .insertInto('installation')
    .values(ours)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const first = await db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
  if (first.try_out !== ours.try_out) {
    const madeFor = first.try_out ? 'trying the app out' : 'production';
    throw new CannotStart(`This database was made for ${madeFor}. Name another in DATA_DIR or DATABASE_URL.`);
  }
  if (first.secret_hash !== ours.secret_hash) {
    throw new CannotStart('SECRET is not the one that this database was made with.');
  }
}
