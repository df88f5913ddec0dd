import { Receipt } from '@journal/core/api/entitlements.ts';
import { createStore, type Store } from '@journal/core/store.ts';
import * as v from 'valibot';

const NAME = 'try-out-switches';

// Each switch's positions and their labels. The first is the ordinary one.
export const PURCHASE_RESULTS = {
  succeeds: 'Succeeds',
  cancelled: 'Cancelled',
  pending: 'Pending',
  failed: 'Fails',
  forged: 'Forged receipt',
};
export const RESTORE_RESULTS = {
  found: 'Has receipts',
  nothing: 'Has none',
  unreachable: 'Unreachable',
};
export const MODEL_RESULTS = {
  answers: 'Answers',
  error: 'Error',
  empty: 'Empty',
  busy: 'Busy',
  slow: 'Too slow',
  care: 'Care',
  'reply:You should relax more.': 'Gives advice',
};

function position<Name extends string>(labels: Record<Name, string>): v.GenericSchema<unknown, Name> {
  const names = Object.keys(labels) as [Name, ...Name[]];
  return v.fallback(v.picklist(names), names[0]);
}

const Values = v.object({
  purchase: position(PURCHASE_RESULTS),
  restore: position(RESTORE_RESULTS),
  model: position(MODEL_RESULTS),
  signInFails: v.fallback(v.boolean(), false),
  offline: v.fallback(v.boolean(), false),
  daysMoved: v.fallback(v.number(), 0),
  /** What the test store remembers of this device. */
  held: v.fallback(v.nullable(v.object({ receipt: Receipt, finished: v.boolean() })), null),
  awaitingApproval: v.fallback(v.nullable(v.string()), null),
});

export type SwitchValues = v.InferOutput<typeof Values>;

export interface Switches extends Store<SwitchValues> {
  update(changes: Partial<SwitchValues>): void;
}

export function openSwitches(notebook: Pick<Storage, 'getItem' | 'setItem'>): Switches {
  const values = createStore(v.parse(Values, JSON.parse(notebook.getItem(NAME) ?? '{}')));
  return {
    get: values.get,
    subscribe: values.subscribe,
    update(changes) {
      values.set({ ...values.get(), ...changes });
      notebook.setItem(NAME, JSON.stringify(values.get()));
    },
  };
}
