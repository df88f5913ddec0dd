import type { Sitting } from '../session/sitting.ts';
import type { Timer } from '../session/timer.ts';
import type { Settings, SettingsValues } from '../settings/settings.ts';
import { createStore, type Store } from '../store.ts';
import type { Clock } from '../time/clock.ts';
import type { BellKind } from './world.ts';

/** Timers ignore a change to the wall clock, so a long wait is taken in steps. */
const LONGEST_WAIT_MS = 3000;

interface Mark {
  kind: Exclude<BellKind, 'cue'>;
  /** Time sat when it is due. Settling comes before 0. */
  spentMs: number;
}

export interface Strike extends Mark {
  at: number;
}

interface StrikeParts {
  clock: Clock;
  settings: Settings;
  foreground: Store<boolean>;
  timer: Timer;
}

function marksOf({ kind, plannedMs }: Sitting, settings: SettingsValues): Mark[] {
  const marks: Mark[] = [];
  if (kind === 'session') {
    if (settings.openingBell) marks.push({ kind: 'opening', spentMs: 0 });
    const everyMs = settings.intervalMinutes * 60_000;
    for (let spentMs = everyMs; everyMs > 0 && spentMs < plannedMs; spentMs += everyMs) {
      marks.push({ kind: 'interval', spentMs });
    }
  }
  return [...marks, { kind: 'closing', spentMs: plannedMs }];
}

/**
 * Rings a sitting's bells, and returns those still to come so that the system can hold them as alarms.
 * Each has one ringer: the app if it is in the foreground at that moment, and otherwise the system.
 */
export function followSittings(parts: StrikeParts, ring: (kind: BellKind) => void): Store<Strike[]> {
  const { clock, settings, foreground, timer } = parts;
  const ahead = createStore<Strike[]>([]);
  let inFront = foreground.get();
  let struckMs = -Infinity;
  let sittingNow = false;
  let cancelWait = (): void => undefined;

  function takeDue(): Strike | undefined {
    const now = clock.now();
    const latest = ahead.get().findLast(({ at }) => at <= now);
    if (!latest) return undefined;
    struckMs = latest.spentMs;
    ahead.set(ahead.get().filter(({ at }) => at > now));
    return latest;
  }

  function watch(): void {
    cancelWait();
    if (!inFront) return;
    const due = takeDue();
    if (due) ring(due.kind);
    const [next] = ahead.get();
    if (next) cancelWait = clock.after(Math.min(next.at - clock.now(), LONGEST_WAIT_MS), watch);
  }

  function expect(strikes: Strike[]): void {
    ahead.set(strikes.filter(({ spentMs }) => spentMs > struckMs));
    watch();
  }

  timer.sitting.subscribe(() => {
    const sitting = timer.sitting.get();
    if (!sittingNow) struckMs = -Infinity;
    sittingNow = sitting !== null;
    if (!sitting) return;
    const { runningSince, bankedMs } = sitting;
    if (runningSince === null) return expect([]);
    expect(
      marksOf(sitting, settings.get()).map((mark) => ({
        ...mark,
        at: runningSince + mark.spentMs - bankedMs,
      })),
    );
  });

  timer.ended.subscribe(({ sitting, early }) => {
    if (early || sitting.runningSince === null) {
      expect([{ kind: 'closing', spentMs: sitting.plannedMs, at: clock.now() }]);
    } else watch();
  });

  foreground.subscribe(() => {
    inFront = foreground.get();
    // Whatever fell due meanwhile was the system's to ring.
    if (inFront) takeDue();
    watch();
  });

  return ahead;
}
