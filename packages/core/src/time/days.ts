/** A calendar day as YYYY-MM-DD. It has no time zone, so it never moves once written. */
export type Day = string;

const DAY_MS = 86_400_000;

/** The day that the device's own calendar shows at this instant. */
export function localDay(instant: number): Day {
  return new Date(instant - new Date(instant).getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}

/** Days since 1970-01-01. */
export function dayNumber(day: Day): number {
  return Date.parse(`${day}T00:00:00Z`) / DAY_MS;
}

export function addDays(day: Day, days: number): Day {
  return new Date((dayNumber(day) + days) * DAY_MS).toISOString().slice(0, 10);
}

/** 0 for Monday to 6 for Sunday. */
export function weekday(day: Day): number {
  return (new Date(dayNumber(day) * DAY_MS).getUTCDay() + 6) % 7;
}
