import type { Today } from '../prompts/today.ts';
import { createQueue } from '../queue.ts';
import type { Practice } from '../session/practice.ts';
import type { Settings } from '../settings/settings.ts';
import { createStore, type Store } from '../store.ts';
import type { Clock } from '../time/clock.ts';
import { planAlarms } from './alarm-plan.ts';
import { createRinger, type Ringer } from './ringer.ts';
import { followSittings } from './strikes.ts';
import type { Alarm, AlarmPermission, BellsWorld } from './world.ts';

export type { BellKind, BellsWorld } from './world.ts';

export interface Bells extends Ringer {
  /** Whether the bell can reach a locked phone. `granted` until the system has said otherwise. */
  readonly permission: Store<AlarmPermission>;
  /** Asks for whichever permission is missing. */
  allow(): Promise<void>;
  /** Local time as HH:MM, or null for no reminder. */
  remindAt(time: string | null): Promise<void>;
  /** Cancels every scheduled notification. */
  erase(): Promise<void>;
}

interface BellsParts {
  clock: Clock;
  settings: Settings;
  foreground: Store<boolean>;
  practice: Practice;
  today: Today;
}

/** The system may refuse any of these calls. The sitting goes on, and the next change tries again. */
const carryOn = (): void => undefined;

export function createBells(parts: BellsParts, world: BellsWorld): Bells {
  const { clock, settings, foreground, practice, today } = parts;
  const { timer } = practice;
  const { alarms } = world;
  const ringer = createRinger(clock, settings, world);
  const strikes = followSittings({ ...parts, timer }, ringer.ring);
  const permission = createStore<AlarmPermission>('granted');
  const alarmQueue = createQueue();
  const screenQueue = createQueue();
  let syncWaiting = false;
  let awake = false;

  function wanted(): Map<string, Alarm> {
    const { date, promptIsFixed } = today.get();
    return planAlarms({
      strikes: strikes.get(),
      chime: settings.get().chime,
      vibrateInPatterns: alarms.vibrateInPatterns,
      reminderTime: settings.get().reminderTime,
      today: clock.today(),
      satOn: promptIsFixed || practice.session.get() ? date : null,
      now: clock.now(),
    });
  }

  /** Starts from what the system holds, so the bells of a killed sitting go at the next launch. */
  async function hold(plan: Map<string, Alarm>): Promise<void> {
    const pending = await alarms.pendingIds();
    await Promise.allSettled(pending.filter((id) => !plan.has(id)).map((id) => alarms.cancel(id)));
    const now = clock.now();
    const missing = [...plan].filter(([id, { at }]) => at > now && !pending.includes(id));
    await Promise.allSettled(missing.map(([id, alarm]) => alarms.schedule(id, alarm, alarm.at - now)));
  }

  function sync(): void {
    if (syncWaiting) return;
    syncWaiting = true;
    alarmQueue(() => {
      syncWaiting = false;
      return hold(wanted());
    }).catch(carryOn);
  }

  async function refresh(): Promise<void> {
    sync();
    permission.set(await alarms.permission());
  }

  function arrive(): void {
    if (!foreground.get()) return;
    refresh().catch(carryOn);
    alarms.clearDelivered().catch(carryOn);
  }

  function holdScreen(): void {
    const on = foreground.get() && typeof timer.sitting.get()?.runningSince === 'number';
    if (on === awake) return;
    awake = on;
    screenQueue(() => world.keepAwake(on)).catch(carryOn);
    if (on) world.prepare().catch(carryOn);
  }

  async function allow(): Promise<void> {
    const missing = permission.get();
    if (missing !== 'granted') await alarms.request(missing).then(refresh).catch(carryOn);
  }

  for (const source of [strikes, settings, today]) source.subscribe(sync);
  for (const source of [timer.sitting, foreground]) source.subscribe(holdScreen);
  foreground.subscribe(arrive);
  clock.after(0, arrive);

  return {
    ...ringer,
    permission,
    allow,
    async remindAt(time) {
      await settings.update({ reminderTime: time });
      if (time !== null && permission.get() === 'unasked') await allow();
    },
    erase: () => alarmQueue(() => hold(new Map()).then(() => alarms.clearDelivered())),
  };
}
