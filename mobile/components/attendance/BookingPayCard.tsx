import type { BookingDetail } from '@relevo/domain/api/attendance';
import { getBookingDisplayStatus, getBookingPay } from '@relevo/domain/booking-pay';
import { formatDuration, formatMoney } from '@relevo/domain/format';
import type { ReactNode } from 'react';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { MoneyCard } from '../MoneyCard';
import { ShiftPayCard } from '../shift/ShiftPayCard';
import { BookingStatusPill } from './BookingStatusPill';

/** Renders nothing for a booking that earns no pay. */
export function BookingPayCard({ booking }: { booking: BookingDetail }): ReactNode {
  const { t, locale } = useText();
  const now = useNow();
  const pay = getBookingPay(booking, now);
  if (!pay) return null;

  const badge = <BookingStatusPill status={getBookingDisplayStatus(booking, now)} />;
  if (pay.state === 'estimated') return <ShiftPayCard shift={booking.shift} badge={badge} />;
  return (
    <MoneyCard
      label={t(`attendance.pay.${pay.state}`)}
      cents={pay.amountCents}
      badge={badge}
      caption={t('attendance.pay.formula', {
        duration: formatDuration(pay.minutes),
        rate: formatMoney(booking.shift.rateCents, locale),
      })}
    />
  );
}
