import type { Core } from '@journal/core/core.ts';
import type { Store } from '@journal/core/store.ts';
import { createContext, use, useSyncExternalStore } from 'react';

export const CoreContext = createContext<Core | null>(null);

export function useCore(): Core {
  const core = use(CoreContext);
  if (!core) throw new Error('The journal is not open.');
  return core;
}

/** Renders again only when the selected value changes, so `select` must not build a new object. */
export function useStore<Value>(store: Store<Value>): Value;
export function useStore<Value, Selected>(store: Store<Value>, select: (value: Value) => Selected): Selected;
export function useStore<Value>(store: Store<Value>, select = (value: Value): unknown => value): unknown {
  return useSyncExternalStore(store.subscribe, () => select(store.get()));
}
