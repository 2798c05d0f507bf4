import { addDays } from '@relevo/domain/calendar-date';

/** Lists the dates from `firstOffset` to `lastOffset` days after `date`, inclusive. */
export function listDates(date: string, firstOffset: number, lastOffset: number): string[] {
  const dates: string[] = [];
  for (let offset = firstOffset; offset <= lastOffset; offset++) dates.push(addDays(date, offset));
  return dates;
}
