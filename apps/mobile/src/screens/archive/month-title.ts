import { monthName } from '../../parts/format';

/** "December 2026". Takes a day or a month. */
export function monthTitle(day: string): string {
  return `${monthName(day)} ${day.slice(0, 4)}`;
}
