import type { Account as User } from '../api/auth.ts';
import type { Api } from '../api/client.ts';
import type { Entitlement } from '../api/entitlements.ts';
import type { Settings } from '../settings/settings.ts';
import type { Secrets } from '../storage/secrets.ts';
import type { Store } from '../store.ts';
import type { Clock } from '../time/clock.ts';
import { createEntitlementCache } from './entitlement.ts';
import { createIdentity } from './identity.ts';
import type { Plan } from './plan.ts';
import type { AccountWorld } from './ports.ts';
import { createPurchases, type Purchases } from './purchases.ts';
import { createSignIn, VERIFIER, type SignIn } from './sign-in.ts';

/** An account only ties Premium to a person. Nothing here touches the journal. */
export interface Account {
  readonly plan: Store<Plan>;
  readonly user: Store<User | null>;
  readonly subscription: Store<Entitlement | null>;
  readonly signIn: SignIn;
  readonly purchases: Purchases;
  /** Adds the account's token, or an anonymous one. */
  authorizedApi: Api;
  signOut(): Promise<void>;
  erase(): Promise<void>;
}

interface AccountParts {
  api: Api;
  clock: Clock;
  settings: Settings;
  secrets: Secrets;
  foreground: Store<boolean>;
  newId(): string;
}

export function createAccount(parts: AccountParts, world: AccountWorld): Account {
  const { api, secrets, foreground } = parts;
  const cache = createEntitlementCache(parts);
  const giveUpPremium = (): Promise<void> => cache.record([], null);
  const identity = createIdentity(api, secrets, giveUpPremium);
  const purchases = createPurchases(api, identity, cache, world.billing);
  const signIn = createSignIn({ ...parts, identity, recheck: purchases.recheck }, world);

  void purchases.recheck();
  foreground.subscribe(() => {
    if (foreground.get() && (!cache.isFresh() || purchases.hasUnconfirmed())) void purchases.recheck();
  });
  world.onSignInLink(async (secret) => (await signIn.redeem(secret)) === 'signed-in');

  return {
    plan: cache.plan,
    subscription: cache.subscription,
    user: identity.user,
    authorizedApi: identity.authorizedApi,
    signOut: identity.signOut,
    signIn,
    purchases,
    async erase() {
      await Promise.all([identity.forget(), secrets.remove(VERIFIER), giveUpPremium()]);
    },
  };
}
