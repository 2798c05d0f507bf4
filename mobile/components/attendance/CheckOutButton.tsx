import type { Booking } from '@relevo/domain/api/booking';
import { formatDuration, formatMoney } from '@relevo/domain/format';
import { payCents } from '@relevo/domain/pay';
import { minutesBetween, SECOND_MS } from '@relevo/domain/time';
import { getWorkedMinutes } from '@relevo/domain/timesheet';
import Clock from 'lucide-react-native/icons/clock';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { useCheckOut } from '@/hooks/useCheckOut';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { useOffline } from '@/state/connection';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { LabelValueRow } from '../LabelValueRow';
import { ConfirmDialog } from '../overlay/ConfirmDialog';

interface Props {
  booking: Booking;
  onCheckedOut: () => void;
}

function CheckOutDialog({ booking, onCheckedOut, onClose }: Props & { onClose: () => void }): ReactNode {
  const { t, locale, explain } = useText();
  const now = useNow(SECOND_MS);
  const { mutate, isPending, error } = useCheckOut(booking.id, onCheckedOut);
  const workedMinutes = getWorkedMinutes({ ...booking, checkOutAt: new Date(now).toISOString() });
  const remainingMinutes = minutesBetween(now, booking.shift.endAt);

  return (
    <ConfirmDialog
      icon={LogOut}
      title={t('attendance.checkOut.title')}
      consequence={t('attendance.checkOut.consequence')}
      confirmLabel={t(error ? 'common.retry' : 'attendance.checkOut.confirm')}
      keepLabel={t('attendance.checkOut.dismiss')}
      busy={isPending}
      error={error ? t('attendance.checkOut.error', { cause: explain(error) }) : undefined}
      onConfirm={mutate}
      onClose={onClose}
    >
      <LabelValueRow label={t('attendance.hours.worked')} value={formatDuration(workedMinutes)} />
      <LabelValueRow
        label={t('attendance.pay.pending')}
        value={formatMoney(payCents(workedMinutes, booking.shift.rateCents), locale)}
      />
      {remainingMinutes > 0 && !error && (
        <Callout tone="warning" icon={Clock}>
          {t('attendance.checkOut.early', { duration: formatDuration(remainingMinutes) })}
        </Callout>
      )}
    </ConfirmDialog>
  );
}

export function CheckOutButton({ booking, onCheckedOut }: Props): ReactNode {
  const { t } = useText();
  const isOffline = useOffline();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function handleCheckedOut(): void {
    setIsDialogOpen(false);
    onCheckedOut();
  }

  return (
    <>
      <Button
        icon={LogOut}
        label={t('attendance.checkOut.action')}
        disabled={isOffline}
        note={isOffline ? t('attendance.checkOut.offline') : undefined}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <CheckOutDialog
          booking={booking}
          onCheckedOut={handleCheckedOut}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
