import type { BookingDetail } from '@relevo/domain/api/attendance';
import { getBookingDisplayStatus } from '@relevo/domain/booking-pay';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { Callout } from '../Callout';

/** Explains a booking that earns no pay, or whose shift operations changed. */
export function BookingStatusNotice({ booking }: { booking: BookingDetail }): ReactNode {
  const { t } = useText();
  const status = getBookingDisplayStatus(booking, useNow());

  if (booking.cancelCause !== null) {
    return (
      <Callout icon={CalendarX} title={t('attendance.status.cancelled')}>
        {t(`attendance.cancelCause.${booking.cancelCause}`)}
      </Callout>
    );
  }
  if (status === 'no_show') {
    return (
      <Callout tone="bad" icon={UserX} title={t('attendance.status.no_show')}>
        {t('attendance.notice.noShow')}
      </Callout>
    );
  }
  if (status === 'missed') {
    return (
      <Callout tone="warning" icon={ClockAlert} title={t('attendance.status.missed')}>
        {t('attendance.notice.missed')}
      </Callout>
    );
  }
  if (status === 'booked' && booking.freeCancel) {
    return (
      <Callout tone="info" icon={ClockAlert}>
        {t('attendance.notice.shiftChanged')}
      </Callout>
    );
  }
  return null;
}
