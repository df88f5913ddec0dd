import type { Alarm, AlarmKind, AlarmPermission, BellKind, BellsWorld } from '../bells/world.ts';
import type { Store } from '../store.ts';
import type { Clock } from '../time/clock.ts';

export interface Signalled {
  by: 'app' | 'system';
  kind: BellKind | AlarmKind;
  at: number;
  audible: boolean;
}

export interface TestBellsWorld extends BellsWorld {
  /** Everything that the person has heard or felt, in order. */
  signals(): Signalled[];
  pending(): Alarm[];
  awake: boolean;
  permission: AlarmPermission;
  /** What the permission becomes once it has been asked for. */
  answer: AlarmPermission;
  alarms: BellsWorld['alarms'] & { vibrateInPatterns: boolean };
}

/** A phone whose system delivers alarms by the wall clock, whatever the app's own timers do. */
export function testBellsWorld(shared: { clock: Clock; foreground: Store<boolean> }): TestBellsWorld {
  const { clock, foreground } = shared;
  const held = new Map<string, Alarm>();
  const signals: Signalled[] = [];
  let inFront = foreground.get();

  function deliver(): Map<string, Alarm> {
    for (const [id, alarm] of [...held].sort(([, a], [, b]) => a.at - b.at)) {
      if (alarm.at > clock.now()) break;
      held.delete(id);
      const allowed = world.permission === 'granted' || world.permission === 'inexact';
      if (allowed && !inFront) signals.push({ by: 'system', ...alarm });
    }
    return held;
  }

  foreground.subscribe(() => {
    deliver();
    inFront = foreground.get();
  });

  const world: TestBellsWorld = {
    awake: false,
    permission: 'granted',
    answer: 'granted',
    signals: () => (deliver(), [...signals]),
    pending: () => [...deliver().values()].sort((a, b) => a.at - b.at),
    prepare: async () => undefined,
    vibrate: (kind) => void signals.push({ by: 'app', kind, at: clock.now(), audible: false }),
    play: async () => void (signals.at(-1)!.audible = true),
    keepAwake: async (on) => void (world.awake = on),
    alarms: {
      vibrateInPatterns: true,
      permission: async () => world.permission,
      request: async () => void (world.permission = world.answer),
      pendingIds: async () => [...deliver().keys()],
      schedule: async (id, alarm, inMs) => void held.set(id, { ...alarm, at: clock.now() + inMs }),
      cancel: async (id) => void deliver().delete(id),
      clearDelivered: async () => undefined,
    },
  };
  return world;
}
