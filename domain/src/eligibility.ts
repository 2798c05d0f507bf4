import { formatSchedule } from './format';
import { Refusal } from './refusal';
import { meetsTier, TIER_NAMES, type Tier } from './reputation';
import { ROLES, type RoleId } from './roles';
import type { ShiftLabel } from './shift-label';
import type { ShiftStatus } from './statuses';
import { epochMs, type Instant } from './time';

export interface BookingFacts {
  now: Instant;
  worker: { tier: Tier; roleIds: readonly RoleId[]; deletionRequestedAt: Instant | null };
  shift: { roleId: RoleId; minTier: Tier; status: ShiftStatus; startAt: Instant };
  /** Another shift that the worker holds and that overlaps this one. */
  clash: ShiftLabel | null;
}

const createDeletionPendingError = (): Refusal =>
  new Refusal(409, 'deletion_pending', {
    en: 'You asked us to delete your data. Withdraw that request to book shifts.',
    es: 'Pediste eliminar tus datos. Retira esa solicitud para reservar turnos.',
  });

export const shiftCancelled = (): Refusal =>
  new Refusal(409, 'cancelled', { en: 'This shift was cancelled.', es: 'Este turno fue cancelado.' });

export const shiftStarted = (): Refusal =>
  new Refusal(409, 'started', { en: 'This shift has already started.', es: 'Este turno ya empezó.' });

export const shiftFull = (): Refusal =>
  new Refusal(409, 'full', { en: 'This shift was just filled', es: 'Este turno se acaba de llenar' });

const notVerified = (roleId: RoleId): Refusal =>
  new Refusal(403, 'not_verified', {
    en: `Get verified for ${ROLES[roleId].name.en} to book this shift.`,
    es: `Verifícate en ${ROLES[roleId].name.es} para reservar este turno.`,
  });

const tierTooLow = (minTier: Tier): Refusal =>
  new Refusal(403, 'tier_too_low', {
    en: `This shift needs the ${TIER_NAMES[minTier].en} tier.`,
    es: `Este turno requiere el nivel ${TIER_NAMES[minTier].es}.`,
  });

const overlap = (other: ShiftLabel): Refusal =>
  new Refusal(409, 'overlap', {
    en: `This overlaps your shift at ${other.siteName} (${formatSchedule(other, other.timeZone, 'en')}).`,
    es: `Se cruza con tu turno en ${other.siteName} (${formatSchedule(other, other.timeZone, 'es')}).`,
  });

/**
 * Why this worker cannot book this shift, or null. It decides the button, the write and the waitlist.
 * "Full" comes last, so it also means that the worker could book if a spot opened.
 */
export function bookingBlock({ now, worker, shift, clash }: BookingFacts): Refusal | null {
  if (worker.deletionRequestedAt !== null) return createDeletionPendingError();
  if (shift.status === 'cancelled') return shiftCancelled();
  if (shift.status === 'completed' || epochMs(shift.startAt) <= epochMs(now)) return shiftStarted();
  if (!worker.roleIds.includes(shift.roleId)) return notVerified(shift.roleId);
  if (!meetsTier(worker.tier, shift.minTier)) return tierTooLow(shift.minTier);
  if (clash) return overlap(clash);
  return shift.status === 'full' ? shiftFull() : null;
}
