import type { Site } from '@relevo/domain/api/shift';
import { isCalendarDate } from '@relevo/domain/calendar-date';
import { accept, reject, type Checked } from '@relevo/domain/fields/checked';
import { validateBreakMinutes } from '@relevo/domain/fields/shift';
import { Refusal } from '@relevo/domain/refusal';
import { resolvePostingRanges, type ShiftRange } from '@relevo/domain/shift-schedule';
import { useMemo } from 'react';
import type { ShiftFormValues } from './useShiftForm';

/** Applies the server's scheduling rules to a draft. Returns undefined while the schedule is incomplete. */
export function usePostingRanges(
  values: ShiftFormValues,
  site: Site | undefined,
  nowMs: number,
): Checked<ShiftRange[]> | undefined {
  const { date, start, end, breakMin, isRepeating, repeatWeekdays, repeatUntil } = values;
  // A long series needs hundreds of Intl calls, which is too slow to repeat on every keystroke.
  return useMemo(() => {
    if (!site || !isCalendarDate(date) || !start || !end) return undefined;
    if (isRepeating && !isCalendarDate(repeatUntil)) return undefined;
    const breakResult = validateBreakMinutes(Number(breakMin));
    if (!breakResult.ok) return breakResult;

    const repetition = isRepeating ? { repeatWeekdays, repeatUntil } : {};
    const schedule = { date, start, end, breakMin: breakResult.value, ...repetition };
    try {
      return accept(resolvePostingRanges(schedule, site.timeZone, nowMs));
    } catch (error) {
      if (error instanceof Refusal) return reject(error.wording);
      throw error;
    }
  }, [site, date, start, end, breakMin, isRepeating, repeatWeekdays, repeatUntil, nowMs]);
}
