import type { Booking } from '@relevo/domain/api/booking';
import { isLateCancellation, previewLateCancellation } from '@relevo/domain/cancellation';
import { RELIABILITY_CHANGE, TIER_NAMES } from '@relevo/domain/reputation';
import { SECOND_MS } from '@relevo/domain/time';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactNode } from 'react';
import { useCancelBooking } from '@/hooks/useCancelBooking';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { Callout } from '../Callout';
import { ConfirmDialog } from '../overlay/ConfirmDialog';
import { ShiftSummary } from './ShiftSummary';

function PenaltyPreview(): ReactNode {
  const { t, locale } = useText();
  const worker = useMe();
  const preview = previewLateCancellation(worker);
  const title = t('bookings.cancel.reliabilityChange', { from: worker.reliability, to: preview.reliability });
  return (
    <Callout tone="warning" icon={TrendingDown} title={title}>
      {preview.tier === worker.tier
        ? t('bookings.cancel.tierKept', { points: RELIABILITY_CHANGE.completed })
        : t('bookings.cancel.tierLost', {
            from: TIER_NAMES[worker.tier][locale],
            to: TIER_NAMES[preview.tier][locale],
          })}
    </Callout>
  );
}

interface Props {
  booking: Booking;
  onClose: () => void;
}

export function CancelBookingDialog({ booking, onClose }: Props): ReactNode {
  const { t, explain } = useText();
  const cancellation = useCancelBooking();
  // The free-cancellation deadline can pass while the dialog is open.
  const isLate = isLateCancellation(booking, useNow(SECOND_MS));
  const freeMessage = t(booking.freeCancel ? 'bookings.book.freeAfterChange' : 'bookings.cancel.free');
  return (
    <ConfirmDialog
      destructive
      icon={CalendarX}
      title={t('bookings.cancel.title')}
      consequence={isLate ? t('bookings.cancel.late') : freeMessage}
      confirmLabel={t('bookings.cancel.confirm')}
      keepLabel={t('bookings.cancel.keep')}
      busy={cancellation.isPending}
      error={cancellation.error ? explain(cancellation.error) : undefined}
      onConfirm={() => cancellation.mutate(booking.id, { onSuccess: onClose })}
      onClose={onClose}
    >
      <ShiftSummary shift={booking.shift} />
      {isLate && <PenaltyPreview />}
    </ConfirmDialog>
  );
}
