import type { Entitlement } from '../api/entitlements.ts';
import type { Settings, SettingsValues } from '../settings/settings.ts';
import { ignoreStorageError } from '../storage/database.ts';
import { createStore, type Store } from '../store.ts';
import { timestamp, type Clock } from '../time/clock.ts';
import { planFor, type Plan } from './plan.ts';

const TRUSTED_MS = 7 * 86_400_000;
const FRESH_MS = 3_600_000;

/** What the server last said about Premium, and the plan that follows from it. */
export interface EntitlementCache {
  readonly plan: Store<Plan>;
  /** Known only once the server has answered since launch. */
  readonly subscription: Store<Entitlement | null>;
  /** Goes up with each change, so that an answer overtaken by a purchase or a sign-out can be dropped. */
  version(): number;
  isFresh(): boolean;
  record(entitlements: Entitlement[], userId: string | null): Promise<void>;
}

interface CacheParts {
  clock: Clock;
  settings: Settings;
  foreground: Store<boolean>;
}

export function createEntitlementCache({ clock, settings, foreground }: CacheParts): EntitlementCache {
  // A check dated in the future is stale: otherwise setting the clock back would keep Premium for ever.
  function checkedWithin(ms: number): SettingsValues['entitlement'] {
    const { entitlement } = settings.get();
    const age = clock.now() - Date.parse(entitlement?.checkedAt ?? '');
    return age >= 0 && age <= ms ? entitlement : null;
  }

  const currentPlan = (): Plan => planFor(checkedWithin(TRUSTED_MS)?.premium ?? false);
  const plan = createStore(currentPlan());
  const subscription = createStore<Entitlement | null>(null);
  let version = 0;
  for (const source of [settings, foreground]) source.subscribe(() => plan.set(currentPlan()));

  return {
    plan,
    subscription,
    version: () => version,
    isFresh: () => checkedWithin(FRESH_MS) !== null,
    async record([active], userId) {
      version += 1;
      subscription.set(active ?? null);
      const entitlement = { premium: active !== undefined, checkedAt: timestamp(clock), userId };
      await settings.update({ entitlement }).catch(ignoreStorageError);
    },
  };
}
