import { useNavigation } from '@react-navigation/native';
import type { BookingDetail } from '@relevo/domain/api/attendance';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { MenuRow } from '../MenuRow';

/** Links to the booking's timesheet and to each payout that contains one of its pay lines. */
export function BookingLinks({ booking }: { booking: BookingDetail }): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const payoutIds = new Set(booking.payLines.map((line) => line.payoutId).filter((id) => id !== null));

  function renderPayoutLink(payoutId: string): ReactNode {
    const hasFailed = booking.payLines.some(
      (line) => line.payoutId === payoutId && line.payoutStatus === 'failed',
    );
    return (
      <MenuRow
        key={payoutId}
        icon={Wallet}
        tone={hasFailed ? 'bad' : 'good'}
        title={t('attendance.links.payout')}
        status={t(hasFailed ? 'attendance.links.payoutFailed' : 'attendance.links.payoutHint')}
        onPress={() => navigation.navigate('Payout', { id: payoutId })}
      />
    );
  }

  return (
    <>
      {[...payoutIds].map(renderPayoutLink)}
      {booking.checkOutAt !== null && (
        <MenuRow
          icon={ClipboardCheck}
          tone="info"
          title={t('attendance.timesheet.title')}
          status={t('attendance.links.timesheetHint')}
          onPress={() => navigation.navigate('Timesheet', { id: booking.id })}
        />
      )}
    </>
  );
}
