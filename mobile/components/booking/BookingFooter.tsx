import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@relevo/domain/api/booking';
import type { Shift } from '@relevo/domain/api/shift';
import { getCancellationBlock } from '@relevo/domain/cancellation';
import { formatMoney } from '@relevo/domain/format';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useBookingFlow } from '@/hooks/useBookingFlow';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { useOffline } from '@/state/connection';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { FormError } from '../form/FormError';
import { Footer } from '../layout/Footer';
import { TextButton } from '../TextButton';
import { formatCancellationTerms } from './booking-text';
import { FullShiftFooter } from './FullShiftFooter';
import { TravelWarnings } from './TravelWarnings';

function BookedFooter({ booking }: { booking: Booking }): ReactNode {
  const { t, locale } = useText();
  const navigation = useNavigation();
  const now = useNow();
  const isCancellable = getCancellationBlock(booking, now) === null;
  return (
    <Footer>
      <Callout tone="good" icon={CircleCheck} title={t('bookings.book.booked')}>
        {isCancellable ? formatCancellationTerms(booking, now, locale) : t('bookings.book.bookedBody')}
      </Callout>
      <Button
        label={t('bookings.book.viewBooking')}
        onPress={() => navigation.navigate('Booking', { id: booking.id })}
      />
    </Footer>
  );
}

export function BookingFooter({ shift }: { shift: Shift }): ReactNode {
  const { t, locale, explain } = useText();
  const navigation = useNavigation();
  const now = useNow();
  const isOffline = useOffline();
  const { booking, block, travelWarnings, isPending, isUnconfirmed, error, submitBooking } =
    useBookingFlow(shift);

  if (booking) return <BookedFooter booking={booking} />;
  if (block?.code === 'full') return <FullShiftFooter shift={shift} message={block.wording[locale]} />;

  function getButtonNote(): string | undefined {
    if (isUnconfirmed) return undefined;
    if (block) return block.wording[locale];
    if (isOffline) return t('common.needsConnection');
    return formatCancellationTerms({ shift, freeCancel: false }, now, locale);
  }

  return (
    <Footer>
      {isUnconfirmed && (
        <Callout tone="info" icon={Hourglass} title={t('bookings.book.unconfirmedTitle')}>
          {t('bookings.book.unconfirmedBody')}
        </Callout>
      )}
      {!block && !isUnconfirmed && <TravelWarnings warnings={travelWarnings} />}
      {!block && error && <FormError error={explain(error)} />}
      <Button
        label={t('bookings.book.action', { amount: formatMoney(shift.estimatedCents, locale) })}
        loading={isPending}
        disabled={block !== null || isOffline}
        note={getButtonNote()}
        onPress={submitBooking}
      />
      {block?.code === 'not_verified' && (
        <TextButton label={t('bookings.book.getVerified')} onPress={() => navigation.navigate('Roles')} />
      )}
      {block?.code === 'deletion_pending' && (
        <TextButton
          label={t('bookings.book.reviewDeletion')}
          onPress={() => navigation.navigate('Deletion')}
        />
      )}
      <DoubleTapGuard />
    </Footer>
  );
}
