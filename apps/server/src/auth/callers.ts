import type { Account } from '@journal/core/api/auth.ts';
import type { Context, MiddlewareHandler } from 'hono';
import type { Database } from '../database/schema.ts';
import { DAY } from '../durations.ts';
import { refuse } from '../http/refusals.ts';
import { randomToken, type Keys } from '../keys.ts';

const SESSION_LIFE = 365 * DAY;

export interface Caller {
  /** What purchases and quotas are tied to: the account's id, or the anonymous token's. */
  id: string;
  account: Account | null;
}

export interface Callers {
  /** Signed, and stored nowhere. */
  mintAnonymous(): string;
  /** `db` may be the transaction that makes the account. */
  startSession(db: Database, accountId: string): Promise<string>;
  endSession(c: Context): Promise<void>;
  identify(c: Context): Promise<Caller | undefined>;
  /** Refuses a request that has no valid token. */
  needed: MiddlewareHandler<{ Variables: { caller: Caller } }>;
}

export function bearerToken(c: Context): string {
  return /^Bearer (\S+)$/i.exec(c.req.header('authorization') ?? '')?.[1] ?? '';
}

export function callers(db: Database, keys: Keys): Callers {
  async function identify(c: Context): Promise<Caller | undefined> {
    const token = bearerToken(c);
    if (token.startsWith('session.')) return findSession(keys.hash('session', token));
    const [, id, signature] = /^anonymous\.([\w-]+)\.([\w-]+)$/.exec(token) ?? [];
    return id && signature && keys.matches('anonymous-token', id, signature)
      ? { id, account: null }
      : undefined;
  }

  async function findSession(hash: string): Promise<Caller | undefined> {
    const now = Date.now();
    const session = await db
      .selectFrom('sessions')
      .innerJoin('accounts', 'accounts.id', 'sessions.account_id')
      .select(['id', 'method', 'expires_at'])
      .where('token_hash', '=', hash)
      .executeTakeFirst();
    if (!session || session.expires_at <= now) return undefined;
    if (session.expires_at < now + SESSION_LIFE - DAY) {
      await db
        .updateTable('sessions')
        .set({ expires_at: now + SESSION_LIFE })
        .where('token_hash', '=', hash)
        .execute();
    }
    return { id: session.id, account: { id: session.id, method: session.method } };
  }

  return {
    mintAnonymous() {
      const id = randomToken(16);
      return `anonymous.${id}.${keys.hash('anonymous-token', id)}`;
    },
    async startSession(transaction, accountId) {
      const token = `session.${randomToken()}`;
      await transaction
        .insertInto('sessions')
        .values({
          token_hash: keys.hash('session', token),
          account_id: accountId,
          expires_at: Date.now() + SESSION_LIFE,
        })
        .execute();
      return token;
    },
    async endSession(c) {
      await db
        .deleteFrom('sessions')
        .where('token_hash', '=', keys.hash('session', bearerToken(c)))
        .execute();
    },
    identify,
    async needed(c, next) {
      const caller = await identify(c);
      if (!caller) return refuse(c, 'unauthorized');
      c.set('caller', caller);
      return next();
    },
  };
}
