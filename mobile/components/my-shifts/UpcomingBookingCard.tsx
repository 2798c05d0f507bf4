import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@relevo/domain/api/booking';
import { isCurrentBooking } from '@relevo/domain/attendance';
import { getCancellationBlock } from '@relevo/domain/cancellation';
import type { TravelWarning } from '@relevo/domain/travel-gap';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { colors } from '@/constants/theme';
import { useDistanceFromHome } from '@/hooks/useDistanceFromHome';
import { useText } from '@/hooks/useText';
import { useOffline } from '@/state/connection';
import { CurrentShiftCard } from '../attendance/CurrentShiftCard';
import { CancelBookingDialog } from '../booking/CancelBookingDialog';
import { TravelWarnings } from '../booking/TravelWarnings';
import { Callout } from '../Callout';
import { ShiftCard } from '../shift/ShiftCard';
import { TextButton } from '../TextButton';
import { LazySwipeToCancel } from './LazySwipeToCancel';

interface Props {
  booking: Booking;
  travelWarnings: TravelWarning[];
  now: number;
}

export function UpcomingBookingCard({ booking, travelWarnings, now }: Props): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const isOffline = useOffline();
  const distanceKm = useDistanceFromHome(booking.shift.site);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isCancellable = getCancellationBlock(booking, now) === null;
  const openDialog = (): void => setIsDialogOpen(true);
  const cancelButton = isCancellable && (
    <TextButton label={t('common.cancel')} color={colors.danger} disabled={isOffline} onPress={openDialog} />
  );

  return (
    <>
      <LazySwipeToCancel enabled={isCancellable && !isOffline} onSwipe={openDialog}>
        {isCurrentBooking(booking, now) ? (
          <CurrentShiftCard booking={booking} cancelAction={cancelButton} />
        ) : (
          <ShiftCard
            shift={booking.shift}
            distanceKm={distanceKm}
            action={cancelButton}
            onPress={() => navigation.navigate('Booking', { id: booking.id })}
          >
            {booking.freeCancel && (
              <Callout tone="info" icon={Info}>
                {t('bookings.book.freeAfterChange')}
              </Callout>
            )}
            <TravelWarnings warnings={travelWarnings} />
          </ShiftCard>
        )}
      </LazySwipeToCancel>
      {isDialogOpen && <CancelBookingDialog booking={booking} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
