import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import * as v from 'valibot';
import { Email, NonceReply, SIGN_IN_CODE_LENGTH, SignedIn } from '../api/auth.ts';
import type { Api, ApiResult } from '../api/client.ts';
import { createQueue } from '../queue.ts';
import { ignoreStorageError } from '../storage/database.ts';
import type { Secrets } from '../storage/secrets.ts';
import { createStore, type Store } from '../store.ts';
import type { Identity } from './identity.ts';
import { keptSecret } from './kept-secret.ts';
import type { Premium } from './premium.ts';
import type { AccountWorld } from './world.ts';

/** The app's own scheme, the server's link, and the browser's "Continue in this browser". */
const LINK = /(?:^guidedreflection:\/\/sign-in\/?#|\/auth\/link#|\/#sign-in=)([\w-]{1,128})$/;
const CODE = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);
const REFUSALS = ['wrong-code', 'expired', 'rate-limited', 'apple-rejected'] as const;

export type SignInProblem =
  (typeof REFUSALS)[number] | 'bad-address' | 'incomplete-code' | 'asked-elsewhere' | 'unreachable';

/** Each step gives null when it has gone well, or when the person chose to stop. */
export interface SignIn {
  readonly offersApple: boolean;
  /** Why the last link that opened the app did not sign in. */
  readonly linkProblem: Store<SignInProblem | null>;
  /** A mail was asked for and not used, perhaps before the app was last closed. */
  awaitsCode(): Promise<boolean>;
  sendMail(address: string): Promise<SignInProblem | null>;
  enterCode(code: string): Promise<SignInProblem | null>;
  withApple(): Promise<SignInProblem | null>;
  erase(): Promise<void>;
}

interface SignInParts {
  api: Api;
  secrets: Secrets;
  newId(): string;
  identity: Identity;
  premium: Premium;
}

function problemIn(result: ApiResult<unknown>): SignInProblem | null {
  if (result.kind === 'ok') return null;
  return REFUSALS.find((error) => result.kind === 'refused' && error === result.error) ?? 'unreachable';
}

export function createSignIn(parts: SignInParts, { askApple, watchLinks }: AccountWorld): SignIn {
  const { api, identity, premium } = parts;
  const verifier = keptSecret(parts.secrets, 'sign-in-verifier');
  const linkProblem = createStore<SignInProblem | null>(null);
  const inTurn = createQueue();

  async function erase(): Promise<void> {
    linkProblem.set(null);
    await verifier.set(null);
  }

  async function prove(path: string, body: unknown): Promise<SignInProblem | null> {
    const token = await identity.anonymousToken();
    const reply = await api({ method: 'POST', path, body, token, reply: SignedIn });
    if (reply.kind !== 'ok') return problemIn(reply);
    await erase();
    await identity.begin(reply.value);
    void premium.recheck().catch(ignoreStorageError);
    return null;
  }

  // In turn, because a link can arrive twice, or while its code is being typed.
  const redeem = (secret: string): Promise<SignInProblem | null> =>
    inTurn(async () => {
      const held = await verifier.get();
      if (held) return prove('/auth/magic-link/redeem', { verifier: held, secret });
      return identity.account.get() ? null : 'asked-elsewhere';
    });

  watchLinks(async (url) => {
    const secret = LINK.exec(url)?.[1];
    if (!secret || identity.account.get()) return false;
    linkProblem.set(await redeem(secret));
    return linkProblem.get() === null;
  });

  return {
    offersApple: askApple !== null,
    linkProblem,
    erase,
    awaitsCode: async () => (await verifier.get()) !== null,

    async sendMail(address) {
      linkProblem.set(null);
      const email = v.safeParse(Email, address);
      if (!email.success) return 'bad-address';
      // Kept across mails, so that a new one replaces the last on the server.
      const held = (await verifier.get()) ?? parts.newId() + parts.newId();
      await verifier.set(held);
      const body = { email: email.output, challenge: bytesToHex(sha256(utf8ToBytes(held))) };
      return problemIn(await api({ method: 'POST', path: '/auth/magic-link', body, reply: v.unknown() }));
    },

    async enterCode(typed) {
      linkProblem.set(null);
      const code = typed.replace(/[\s-]/g, '');
      // Checked here, so that a slip does not use up one of the few tries.
      return CODE.test(code) ? redeem(code) : 'incomplete-code';
    },

    async withApple() {
      const issued = await api({ method: 'POST', path: '/auth/apple/nonce', reply: NonceReply });
      if (issued.kind !== 'ok') return problemIn(issued);
      const proof = (await askApple?.(issued.value.nonce)) ?? 'failed';
      if (proof === 'cancelled') return null;
      return proof === 'failed' ? 'apple-rejected' : prove('/auth/apple', proof);
    },
  };
}
