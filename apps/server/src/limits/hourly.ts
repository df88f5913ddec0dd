import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context, MiddlewareHandler } from 'hono';
import type { Database } from '../database/schema.ts';
import { HOUR } from '../durations.ts';
import { refuse } from '../http/refusals.ts';
import type { Keys } from '../keys.ts';
import type { Settings } from '../settings/settings.ts';
import { take, windowed, type Counter } from './counters.ts';
import { clientNetwork } from './network.ts';

type Limit = keyof Settings['hourly'];

export interface HourlyLimits {
  counter(limit: Limit, subject: string): Counter;
  networkOf(c: Context): string;
  /** Refuses a request once its network has used up the limit. */
  guard(limit: Limit): MiddlewareHandler;
}

export function hourlyLimits(db: Database, keys: Keys, { hourly, proxyHops }: Settings): HourlyLimits {
  function counter(limit: Limit, subject: string): Counter {
    const plain = windowed(`${limit}:${subject}`, hourly[limit], HOUR);
    // The hour is inside the hash, so one hour's rows cannot be matched with the next's.
    return { ...plain, key: keys.hash('limit', plain.key) };
  }
  const networkOf = (c: Context): string =>
    clientNetwork(getConnInfo(c).remote.address ?? '', c.req.header('x-forwarded-for'), proxyHops);

  return {
    counter,
    networkOf,
    guard: (limit) => async (c, next) => {
      const full = await take(db, [counter(limit, networkOf(c))]);
      return full ? refuse(c, 'rate-limited', full.expiresAt) : next();
    },
  };
}
