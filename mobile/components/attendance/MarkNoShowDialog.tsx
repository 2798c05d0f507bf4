import type { Booking } from '@relevo/domain/api/booking';
import { RELIABILITY_CHANGE } from '@relevo/domain/reputation';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { useMarkNoShow } from '@/hooks/useTimesheets';
import { showToast } from '@/state/toast';
import { Callout } from '../Callout';
import { ConfirmDialog } from '../overlay/ConfirmDialog';

interface Props {
  booking: Booking;
  workerName: string | null;
  onClose: () => void;
}

export function MarkNoShowDialog({ booking, workerName, onClose }: Props): ReactNode {
  const { t, explain, formatUserName } = useText();
  const { mutate, isPending, error } = useMarkNoShow(booking.id);
  const name = formatUserName(workerName);

  function handleSuccess(): void {
    showToast(t('opsTimesheets.noShow.success', { name }));
    onClose();
  }

  return (
    <ConfirmDialog
      destructive
      icon={UserX}
      title={t('opsTimesheets.noShow.title', { name })}
      consequence={t('opsTimesheets.noShow.consequence', { points: -RELIABILITY_CHANGE.no_show })}
      confirmLabel={t('opsTimesheets.noShow.confirm')}
      busy={isPending}
      error={error ? explain(error) : undefined}
      onConfirm={() => mutate(undefined, { onSuccess: handleSuccess })}
      onClose={onClose}
    >
      {booking.checkInAt !== null && (
        <Callout tone="warning" icon={TriangleAlert}>
          {t('opsTimesheets.noShow.hasCheckIn')}
        </Callout>
      )}
    </ConfirmDialog>
  );
}
