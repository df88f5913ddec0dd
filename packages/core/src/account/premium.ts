import { EntitlementsReply, type Entitlement } from '../api/entitlements.ts';
import type { Settings } from '../settings/settings.ts';
import { createStore, type Store } from '../store.ts';
import { timestamp, type Clock } from '../time/clock.ts';
import type { Identity } from './identity.ts';
import { planFor, type Plan } from './plan.ts';

/** How long the server's last word holds while it cannot be reached. */
const TRUSTED_MS = 7 * 86_400_000;

/** `unconfirmed` was Premium when last checked, too long ago to be trusted. */
export type Standing = 'free' | 'premium' | 'unconfirmed';

export interface Premium {
  readonly plan: Store<Plan>;
  readonly standing: Store<Standing>;
  /** Known only once the server has answered since launch. */
  readonly subscription: Store<Entitlement | null>;
  record(reply: EntitlementsReply): Promise<void>;
  /** Asks the server, unless this device has never had a token. */
  recheck(): Promise<void>;
  forget(): Promise<void>;
}

export function createPremium(settings: Settings, clock: Clock, identity: Identity): Premium {
  const plan = createStore(planFor(false));
  const standing = createStore<Standing>('free');
  const subscription = createStore<Entitlement | null>(null);
  let cancelLapse: (() => void) | undefined;
  let revision = 0;

  function reconsider(): void {
    const cached = settings.get().entitlement;
    const age = cached ? clock.now() - Date.parse(cached.checkedAt) : NaN;
    const premium = cached?.premium === true && age >= 0 && age <= TRUSTED_MS;
    cancelLapse?.();
    if (premium) cancelLapse = clock.after(TRUSTED_MS - age + 1, reconsider);
    plan.set(planFor(premium));
    standing.set(premium ? 'premium' : cached?.premium ? 'unconfirmed' : 'free');
  }

  async function record({ entitlements }: EntitlementsReply): Promise<void> {
    const best = entitlements[0] ?? null;
    revision++;
    subscription.set(best);
    const userId = identity.account.get()?.id ?? null;
    await settings.update({ entitlement: { premium: best !== null, checkedAt: timestamp(clock), userId } });
  }

  settings.subscribe(reconsider);
  reconsider();

  return {
    plan,
    standing,
    subscription,
    record,
    async recheck() {
      reconsider();
      if (!(await identity.hasToken())) return;
      const mine = ++revision;
      const reply = await identity.call({ method: 'GET', path: '/entitlements', reply: EntitlementsReply });
      // A slow answer must not undo a purchase or a sign-out that came after it was asked for.
      if (reply.kind === 'ok' && mine === revision) await record(reply.value);
    },
    async forget() {
      revision++;
      subscription.set(null);
      await settings.update({ entitlement: null });
    },
  };
}
