/** Lengths of time in milliseconds. For days on her calendar, see days.ts. */
export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;
