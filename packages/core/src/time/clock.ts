import type { Day } from './days.ts';

export interface Clock {
  /** Wall-clock milliseconds. It can jump either way. */
  now(): number;
  today(): Day;
  /** Returns a function that cancels. On a locked phone the callback comes late. */
  after(ms: number, callback: () => void): () => void;
}

export function timestamp(clock: Clock): string {
  return new Date(clock.now()).toISOString();
}
