import * as v from 'valibot';
import { SignedIn, TokenReply, type Account as User } from '../api/auth.ts';
import type { Api, ApiResult } from '../api/client.ts';
import { createQueue } from '../queue.ts';
import type { Secrets } from '../storage/secrets.ts';
import { createStore, type Store } from '../store.ts';

const ANONYMOUS = 'anonymous-token';
const SESSION = 'session';

/** Who this phone is to the server: an account, or failing that an anonymous token made when first needed. */
export interface Identity {
  readonly user: Store<User | null>;
  authorizedApi: Api;
  /** The token in use, without making one. */
  token(): Promise<string | undefined>;
  anonymousToken(): Promise<string | undefined>;
  signIn(session: SignedIn): Promise<void>;
  /** Takes effect here at once, whether or not the server can be told. */
  signOut(): Promise<void>;
  forget(): Promise<void>;
}

export function createIdentity(api: Api, secrets: Secrets, onSignedOut: () => Promise<void>): Identity {
  const user = createStore<User | null>(null);
  const oneAtATime = createQueue();
  let session: SignedIn | undefined;

  // A keystore that cannot be read leaves the person signed out. It must not stop the practice.
  const read = async (name: string): Promise<string | undefined> =>
    (await secrets.get(name).catch(() => null)) ?? undefined;

  const loaded = read(SESSION).then((stored) => {
    const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), SignedIn), stored);
    if (!parsed.success) return;
    session = parsed.output;
    user.set(session.account);
  });

  async function token(): Promise<string | undefined> {
    await loaded;
    return session?.token ?? read(ANONYMOUS);
  }

  const ensureToken = (): Promise<ApiResult<TokenReply>> =>
    oneAtATime(async () => {
      const held = await token();
      if (held) return { kind: 'ok', value: { token: held } };
      const minted = await api({ method: 'POST', path: '/auth/anonymous', reply: TokenReply });
      if (minted.kind === 'ok') await secrets.set(ANONYMOUS, minted.value.token).catch(() => undefined);
      return minted;
    });

  async function signOut(): Promise<void> {
    await loaded;
    if (!session) return;
    void api({ method: 'POST', path: '/auth/signout', token: session.token, reply: v.unknown() });
    await secrets.remove(SESSION);
    session = undefined;
    user.set(null);
    await onSignedOut();
  }

  async function discard(refused: string): Promise<void> {
    if (session?.token === refused) await signOut();
    else if ((await read(ANONYMOUS)) === refused) await secrets.remove(ANONYMOUS);
  }

  return {
    user,
    token,
    anonymousToken: () => read(ANONYMOUS),
    signOut,
    async authorizedApi(call) {
      for (let retried = false; ; retried = true) {
        const held = await ensureToken();
        if (held.kind !== 'ok') return held;
        const result = await api({ ...call, token: held.value.token });
        if (retried || result.kind !== 'refused' || result.status !== 401) return result;
        await discard(held.value.token);
      }
    },
    async signIn(signedIn) {
      await loaded;
      await secrets.set(SESSION, JSON.stringify(signedIn));
      session = signedIn;
      user.set(signedIn.account);
    },
    async forget() {
      await signOut();
      await secrets.remove(ANONYMOUS);
    },
  };
}
