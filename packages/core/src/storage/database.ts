import { createQueue } from '../queue.ts';
import { createStore, type Store } from '../store.ts';

export type SqlValue = string | number | null;

export interface Sql {
  /** One or more statements, without parameters. */
  exec(sql: string): Promise<void>;
  all<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends Sql {
  /** Publishing waits for the commit, so that no screen shows what is not on disk. */
  afterCommit(publish: () => void): void;
}

export type StorageFault = 'full' | 'damaged' | 'failed';

/** Carries no text from SQLite, whose messages can quote what was being stored. */
export class StorageError extends Error {
  readonly fault: StorageFault;

  constructor(fault: StorageFault) {
    super(`Journal storage: ${fault}`);
    this.fault = fault;
  }
}

/** One connection behind one queue. Inside a job, use only the handle that the job is given. */
export interface Database {
  /** Outside a transaction: for queries, pragmas and VACUUM. */
  read<Result>(job: (sql: Sql) => Promise<Result>): Promise<Result>;
  write<Result>(job: (tx: Transaction) => Promise<Result>): Promise<Result>;
  /** Why the last job was rejected with a StorageError. The next successful write clears it. */
  readonly fault: Store<StorageFault | null>;
}

export function createDatabase(driver: Sql): Database {
  const enqueue = createQueue();
  const fault = createStore<StorageFault | null>(null);

  function report(error: unknown): never {
    const failure = new StorageError(faultOf(error));
    fault.set(failure.fault);
    throw failure;
  }

  const sql: Sql = {
    exec: (statements) => driver.exec(statements).catch(report),
    all: <Row>(statement: string, params: readonly SqlValue[] = []) =>
      driver.all<Row>(statement, params.map(withoutNul)).catch(report),
  };

  async function transact<Result>(job: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const publishers: (() => void)[] = [];
    let result: Result;
    await sql.exec('BEGIN IMMEDIATE');
    try {
      result = await job({ ...sql, afterCommit: (publish) => publishers.push(publish) });
      await sql.exec('COMMIT');
    } catch (error) {
      // On a full disk SQLite has already rolled back, and refuses to do it again.
      await driver.exec('ROLLBACK').catch(() => undefined);
      throw error;
    }
    fault.set(null);
    publishers.forEach((publish) => publish());
    return result;
  }

  return { read: (job) => enqueue(() => job(sql)), write: (job) => enqueue(() => transact(job)), fault };
}

/** For work that nobody awaits: `Database.fault` has already told the person. */
export function ignoreStorageError(error: unknown): void {
  if (!(error instanceof StorageError)) throw error;
}

// SQLite's C interface ends a string at NUL, which would drop every word after a pasted one.
function withoutNul(value: SqlValue): SqlValue {
  return typeof value === 'string' ? value.replaceAll('\0', '\uFFFD') : value;
}

function faultOf(error: unknown): StorageFault {
  const message = String(error);
  if (/disk is full|SQLITE_FULL|quota/i.test(message)) return 'full';
  if (/malformed|not a database|corrupt/i.test(message)) return 'damaged';
  return 'failed';
}
