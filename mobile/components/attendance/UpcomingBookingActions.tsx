import type { Booking } from '@relevo/domain/api/booking';
import { getCancellationBlock } from '@relevo/domain/cancellation';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactNode } from 'react';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { useOffline } from '@/state/connection';
import { AddToCalendarButton } from '../booking/AddToCalendarButton';
import { CancelBookingDialog } from '../booking/CancelBookingDialog';
import { Button } from '../Button';

/** Add to calendar and Cancel. Renders nothing once the shift has started. */
export function UpcomingBookingActions({ booking }: { booking: Booking }): ReactNode {
  const { t } = useText();
  const now = useNow();
  const isOffline = useOffline();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (getCancellationBlock(booking, now)) return null;

  return (
    <>
      <AddToCalendarButton booking={booking} />
      <Button
        compact
        variant="redTinted"
        icon={CalendarX}
        label={t('attendance.cancelBooking')}
        disabled={isOffline}
        note={isOffline ? t('common.needsConnection') : undefined}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <CancelBookingDialog booking={booking} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
