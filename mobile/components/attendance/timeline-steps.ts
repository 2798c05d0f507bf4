import type { BookingDetail, BookingPayLine } from '@relevo/domain/api/attendance';
import { formatDuration, formatMetres, formatMoney } from '@relevo/domain/format';
import { getMinutesPastEnd, getWorkedMinutes } from '@relevo/domain/timesheet';
import type { Locale } from '@relevo/domain/wording';
import { translators } from '@/locales';

export interface TimelineStep {
  kind:
    | 'booked'
    | 'cancelled'
    | 'checkIn'
    | 'checkOut'
    | 'noShow'
    | 'approval'
    | 'correction'
    | 'payout'
    | 'payoutFailed';
  state: 'complete' | 'pending' | 'failed';
  occurredAt: string | null;
  details: string[];
}

function createStep(
  kind: TimelineStep['kind'],
  occurredAt: string | null,
  details: string[] = [],
): TimelineStep {
  return { kind, state: occurredAt === null ? 'pending' : 'complete', occurredAt, details };
}

function createCheckInStep(booking: BookingDetail, locale: Locale): TimelineStep {
  const t = translators[locale];
  const details: string[] = [];
  if (booking.checkInDistanceM !== null) {
    details.push(
      t('attendance.timeline.distance', { distance: formatMetres(booking.checkInDistanceM, locale) }),
    );
  } else if (booking.attendanceReason) {
    details.push(t('attendance.hours.recordedByOps', { reason: booking.attendanceReason }));
  }
  return createStep('checkIn', booking.checkInAt, details);
}

function createCheckOutStep(booking: BookingDetail, locale: Locale): TimelineStep {
  const t = translators[locale];
  const extraMinutes = getMinutesPastEnd(booking);
  const details: string[] = [];
  if (booking.autoSubmitted) details.push(t('attendance.hours.autoSubmitted'));
  if (extraMinutes > 0)
    details.push(t('attendance.hours.pastEnd', { duration: formatDuration(extraMinutes) }));
  // A measured check-in was the worker's own, so the recorded time is the check-out.
  if (booking.attendanceReason && booking.checkInDistanceM !== null) {
    details.push(t('attendance.hours.recordedByOps', { reason: booking.attendanceReason }));
  }
  return createStep('checkOut', booking.checkOutAt, details);
}

function createApprovalStep(booking: BookingDetail, locale: Locale): TimelineStep {
  const t = translators[locale];
  const { approvedMinutes, payCents, approvalReason } = booking;
  if (approvedMinutes === null || payCents === null) return createStep('approval', null);

  const workedMinutes = getWorkedMinutes(booking);
  const details = [`${formatDuration(approvedMinutes)} · ${formatMoney(payCents, locale)}`];
  if (booking.checkOutAt !== null && approvedMinutes !== workedMinutes) {
    details.push(t('attendance.timeline.changedFrom', { duration: formatDuration(workedMinutes) }));
  }
  if (approvalReason) details.push(t('attendance.timeline.reason', { reason: approvalReason }));
  return createStep('approval', booking.settledAt, details);
}

function createCorrectionStep(line: BookingPayLine, locale: Locale): TimelineStep {
  const sign = line.amountCents < 0 ? '−' : '+';
  const duration = formatDuration(Math.abs(line.minutes));
  const amount = formatMoney(Math.abs(line.amountCents), locale);
  return createStep('correction', line.createdAt, [`${sign}${duration} · ${sign}${amount}`]);
}

function createPayoutStep(line: BookingPayLine, locale: Locale): TimelineStep {
  const t = translators[locale];
  const amount = formatMoney(line.amountCents, locale);
  const details = [t(`attendance.timeline.payoutStatus.${line.payoutStatus ?? 'unbatched'}`, { amount })];
  if (line.payoutStatus === 'failed')
    return { kind: 'payoutFailed', state: 'failed', occurredAt: null, details };
  return createStep('payout', line.paidAt, details);
}

function createAttendanceSteps(booking: BookingDetail, locale: Locale): TimelineStep[] {
  if (booking.status === 'cancelled') {
    return [{ kind: 'cancelled', state: 'failed', occurredAt: booking.cancelledAt, details: [] }];
  }
  // A no-show or an upheld review settles a booking whose missing clock times will never arrive.
  const clockSteps = [createCheckInStep(booking, locale), createCheckOutStep(booking, locale)].filter(
    (step) => step.state === 'complete' || booking.settledAt === null,
  );
  if (booking.status === 'no_show') {
    return [...clockSteps, { kind: 'noShow', state: 'failed', occurredAt: booking.settledAt, details: [] }];
  }
  const steps = [...clockSteps, createApprovalStep(booking, locale)];
  if (booking.payLines.length === 0) steps.push(createStep('payout', null));
  return steps;
}

export function createTimelineSteps(booking: BookingDetail, locale: Locale): TimelineStep[] {
  const steps = [createStep('booked', booking.bookedAt), ...createAttendanceSteps(booking, locale)];
  for (const line of booking.payLines) {
    if (line.kind === 'correction') steps.push(createCorrectionStep(line, locale));
    if (line.amountCents > 0) steps.push(createPayoutStep(line, locale));
  }
  return steps;
}
