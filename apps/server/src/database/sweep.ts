import { setImmediate as nextTurn } from 'node:timers/promises';
import { DAY } from '../durations.ts';
import type { Database } from './schema.ts';

/** Longer than any pause or billing retry after which a store can bring a subscription back. */
export const ENDED_SUBSCRIPTION_DAYS = 180;
const BATCH = 1_000;

const EXPIRING = [
  { table: 'counters', key: 'key', kept: 0 },
  { table: 'sessions', key: 'token_hash', kept: 0 },
  { table: 'mail_codes', key: 'challenge_hash', kept: 0 },
  { table: 'apple_nonces', key: 'nonce_hash', kept: 0 },
  { table: 'reports', key: 'id', kept: 0 },
  { table: 'subscriptions', key: 'id', kept: ENDED_SUBSCRIPTION_DAYS * DAY },
] as const;

/** Deletes what has expired, in batches so that requests are served in between. */
export async function sweep(db: Database): Promise<void> {
  for (const { table, key, kept } of EXPIRING) {
    const before = Date.now() - kept;
    const batch = db.selectFrom(table).select(key).where('expires_at', '<=', before).limit(BATCH);
    const deletion = db.deleteFrom(table).where(key, 'in', batch).where('expires_at', '<=', before);
    while ((await deletion.executeTakeFirstOrThrow()).numDeletedRows > 0) await nextTurn();
  }
}
