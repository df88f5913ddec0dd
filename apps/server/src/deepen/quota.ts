import type { SubscriptionRow } from '../database/schema.ts';
import { DAY } from '../durations.ts';
import { windowed, type Counter } from '../limits/counters.ts';
import type { Settings } from '../settings/settings.ts';

/** The two counters that one question uses: the whole service's day, and the caller's own. */
export function quotaCounters(
  daily: Settings['daily'],
  callerId: string,
  subscription: SubscriptionRow | undefined,
): [ceiling: Counter, own: Counter] {
  // Premium's count follows the subscription, so moving it to a fresh account starts no fresh day.
  const own = subscription
    ? windowed(`premium:${subscription.id}`, daily.premium, DAY)
    : windowed(`free:${callerId}`, daily.free, DAY);
  // Sandbox purchases cost nothing, so they get no share of the payers' reserve.
  const pays = subscription && !subscription.sandbox;
  return [windowed('ceiling', pays ? daily.ceiling : daily.ceiling - daily.reserve, DAY), own];
}
