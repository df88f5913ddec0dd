import * as v from 'valibot';
import { SignedIn, TokenReply, type Account } from '../api/auth.ts';
import type { Api, ApiResult } from '../api/client.ts';
import type { Secrets } from '../storage/secrets.ts';
import { createSignal, createStore, type Signal, type Store } from '../store.ts';
import { keptSecret } from './kept-secret.ts';

const StoredSession = v.pipe(v.string(), v.parseJson(), SignedIn);

/** Who this device is to the server: an account, an anonymous token, or nobody yet. */
export interface Identity {
  readonly account: Store<Account | null>;
  /** Signing out, deleting the account, or the server no longer knowing the session. */
  readonly sessionEnded: Signal<void>;
  hasToken(): Promise<boolean>;
  /** For a sign-in to adopt what was bought while signed out. Never mints one. */
  anonymousToken(): Promise<string | undefined>;
  /** Calls as the account, or else anonymously. */
  call: Api;
  /** Calls as the account alone, and gives a 401 when there is none. */
  callAsAccount: Api;
  begin(session: SignedIn): Promise<void>;
  /** Works offline too: the token is forgotten here whether or not the server hears of it. */
  signOut(): Promise<void>;
  erase(): Promise<void>;
}

export const isUnauthorized = (result: ApiResult<unknown>): boolean =>
  result.kind === 'refused' && result.status === 401;

export function createIdentity(api: Api, secrets: Secrets): Identity {
  const stored = keptSecret(secrets, 'account-session');
  const anonymous = keptSecret(secrets, 'anonymous-token');
  const account = createStore<Account | null>(null);
  const sessionEnded = createSignal();
  let minting: Promise<ApiResult<TokenReply>> | undefined;

  async function session(): Promise<SignedIn | null> {
    const read = v.safeParse(StoredSession, await stored.get());
    return read.success ? read.output : null;
  }

  async function endSession(): Promise<void> {
    await stored.set(null);
    account.set(null);
    sessionEnded.emit();
  }

  async function mint(): Promise<ApiResult<TokenReply>> {
    const minted = await api({ method: 'POST', path: '/auth/anonymous', reply: TokenReply });
    if (minted.kind === 'ok') await anonymous.set(minted.value.token);
    minting = undefined;
    return minted;
  }

  const callAsAccount: Api = async (call) => {
    const token = (await session())?.token;
    if (!token) return { kind: 'refused', status: 401, error: 'unauthorized' };
    const result = await api({ ...call, token });
    if (isUnauthorized(result) && (await session())?.token === token) await endSession();
    return result;
  };

  const callAnonymously: Api = async (call) => {
    const token = await anonymous.get();
    const result = token ? await api({ ...call, token }) : null;
    if (result && !isUnauthorized(result)) return result;
    // Shared, since a second token would orphan whatever was bought with the first.
    const minted = await (minting ??= mint());
    return minted.kind === 'ok' ? api({ ...call, token: minted.value.token }) : minted;
  };

  async function signOut(): Promise<void> {
    const token = (await session())?.token;
    if (!token) return;
    await endSession();
    void api({ method: 'POST', path: '/auth/signout', reply: v.unknown(), token });
  }

  void session().then((found) => found && account.set(found.account));

  return {
    account,
    sessionEnded,
    callAsAccount,
    signOut,
    hasToken: async () => Boolean((await session()) ?? (await anonymous.get())),
    anonymousToken: async () => (await anonymous.get()) ?? undefined,
    async call(call) {
      const result = await callAsAccount(call);
      return isUnauthorized(result) ? callAnonymously(call) : result;
    },
    async begin(signedIn) {
      await stored.set(JSON.stringify(signedIn));
      account.set(signedIn.account);
    },
    async erase() {
      const token = await anonymous.get();
      await anonymous.set(null);
      // Nobody could reach an anonymous token's records again, so the server is told to drop them.
      if (token) void api({ method: 'DELETE', path: '/auth/account', reply: v.unknown(), token });
      await signOut();
    },
  };
}
