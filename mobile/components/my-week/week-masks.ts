import { DAY_PARTS, weekBit, type DayPart } from '@relevo/domain/week';

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function getWeekdayMask(weekday: number): number {
  return DAY_PARTS.reduce((mask, part) => mask | weekBit(weekday, part), 0);
}

export function getDayPartMask(part: DayPart): number {
  return ISO_WEEKDAYS.reduce((mask, weekday) => mask | weekBit(weekday, part), 0);
}

export function hasAllBits(mask: number, bits: number): boolean {
  return (mask & bits) === bits;
}

/** Clears `bits` if all of them are set in `mask`, and sets all of them otherwise. */
export function toggleBits(mask: number, bits: number): number {
  return hasAllBits(mask, bits) ? mask & ~bits : mask | bits;
}
