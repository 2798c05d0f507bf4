import type { ShiftPatch } from './api/ops-shifts';
import type { Shift, Site } from './api/shift';
import { shiftCancelled, shiftStarted } from './eligibility';
import { formatMoney } from './format';
import { estimatedCents } from './pay';
import { invalid, Refusal } from './refusal';
import { assertFutureStart, resolveShiftRange, type LocalSchedule } from './shift-schedule';
import { wallClock } from './site-time';
import type { BookingStatus } from './statuses';
import { epochMs, type Instant } from './time';

export function isShiftActive({ status }: Pick<Shift, 'status'>): boolean {
  return status === 'open' || status === 'full';
}

export function isBookingActive({ status }: { status: BookingStatus }): boolean {
  return status === 'booked' || status === 'checked_in';
}

/** Returns the error that prevents any edit, or null. An early check-in counts as the start of the shift. */
export function findEditError(
  shift: Shift,
  roster: readonly { checkInAt: Instant | null }[],
  now: Instant,
): Refusal | null {
  if (shift.status === 'cancelled') return shiftCancelled();
  const hasCheckIn = roster.some((entry) => entry.checkInAt !== null);
  return hasCheckIn || epochMs(shift.startAt) <= epochMs(now) ? shiftStarted() : null;
}

export function toLocalSchedule({ startAt, endAt, breakMin, site }: Shift): LocalSchedule {
  const { date, time: start } = wallClock(startAt, site.timeZone);
  return { date, start, end: wallClock(endAt, site.timeZone).time, breakMin };
}

function assertBookedTermsKept(before: Shift, after: Shift): void {
  const { bookedCount, rateCents } = before;
  if (bookedCount > 0 && after.rateCents < rateCents) {
    throw invalid({
      rateCents: {
        en: `Workers have booked at ${formatMoney(rateCents, 'en')}, so the rate can't go lower.`,
        es: `Ya hay reservas a ${formatMoney(rateCents, 'es')}, así que el pago por hora no puede bajar.`,
      },
    });
  }
  if (after.headcount < bookedCount) {
    throw invalid({
      headcount: {
        en: `${bookedCount} workers have booked, so keep at least ${bookedCount} spots.`,
        es: `Ya reservaron ${bookedCount} personas, así que deja al menos ${bookedCount} lugares.`,
      },
    });
  }
}

/** Returns `shift` with `patch` applied at `site`, or throws a field error. Local times survive a zone change. */
export function applyShiftPatch(shift: Shift, patch: ShiftPatch, site: Site, now: Instant): Shift {
  const schedule = { ...toLocalSchedule(shift), ...patch };
  const range = resolveShiftRange(schedule, site.timeZone);
  assertFutureStart(range.startAt, site.timeZone, now);

  const { roleId, breakMin, rateCents, headcount, minTier, dressCode, instructions } = { ...shift, ...patch };
  const editedShift: Shift = {
    ...shift,
    siteId: site.id,
    site,
    roleId,
    startAt: range.startAt.toISOString(),
    endAt: range.endAt.toISOString(),
    breakMin,
    rateCents,
    estimatedCents: estimatedCents({ ...range, breakMin, rateCents }),
    headcount,
    status: shift.bookedCount === headcount ? 'full' : 'open',
    minTier,
    dressCode,
    instructions,
  };
  assertBookedTermsKept(shift, editedShift);
  return editedShift;
}

export function createRosterOverlapError(workerNames: readonly string[]): Refusal {
  const names = workerNames.join(', ');
  return new Refusal(409, 'overlap', {
    en: `The new time overlaps another shift booked by: ${names}.`,
    es: `El nuevo horario se cruza con otro turno reservado por: ${names}.`,
  });
}

export function createUnverifiedRosterError(workerNames: readonly string[]): Refusal {
  const names = workerNames.join(', ');
  return invalid({
    roleId: {
      en: `Booked, but not verified for this role: ${names}.`,
      es: `Con reserva, pero sin verificación para este puesto: ${names}.`,
    },
  });
}

export function createEditConflictError(): Refusal {
  return new Refusal(409, 'edit_conflict', {
    en: 'A colleague changed this shift while you were editing, so your changes were not saved.',
    es: 'Alguien del equipo cambió este turno mientras lo editabas, así que tus cambios no se guardaron.',
  });
}
