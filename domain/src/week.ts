import { isoWeekday } from './calendar-date';
import { wallClock } from './site-time';
import { minutesBetween, type TimeRange } from './time';

/** Six hours each from 5 AM. A night runs into the next morning and belongs to the day on which it began. */
export const DAY_PARTS = ['morning', 'afternoon', 'evening', 'night'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

const FIRST_PART_HOUR = 5;
const PART_HOURS = 6;

const PART_MIN = PART_HOURS * 60;
const SLOTS = 7 * DAY_PARTS.length;
/** A shift may spill this far into a part of the day without needing it. */
const SPILL_MIN = 60;

export const WHOLE_WEEK = 2 ** SLOTS - 1;

export const weekBit = (weekday: number, part: DayPart): number =>
  1 << ((weekday - 1) * DAY_PARTS.length + DAY_PARTS.indexOf(part));

/** The parts of the week that a shift takes up. It fits a worker who has marked all of them. */
export function weekMaskOf(range: TimeRange, timeZone: string): number {
  const { date, time } = wallClock(range.startAt, timeZone);
  // Counted from the Monday before last, so that the small hours of a Monday are never negative.
  const hours = (isoWeekday(date) + 6) * 24 + Number(time.slice(0, 2)) - FIRST_PART_HOUR;
  const start = hours * 60 + Number(time.slice(3));
  // Uses wall-clock minutes, which differ from elapsed minutes across a DST transition.
  const endClock = wallClock(range.endAt, timeZone);
  const end = start + minutesBetween(`${date}T${time}Z`, `${endClock.date}T${endClock.time}Z`);
  let mask = 1 << (Math.floor((start + end) / 2 / PART_MIN) % SLOTS);
  for (let slot = Math.floor(start / PART_MIN); slot * PART_MIN < end; slot++) {
    const inside = Math.min(end, (slot + 1) * PART_MIN) - Math.max(start, slot * PART_MIN);
    if (inside > SPILL_MIN) mask |= 1 << (slot % SLOTS);
  }
  return mask;
}
