import { hash, randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_MINUTES } from '@journal/core/api/auth.ts';
import type { Database } from '../database/schema.ts';
import { MINUTE } from '../durations.ts';
import { describeFailure, type Say } from '../failure.ts';
import { randomToken, type Keys } from '../keys.ts';
import { giveBack, take } from '../limits/counters.ts';
import type { HourlyLimits } from '../limits/hourly.ts';
import type { Mailer } from './mailer.ts';
import type { Mail } from './mails.ts';

const TRIES = 5;

type Purpose = 'sign-in' | 'deletion';

interface Request {
  purpose: Purpose;
  email: string;
  challenge: string;
  network: string;
  write(code: string, linkSecret: string): Mail;
}

/**
 * Proves that someone reads an address. A mail's code or link works only together with the verifier behind the
 * challenge, which the asker alone holds, so a mail scanner or a forwarded link can do nothing.
 */
export interface MailCodes {
  send(request: Request): Promise<'sent' | 'rate-limited' | 'unavailable'>;
  redeem(
    purpose: Purpose,
    verifier: string,
    secret: string,
  ): Promise<{ emailHash: string } | 'wrong-code' | 'expired'>;
}

export function challengeOf(verifier: string): string {
  return hash('sha256', verifier);
}

export function mailCodes(
  db: Database,
  keys: Keys,
  limits: HourlyLimits,
  mailer: Mailer,
  say: Say,
): MailCodes {
  return {
    async send({ purpose, email, challenge, network, write }) {
      const perEmail = limits.counter('mailsPerEmail', email);
      if (await take(db, [perEmail, limits.counter('mails', network)])) return 'rate-limited';

      const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
      const linkSecret = randomToken();
      const row = {
        challenge_hash: keys.hash('challenge', `${purpose}:${challenge}`),
        email_hash: keys.hash('email', email),
        code_hash: keys.hash('mail-secret', code),
        link_hash: keys.hash('mail-secret', linkSecret),
        tries: 0,
        expires_at: Date.now() + SIGN_IN_MINUTES * MINUTE,
      };
      try {
        await mailer(email, write(code, linkSecret));
      } catch (error) {
        say(`A mail could not be sent (${describeFailure(error)}).`);
        await giveBack(db, [perEmail]);
        return 'unavailable';
      }
      // Saved only now, so that failed sends cannot be used to get fresh guesses past the limit.
      await db
        .insertInto('mail_codes')
        .values(row)
        .onConflict((conflict) => conflict.column('challenge_hash').doUpdateSet(row))
        .execute();
      return 'sent';
    },

    async redeem(purpose, verifier, typed) {
      const id = keys.hash('challenge', `${purpose}:${challengeOf(verifier)}`);
      // The try is counted before the comparison, so guesses made at the same moment get no extra chances.
      const row = await db
        .updateTable('mail_codes')
        .set((column) => ({ tries: column('tries', '+', 1) }))
        .where('challenge_hash', '=', id)
        .where('tries', '<', TRIES)
        .where('expires_at', '>', Date.now())
        .returningAll()
        .executeTakeFirst();
      if (!row) return 'expired';

      const secret = typed.replace(/\s/g, '');
      if (![row.code_hash, row.link_hash].some((kept) => keys.matches('mail-secret', secret, kept))) {
        return row.tries < TRIES ? 'wrong-code' : 'expired';
      }
      const { numDeletedRows } = await db
        .deleteFrom('mail_codes')
        .where('challenge_hash', '=', id)
        .executeTakeFirstOrThrow();
      return numDeletedRows > 0 ? { emailHash: row.email_hash } : 'expired';
    },
  };
}
