import type { AppleSignInRequest } from '@journal/core/api/auth.ts';
import type { Database } from '../database/schema.ts';
import { MINUTE } from '../durations.ts';
import { describeFailure, type Say } from '../failure.ts';
import { randomToken, type Keys } from '../keys.ts';
import type { Identity } from './accounts.ts';
import type { AppleId } from './apple-id.ts';

const NONCE_LIFE = 10 * MINUTE;

export interface AppleSignIn {
  issueNonce(): Promise<string>;
  identify(request: AppleSignInRequest): Promise<Identity | 'apple-rejected' | 'unavailable'>;
  /** False when Apple did not confirm it. */
  revoke(token: string): Promise<boolean>;
}

export function appleSignIn(db: Database, keys: Keys, apple: AppleId, say: Say): AppleSignIn {
  async function attempt<Result>(step: string, call: Promise<Result>): Promise<Result | null> {
    try {
      return await call;
    } catch (error) {
      say(`Sign in with Apple could not ${step} (${describeFailure(error)}).`);
      return null;
    }
  }

  return {
    async issueNonce() {
      const nonce = randomToken();
      await db
        .insertInto('apple_nonces')
        .values({ nonce_hash: keys.hash('nonce', nonce), expires_at: Date.now() + NONCE_LIFE })
        .execute();
      return nonce;
    },

    async identify({ identityToken, authorizationCode }) {
      const claims = await attempt("fetch Apple's keys", apple.verify(identityToken));
      if (claims === null) return 'unavailable';
      if (!claims) return 'apple-rejected';
      const { numDeletedRows } = await db
        .deleteFrom('apple_nonces')
        .where('nonce_hash', '=', keys.hash('nonce', claims.nonce))
        .where('expires_at', '>', Date.now())
        .executeTakeFirstOrThrow();
      if (!numDeletedRows) return 'apple-rejected';

      // The token serves only for revocation, so the person is signed in without it if need be.
      const appleToken =
        authorizationCode && (await attempt('exchange a code', apple.exchange(authorizationCode)));
      return {
        method: 'apple',
        hash: keys.hash('apple-user', claims.user),
        appleToken: appleToken ?? undefined,
      };
    },

    revoke: async (token) => (await attempt('revoke a token', apple.revoke(token))) !== null,
  };
}
