import type { Clock } from '../time/clock.ts';

export interface TestClock extends Clock {
  /** Minutes east of UTC. */
  zoneMinutes: number;
  /** Lets time pass, running each timer when it is due and letting its work finish. */
  advance(ms: number): Promise<void>;
  /** Moves the wall clock alone, as a locked phone or a person changing the time does. */
  jump(ms: number): void;
  /** Forgets every timer, as a killed app does. */
  dropTimers(): void;
}

const nextTurn = process.getBuiltinModule('node:timers/promises').setImmediate;

/** Lets every promise that is not waiting on the outside world settle. */
export const settle = (): Promise<void> => nextTurn();

export function testClock(start = '2027-01-06T09:00:00Z'): TestClock {
  let wall = Date.parse(start);
  let uptime = 0;
  const timers = new Set<{ due: number; callback: () => void }>();

  function passUntil(moment: number): void {
    wall += moment - uptime;
    uptime = moment;
  }

  const clock: TestClock = {
    zoneMinutes: 0,
    now: () => wall,
    today: () => new Date(wall + clock.zoneMinutes * 60_000).toISOString().slice(0, 10),
    after(ms, callback) {
      const timer = { due: uptime + Math.max(0, ms), callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    async advance(ms) {
      const end = uptime + ms;
      for (;;) {
        await settle();
        const [next] = [...timers].filter(({ due }) => due <= end).sort((a, b) => a.due - b.due);
        if (!next) break;
        timers.delete(next);
        passUntil(next.due);
        next.callback();
      }
      passUntil(end);
    },
    jump: (ms) => void (wall += ms),
    dropTimers: () => timers.clear(),
  };
  return clock;
}
