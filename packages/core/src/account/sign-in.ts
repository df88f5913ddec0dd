import * as v from 'valibot';
import { AccountDeleted, Email, NonceReply, SignedIn } from '../api/auth.ts';
import type { Api, ApiResult } from '../api/client.ts';
import type { Secrets } from '../storage/secrets.ts';
import type { Identity } from './identity.ts';
import type { AccountWorld } from './ports.ts';

export const VERIFIER = 'sign-in-verifier';

export type SignInProblem =
  'unreachable' | 'bad-email' | 'wrong-code' | 'expired' | 'rate-limited' | 'apple-rejected';

export interface SignIn {
  readonly offersApple: boolean;
  sendEmail(address: string): Promise<'sent' | SignInProblem>;
  /** Takes the typed code, or the secret from the link. */
  redeem(secret: string): Promise<'signed-in' | SignInProblem>;
  withApple(): Promise<'signed-in' | 'cancelled' | SignInProblem>;
  deleteAccount(): Promise<AccountDeleted | 'unreachable' | 'signed-out'>;
}

interface SignInParts {
  api: Api;
  secrets: Secrets;
  identity: Identity;
  newId(): string;
  recheck(): Promise<void>;
}

export function createSignIn(parts: SignInParts, world: AccountWorld): SignIn {
  const { api, secrets, identity, newId } = parts;

  async function complete(path: string, body: unknown): Promise<'signed-in' | SignInProblem> {
    // The anonymous token goes along, so that the account adopts what was bought with it.
    const result = await api({
      method: 'POST',
      path,
      body,
      token: await identity.anonymousToken(),
      reply: SignedIn,
    });
    if (result.kind !== 'ok') return problemOf(result);
    await identity.signIn(result.value);
    await secrets.remove(VERIFIER);
    await parts.recheck();
    return 'signed-in';
  }

  return {
    offersApple: world.appleSignIn !== null,

    async sendEmail(address) {
      const email = v.safeParse(Email, address);
      if (!email.success) return 'bad-email';
      // Only this phone knows the verifier, so the mail is useless to a scanner or anyone else who opens it.
      const verifier = (await secrets.get(VERIFIER)) ?? newId() + newId();
      await secrets.set(VERIFIER, verifier);
      const body = { email: email.output, challenge: await world.sha256(verifier) };
      const result = await api({ method: 'POST', path: '/auth/magic-link', body, reply: v.unknown() });
      return result.kind === 'ok' ? 'sent' : problemOf(result);
    },

    async redeem(secret) {
      const verifier = await secrets.get(VERIFIER);
      return verifier === null
        ? 'expired'
        : complete('/auth/magic-link/redeem', { verifier, secret: secret.trim() });
    },

    async withApple() {
      const issued = await api({ method: 'POST', path: '/auth/apple/nonce', reply: NonceReply });
      if (issued.kind !== 'ok') return problemOf(issued);
      const credential = (await world.appleSignIn?.(issued.value.nonce)) ?? 'failed';
      if (credential === 'cancelled') return credential;
      return credential === 'failed' ? 'apple-rejected' : complete('/auth/apple', credential);
    },

    async deleteAccount() {
      // Not `authorizedApi`, which after a 401 would try again as somebody else.
      const token = await identity.token();
      const result = await api({ method: 'DELETE', path: '/auth/account', token, reply: AccountDeleted });
      const expired = result.kind === 'refused' && result.status === 401;
      if (result.kind !== 'ok' && !expired) return 'unreachable';
      await identity.signOut();
      return result.kind === 'ok' ? result.value : 'signed-out';
    },
  };
}

function problemOf(result: ApiResult<unknown>): SignInProblem {
  const known = ['wrong-code', 'expired', 'rate-limited', 'apple-rejected'] as const;
  return known.find((problem) => result.kind === 'refused' && result.error === problem) ?? 'unreachable';
}
