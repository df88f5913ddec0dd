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

class Full extends Error {
  readonly counter: Counter;
  constructor(counter: Counter) {
    super();
    this.counter = counter;
  }
}

/**
 * Adds one to every counter or to none, in one durable write, and exactly so across instances.
 * Returns the first counter that is full. Callers list counters in a fixed order, which rules out deadlock.
 */
export async function take(db: Database, counters: Counter[]): Promise<Counter | undefined> {
  try {
    await db.transaction().execute(async (transaction) => {
      for (const counter of counters) {
        if (counter.limit === 0) throw new Full(counter);
        const { numAffectedRows } = await sql`
          insert into counters (key, count, expires_at) values (${counter.key}, 1, ${counter.expiresAt})
          on conflict (key) do update set count = counters.count + 1 where counters.count < ${counter.limit}
        `.execute(transaction);
        if (!numAffectedRows) throw new Full(counter);
      }
    });
    return undefined;
  } catch (error) {
    if (error instanceof Full) return error.counter;
    throw error;
  }
}

export async function giveBack(db: Database, counters: Counter[]): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    for (const { key } of counters) {
      await sql`update counters set count = count - 1 where key = ${key}`.execute(transaction);
    }
  });
}

export async function isCounted(db: Database, { key }: Counter): Promise<boolean> {
  return (
    (await db.selectFrom('counters').select('key').where('key', '=', key).executeTakeFirst()) !== undefined
  );
}
