import { weekday, type Day } from '@journal/core/time/days.ts';

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const MONTHS = 'January February March April May June July August September October November December'.split(
  ' ',
);

/** "January". Takes a day, or a month as YYYY-MM. */
export function monthName(day: string): string {
  return MONTHS[Number(day.slice(5, 7)) - 1] ?? '';
}

/** "6 January" */
export function dayAndMonth(day: Day): string {
  return `${Number(day.slice(8))} ${monthName(day)}`;
}

/** "6 January 2027" */
export function fullDate(day: Day): string {
  return `${dayAndMonth(day)} ${day.slice(0, 4)}`;
}

/** "Wednesday 6 January" */
export function weekdayAndDate(day: Day): string {
  return `${WEEKDAYS[weekday(day)]} ${dayAndMonth(day)}`;
}

/** "20 s", "5 min", "2 min 30 s", "2 h 10 min" */
export function duration(seconds: number): string {
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  const rest = hours > 0 ? 0 : seconds % 60;
  return (
    [hours && `${hours} h`, minutes && `${minutes} min`, rest && `${rest} s`].filter(Boolean).join(' ') ||
    '0 s'
  );
}

/** "1 turn", "3,650 sessions" */
export function count(amount: number, noun: string): string {
  return `${amount.toLocaleString('en')} ${noun}${amount === 1 ? '' : 's'}`;
}
