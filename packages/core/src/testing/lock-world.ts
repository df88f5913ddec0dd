import type { LockWorld, Proof } from '../lock/lock.ts';

export interface TestLockWorld extends LockWorld {
  /** What the system's question comes to. */
  answer: () => Promise<Proof>;
  timesAsked: number;
  hiddenInSwitcher: boolean;
}

export function testLockWorld(): TestLockWorld {
  function ask(): Promise<Proof> {
    world.timesAsked += 1;
    return world.answer();
  }
  const world: TestLockWorld = {
    method: 'phone',
    answer: async () => 'owner',
    timesAsked: 0,
    hiddenInSwitcher: false,
    available: async () => true,
    enrol: ask,
    verify: ask,
    protect: async (on) => void (world.hiddenInSwitcher = on),
  };
  return world;
}
