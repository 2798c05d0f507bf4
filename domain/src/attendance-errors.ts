import { Refusal } from './refusal';
import type { BookingStatus } from './statuses';
import type { Wording } from './wording';

const STATUS_CONFLICTS: Record<BookingStatus, { code: string; message: Wording }> = {
  booked: {
    code: 'not_checked_in',
    message: { en: 'This booking has no check-in yet.', es: 'Esta reserva aún no tiene hora de entrada.' },
  },
  cancelled: {
    code: 'cancelled',
    message: { en: 'This booking was cancelled.', es: 'Esta reserva fue cancelada.' },
  },
  checked_in: {
    code: 'on_shift',
    message: {
      en: 'This worker is checked in and has not checked out.',
      es: 'Esta persona ya marcó entrada y aún no marca salida.',
    },
  },
  submitted: {
    code: 'already_submitted',
    message: { en: 'These hours were already submitted.', es: 'Estas horas ya se enviaron.' },
  },
  approved: {
    code: 'already_approved',
    message: { en: 'These hours were already approved.', es: 'Estas horas ya se aprobaron.' },
  },
  no_show: {
    code: 'already_no_show',
    message: {
      en: 'This booking was already marked as a no-show.',
      es: 'Esta reserva ya se marcó como ausencia.',
    },
  },
};

/** The 409 for an attendance action that the booking's current `status` does not allow. */
export function createStatusConflictError(status: BookingStatus): Refusal {
  const { code, message } = STATUS_CONFLICTS[status];
  return new Refusal(409, code, message);
}
