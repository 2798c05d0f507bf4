import type { Booking } from '@relevo/domain/api/booking';
import type { Shift } from '@relevo/domain/api/shift';
import { getFreeCancelDeadline, isLateCancellation } from '@relevo/domain/cancellation';
import { formatInstant } from '@relevo/domain/format';
import { RELIABILITY_CHANGE } from '@relevo/domain/reputation';
import { getAutoBookDeadline, isAutoBookPeriod } from '@relevo/domain/waitlist';
import type { Locale } from '@relevo/domain/wording';
import { translators } from '@/locales';

export function formatCancellationTerms(
  booking: Pick<Booking, 'freeCancel' | 'shift'>,
  now: number,
  locale: Locale,
): string {
  const t = translators[locale];
  if (booking.freeCancel) return t('bookings.book.freeAfterChange');
  if (isLateCancellation(booking, now)) {
    return t('bookings.book.lateCost', { points: Math.abs(RELIABILITY_CHANGE.late_cancel) });
  }
  const { startAt, site } = booking.shift;
  const deadline = formatInstant(getFreeCancelDeadline(startAt), site.timeZone, 'dayTime', locale);
  return t('bookings.book.freeUntil', { deadline });
}

export function formatWaitlistTerms(
  { startAt, site }: Shift,
  now: number,
  locale: Locale,
  { hasJoined }: { hasJoined: boolean },
): string {
  const t = translators[locale];
  if (!isAutoBookPeriod(startAt, now)) return t('bookings.waitlist.alertOnly');
  const deadline = formatInstant(getAutoBookDeadline(startAt), site.timeZone, 'dayTime', locale);
  return t(hasJoined ? 'bookings.waitlist.autoBookJoined' : 'bookings.waitlist.autoBook', { deadline });
}
