export type LockWorld = object;

export interface Lock {
  erase(): Promise<void>;
}

export function createLock(_parts: object, _world: LockWorld): Lock {
  return { erase: async () => undefined };
}
