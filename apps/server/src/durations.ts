export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** How long any one call to a mail server, Apple or Google may take. The app gives up after 15 s. */
export const OUTSIDE_TIMEOUT = 6_000;
