import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Database } from '../database/schema.ts';

export interface Counter {
  key: string;
  limit: number;
  expiresAt: number;
}

/** A counter that starts again with each UTC hour or day. */
export function windowed(name: string, limit: number, length: number): Counter {
  const window = Math.floor(Date.now() / length);
  return { key: `${name}:${window}`, limit, expiresAt: (window + 1) * length };
}

/**
 * Adds one to every counter or to none, in one durable write, and exactly so across instances.
 * Returns the first counter that is full. Callers list counters in a fixed order, which rules out deadlock.
 */
export function take(db: Database, counters: Counter[]): Promise<Counter | undefined> {
  return db.transaction().execute((transaction) => add(transaction, counters));
}

/**
 * Like `take`, but requests that arrive together share one durable write, and each is answered only after it.
 * Every list must begin with the same counter: holding that row is what keeps two batches from deadlock.
 */
export function takeTogether(db: Database): (counters: Counter[]) => Promise<Counter | undefined> {
  let gathering: { lists: Counter[][]; written: Promise<(Counter | undefined)[]> } | undefined;

  async function write(lists: Counter[][]): Promise<(Counter | undefined)[]> {
    await nextTurn();
    gathering = undefined;
    return db.transaction().execute(async (transaction) => {
      const full = [];
      for (const counters of lists) full.push(await add(transaction, counters));
      return full;
    });
  }

  return async (counters) => {
    if (!gathering) {
      const lists: Counter[][] = [];
      gathering = { lists, written: write(lists) };
    }
    const place = gathering.lists.push(counters) - 1;
    return (await gathering.written)[place];
  };
}

export function giveBack(db: Database, counters: Counter[]): Promise<void> {
  return db.transaction().execute((transaction) => subtract(transaction, counters));
}

async function add(transaction: Database, counters: Counter[]): Promise<Counter | undefined> {
  for (const [index, counter] of counters.entries()) {
    const addOne = sql`
      insert into counters (key, count, expires_at) values (${counter.key}, 1, ${counter.expiresAt})
      on conflict (key) do update set count = counters.count + 1 where counters.count < ${counter.limit}`;
    if (counter.limit > 0 && (await addOne.execute(transaction)).numAffectedRows) continue;
    await subtract(transaction, counters.slice(0, index));
    return counter;
  }
  return undefined;
}

async function subtract(transaction: Database, counters: Counter[]): Promise<void> {
  for (const { key } of counters) {
    await sql`update counters set count = count - 1 where key = ${key}`.execute(transaction);
  }
}

export async function isCounted(db: Database, { key }: Counter): Promise<boolean> {
  return (
    (await db.selectFrom('counters').select('key').where('key', '=', key).executeTakeFirst()) !== undefined
  );
}
