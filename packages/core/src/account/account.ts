import { AccountDeleted, type Account as SignedInAccount } from '../api/auth.ts';
import type { Api } from '../api/client.ts';
import type { Settings } from '../settings/settings.ts';
import { ignoreStorageError } from '../storage/database.ts';
import type { Secrets } from '../storage/secrets.ts';
import type { Store } from '../store.ts';
import type { Clock } from '../time/clock.ts';
import { createIdentity, isUnauthorized } from './identity.ts';
import { createPremium, type Premium } from './premium.ts';
import { createPurchases, type Purchases } from './purchases.ts';
import { createSignIn, type SignIn } from './sign-in.ts';
import type { AccountWorld, Shop } from './world.ts';

export type { AccountWorld };

export type Deletion = 'deleted' | 'revoke-with-apple' | 'signed-out' | 'unreachable';

export interface Account
  extends Pick<Premium, 'plan' | 'standing' | 'subscription'>, Omit<Purchases, 'settle'> {
  readonly signedIn: Store<SignedInAccount | null>;
  readonly shop: Pick<Shop, 'name' | 'manage'> | null;
  readonly signIn: SignIn;
  /** Adds the account's token, or an anonymous one. */
  authorizedApi: Api;
  /** Settles unfinished purchases and asks the server about Premium, as every launch does. */
  recheck(): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<Deletion>;
  erase(): Promise<void>;
}

interface AccountParts {
  api: Api;
  clock: Clock;
  foreground: Store<boolean>;
  newId(): string;
  secrets: Secrets;
  settings: Settings;
}

export async function openAccount(parts: AccountParts, world: AccountWorld): Promise<Account> {
  const { api, clock, foreground, secrets, settings } = parts;
  const identity = createIdentity(api, secrets);
  const premium = createPremium(settings, clock, identity);
  const { settle, ...purchases } = createPurchases({ api, identity, premium }, world.shop);
  const signIn = createSignIn({ ...parts, identity, premium }, world);

  // Side by side, so that a store that is slow to connect does not hold up the server's answer.
  const recheck = async (): Promise<void> => void (await Promise.all([premium.recheck(), settle()]));
  const quietly = (work: Promise<void>): void => void work.catch(ignoreStorageError);

  identity.sessionEnded.subscribe(() => quietly(premium.forget().then(premium.recheck)));
  foreground.subscribe(() => foreground.get() && quietly(recheck()));
  quietly(recheck());

  return {
    ...purchases,
    plan: premium.plan,
    standing: premium.standing,
    subscription: premium.subscription,
    signedIn: identity.account,
    shop: world.shop,
    signIn,
    authorizedApi: identity.call,
    recheck,
    signOut: identity.signOut,

    async deleteAccount() {
      const call = { method: 'DELETE', path: '/auth/account', reply: AccountDeleted } as const;
      const reply = await identity.callAsAccount(call);
      if (reply.kind !== 'ok') return isUnauthorized(reply) ? 'signed-out' : 'unreachable';
      await identity.signOut();
      return reply.value.revokeWithApple ? 'revoke-with-apple' : 'deleted';
    },

    async erase() {
      await Promise.all([identity.erase(), signIn.erase()]);
      await premium.forget();
    },
  };
}
