import { addDays, daysBetween, isoWeekday } from './calendar-date';
import { formatDate } from './format';
import { invalid } from './refusal';
import { instantAt, siteDate, type WallClock } from './site-time';
import { epochMs, minutesBetween, type Instant } from './time';

export const MAX_SHIFT_HOURS = 16;
export const MAX_REPEAT_DAYS = 90;

/** A date (YYYY-MM-DD) and two times (HH:mm) in the site's time zone. */
export interface LocalSchedule {
  date: string;
  start: string;
  end: string;
  breakMin: number;
}

interface RepeatingSchedule extends LocalSchedule {
  /** ISO weekdays: Monday is 1. */
  repeatWeekdays?: readonly number[];
  repeatUntil?: string;
}

export interface ShiftRange {
  startAt: Date;
  endAt: Date;
}

function resolveInstant(fieldName: 'start' | 'end', localTime: WallClock, timeZone: string): Date {
  const instant = instantAt(localTime, timeZone);
  if (instant) return instant;
  const { date, time } = localTime;
  throw invalid({
    [fieldName]: {
      en: `${time} does not exist on ${formatDate(date, 'monthDay', 'en')}, when the clocks go forward.`,
      es: `La hora ${time} no existe el ${formatDate(date, 'monthDay', 'es')}, porque se adelanta el reloj.`,
    },
  });
}

/** Converts a local schedule to instants, or throws a field error. An `end` before `start` is on the next day. */
export function resolveShiftRange(
  { date, start, end, breakMin }: LocalSchedule,
  timeZone: string,
): ShiftRange {
  if (start === end) {
    throw invalid({
      end: { en: "The end can't be the same as the start.", es: 'El fin no puede ser igual al inicio.' },
    });
  }
  const endDate = end < start ? addDays(date, 1) : date;
  const startAt = resolveInstant('start', { date, time: start }, timeZone);
  const endAt = resolveInstant('end', { date: endDate, time: end }, timeZone);
  const durationMin = minutesBetween(startAt, endAt);
  if (durationMin > MAX_SHIFT_HOURS * 60) {
    throw invalid({
      end: {
        en: `A shift can last ${MAX_SHIFT_HOURS} hours at most.`,
        es: `Un turno puede durar ${MAX_SHIFT_HOURS} horas como máximo.`,
      },
    });
  }
  if (breakMin >= durationMin) {
    throw invalid({
      breakMin: {
        en: 'The break must be shorter than the shift.',
        es: 'El descanso debe ser más corto que el turno.',
      },
    });
  }
  return { startAt, endAt };
}

export function assertFutureStart(startAt: Instant, timeZone: string, now: Instant): void {
  if (epochMs(startAt) > epochMs(now)) return;
  const fieldName = siteDate(startAt, timeZone) < siteDate(now, timeZone) ? 'date' : 'start';
  throw invalid({
    [fieldName]: {
      en: "The shift would start in the past, by the site's clock.",
      es: 'El turno empezaría en el pasado, según la hora del sitio.',
    },
  });
}

function listShiftDates({ date, repeatWeekdays, repeatUntil }: RepeatingSchedule): string[] {
  if (!repeatWeekdays && !repeatUntil) return [date];
  if (!repeatUntil || repeatUntil < date || daysBetween(date, repeatUntil) > MAX_REPEAT_DAYS) {
    throw invalid({
      repeatUntil: {
        en: `Choose a last day within ${MAX_REPEAT_DAYS} days after the first.`,
        es: `Elige un último día dentro de los ${MAX_REPEAT_DAYS} días siguientes al primero.`,
      },
    });
  }
  const dates: string[] = [];
  for (let candidate = date; candidate <= repeatUntil; candidate = addDays(candidate, 1)) {
    if (repeatWeekdays?.includes(isoWeekday(candidate))) dates.push(candidate);
  }
  if (dates.length > 0) return dates;
  throw invalid({
    repeatWeekdays: {
      en: 'Choose at least one weekday that falls between those dates.',
      es: 'Elige al menos un día de la semana que caiga entre esas fechas.',
    },
  });
}

/** Returns the range of every shift in a posting. One invalid occurrence rejects the whole posting. */
export function resolvePostingRanges(
  schedule: RepeatingSchedule,
  timeZone: string,
  now: Instant,
): ShiftRange[] {
  return listShiftDates(schedule).map((date) => {
    const range = resolveShiftRange({ ...schedule, date }, timeZone);
    assertFutureStart(range.startAt, timeZone, now);
    return range;
  });
}
