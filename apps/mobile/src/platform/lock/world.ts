import type { LockWorld } from '@journal/core/lock/lock.ts';

export function lockWorld(): LockWorld {
  return {} as LockWorld;
}
