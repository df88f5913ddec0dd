import { ignoreStorageError } from '../storage/database.ts';
import { createSignal, createStore, type Signal, type Store } from '../store.ts';
import type { Clock } from '../time/clock.ts';
import { elapsedSeconds, spentMs, type Sitting, type SittingEnd } from './sitting.ts';

const SAVE_EVERY_MS = 3000;

export interface Timer {
  /** Changes on start, pause, resume and end, and when the clock is set back; not as time passes. */
  readonly sitting: Store<Sitting | null>;
  readonly ended: Signal<SittingEnd>;
  pause(): void;
  resume(): void;
  endEarly(): Promise<void>;
}

type SaveProgress = (seconds: number, finished: boolean) => Promise<unknown>;

export interface TimerControl extends Timer {
  begin(sitting: Omit<Sitting, 'runningSince'>, save?: SaveProgress): void;
}

export function createTimer(clock: Clock, foreground: Store<boolean>): TimerControl {
  const sitting = createStore<Sitting | null>(null);
  const ended = createSignal<SittingEnd>();
  let save: SaveProgress | undefined;
  let cancelCheck = (): void => undefined;
  let furthestMs = 0;
  let ending = false;

  /** The sitting as of now. A clock set back neither takes time away nor stalls the countdown. */
  function current(): Sitting | null {
    const value = sitting.get();
    if (!value || value.runningSince === null) return value;
    const now = clock.now();
    if (now < value.runningSince || spentMs(value, now) < furthestMs) {
      sitting.set({ ...value, bankedMs: furthestMs, runningSince: now });
    } else {
      furthestMs = spentMs(value, now);
    }
    return sitting.get();
  }

  function check(): void {
    cancelCheck();
    const value = current();
    if (!value || ending) return;
    const leftMs = value.plannedMs - spentMs(value, clock.now());
    if (leftMs <= 0) {
      end().catch(ignoreStorageError);
      return;
    }
    save?.(elapsedSeconds(value, clock.now()), false).catch(ignoreStorageError);
    if (value.runningSince !== null) cancelCheck = clock.after(Math.min(leftMs, SAVE_EVERY_MS), check);
  }

  async function end(): Promise<void> {
    const value = current();
    if (!value || ending) return;
    ending = true;
    cancelCheck();
    const overMs = spentMs(value, clock.now()) - value.plannedMs;
    try {
      await save?.(elapsedSeconds(value, clock.now()), true);
    } catch (error) {
      cancelCheck = clock.after(SAVE_EVERY_MS, check);
      throw error;
    } finally {
      ending = false;
    }
    sitting.set(null);
    ended.emit({ sitting: value, early: overMs < 0, lateMs: Math.max(0, overMs) });
  }

  foreground.subscribe(check);

  return {
    sitting,
    ended,
    endEarly: end,
    begin(start, saveProgress) {
      save = saveProgress;
      furthestMs = start.bankedMs;
      sitting.set({ ...start, runningSince: clock.now() });
      cancelCheck = clock.after(SAVE_EVERY_MS, check);
    },
    pause() {
      const value = current();
      if (!value) return;
      sitting.set({ ...value, bankedMs: spentMs(value, clock.now()), runningSince: null });
      check();
    },
    resume() {
      const value = sitting.get();
      if (value?.runningSince !== null) return;
      sitting.set({ ...value, runningSince: clock.now() });
      check();
    },
  };
}
