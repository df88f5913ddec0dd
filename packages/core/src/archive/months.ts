import { addDays, weekday, type Day } from '../time/days.ts';

/** A calendar month as YYYY-MM. */
export type Month = string;

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function firstDayOf(month: Month): Day {
  return `${month}-01`;
}

export function lastDayOf(month: Month): Day {
  const nextMonth = monthOf(addDays(firstDayOf(month), 31));
  return addDays(firstDayOf(nextMonth), -1);
}

/** Rows of seven from Monday, with null for the days of other months. */
export function weeksOf(month: Month): (Day | null)[][] {
  const weeks: (Day | null)[][] = [];
  const first = firstDayOf(month);
  for (
    let monday = addDays(first, -weekday(first));
    monday <= lastDayOf(month);
    monday = addDays(monday, 7)
  ) {
    const week = Array.from({ length: 7 }, (_, offset) => addDays(monday, offset));
    weeks.push(week.map((day) => (monthOf(day) === month ? day : null)));
  }
  return weeks;
}
