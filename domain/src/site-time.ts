import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { DAY_MS, epochMs, type Instant } from './time';

export interface WallClock {
  /** YYYY-MM-DD */
  date: string;
  /** HH:mm */
  time: string;
}

const readers = new Map<string, Intl.DateTimeFormat>();

function readerFor(timeZone: string): Intl.DateTimeFormat {
  const reader =
    readers.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  readers.set(timeZone, reader);
  return reader;
}

/** What a clock at the site reads. `formatInTimeZone` is an hour off inside the device's own clock change. */
export function wallClock(instant: Instant, timeZone: string): WallClock {
  const [month, day, year, hour, minute] = readerFor(timeZone).format(epochMs(instant)).split(/\D+/);
  // Hermes on Android formats the midnight hour as 24, even with `hourCycle: 'h23'`.
  return { date: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
}

export const siteDate = (instant: Instant, timeZone: string): string => wallClock(instant, timeZone).date;

const asIfUtc = ({ date, time }: WallClock): number => Date.parse(`${date}T${time}:00Z`);

/** The instant at which the site's clock reads this: the first of two, or null in the hour that spring skips. */
export function instantAt(reading: WallClock, timeZone: string): Date | null {
  const naive = asIfUtc(reading);
  const matches = [naive - DAY_MS, naive + DAY_MS]
    .map((nearby) => naive - getTimezoneOffset(timeZone, nearby))
    .filter((candidate) => asIfUtc(wallClock(candidate, timeZone)) === naive);
  return matches.length > 0 ? new Date(Math.min(...matches)) : null;
}
