import { createStore, type Store } from '../store.ts';

export type LockWorld = object;

export interface Lock {
  readonly locked: Store<boolean>;
}

export function createLock(_parts: object, _world: LockWorld): Lock {
  return { locked: createStore(false) };
}
