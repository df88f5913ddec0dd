import type { LockWorld } from '../lock/lock.ts';

export function testLockWorld(_shared: object): LockWorld {
  return {};
}
