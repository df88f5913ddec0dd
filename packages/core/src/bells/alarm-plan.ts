import { addDays, type Day } from '../time/days.ts';
import type { Strike } from './strikes.ts';
import type { Alarm } from './world.ts';

/** iOS keeps this many pending notifications, and drops the rest without a word. */
const MOST_ALARMS = 64;

/** A repeating notification cannot skip a day, so each day has its own, topped up whenever the app opens. */
const REMINDER_DAYS = 56;

/** Two pulses ahead of the closing bell make three vibrations, which no message does. */
const PULSE_LEADS_MS = [4000, 2000];

export interface AlarmNeeds {
  strikes: Strike[];
  chime: boolean;
  vibrateInPatterns: boolean;
  reminderTime: string | null;
  today: Day;
  satOn: Day | null;
  now: number;
}

function bellAlarms({ strikes, chime, vibrateInPatterns }: AlarmNeeds): Alarm[] {
  return strikes.flatMap(({ kind, at }): Alarm[] => {
    const bell = { kind, at, audible: chime };
    if (kind !== 'closing' || vibrateInPatterns) return [bell];
    return [...PULSE_LEADS_MS.map((ms) => ({ kind: 'pulse', at: at - ms, audible: false }) as const), bell];
  });
}

function reminderAlarms({ reminderTime, today, satOn, now }: AlarmNeeds): Alarm[] {
  if (reminderTime === null) return [];
  return (
    Array.from({ length: REMINDER_DAYS }, (_, index) => addDays(today, index))
      .filter((day) => day !== satOn)
      // With no zone this is local time, so the hour holds across a change to summer time.
      .map((day): Alarm => ({ kind: 'reminder', at: Date.parse(`${day}T${reminderTime}:00`), audible: true }))
      .filter(({ at }) => at > now)
  );
}

/** Every alarm that the system should hold, by id. An alarm that differs in any way has another id. */
export function planAlarms(needs: AlarmNeeds): Map<string, Alarm> {
  // The closing bell is scheduled first, in case the phone is locked at once.
  const alarms = [...bellAlarms(needs).reverse(), ...reminderAlarms(needs)].slice(0, MOST_ALARMS);
  return new Map(alarms.map((alarm) => [`${alarm.kind}-${alarm.at}-${alarm.audible}`, alarm]));
}
