import { Receipt } from '@journal/core/api/entitlements.ts';
import type { Secrets } from '@journal/core/storage/secrets.ts';
import { createStore, type Store } from '@journal/core/store.ts';
import * as v from 'valibot';

const NAME = 'try-out';

export const PURCHASES = ['succeeds', 'cancelled', 'pending', 'fails', 'forged'] as const;
export const RESTORES = ['receipts', 'nothing', 'fails'] as const;
export const MODEL_OUTCOMES = ['normal', 'advice', 'error', 'empty', 'busy', 'slow', 'care'] as const;

const Values = v.object({
  offline: v.optional(v.boolean(), false),
  signInFails: v.optional(v.boolean(), false),
  daysAhead: v.optional(v.number(), 0),
  purchase: v.optional(v.picklist(PURCHASES), 'succeeds'),
  restore: v.optional(v.picklist(RESTORES), 'receipts'),
  model: v.optional(v.picklist(MODEL_OUTCOMES), 'normal'),
  /** The test store's record of what this device bought. */
  receipt: v.nullish(Receipt, null),
});
export type SwitchValues = v.InferOutput<typeof Values>;

export interface Switches extends Store<SwitchValues> {
  set(changes: Partial<SwitchValues>): Promise<void>;
}

/** Kept outside the journal, so that a moved date survives a relaunch and never enters a backup. */
export async function openSwitches(secrets: Secrets): Promise<Switches> {
  const stored = v.safeParse(v.pipe(v.string(), v.parseJson(), Values), await secrets.get(NAME));
  const values = createStore(stored.success ? stored.output : v.parse(Values, {}));
  return {
    ...values,
    set(changes) {
      values.set({ ...values.get(), ...changes });
      return secrets.set(NAME, JSON.stringify(values.get()));
    },
  };
}
