import { DAY_MS } from './time';

// A calendar date is "YYYY-MM-DD". It is worked on in UTC so that no zone can move it.

export const utcMidnight = (date: string): number => Date.parse(`${date}T00:00:00Z`);

export const addDays = (date: string, days: number): string =>
  new Date(utcMidnight(date) + days * DAY_MS).toISOString().slice(0, 10);

export const isCalendarDate = (text: string): boolean =>
  /^[12]\d{3}-\d{2}-\d{2}$/.test(text) && !Number.isNaN(utcMidnight(text)) && addDays(text, 0) === text;

export const daysBetween = (from: string, to: string): number =>
  (utcMidnight(to) - utcMidnight(from)) / DAY_MS;

/** Monday is 1 and Sunday is 7. */
export const isoWeekday = (date: string): number => new Date(utcMidnight(date)).getUTCDay() || 7;

export const mondayOf = (date: string): string => addDays(date, 1 - isoWeekday(date));
