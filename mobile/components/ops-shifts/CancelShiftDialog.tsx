import type { OpsShift } from '@relevo/domain/api/ops-shifts';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useCancelShift } from '@/hooks/useOpsShifts';
import { useText } from '@/hooks/useText';
import { showToast } from '@/state/toast';
import { Callout } from '../Callout';
import { ReasonDialog } from '../overlay/ReasonDialog';

export function CancelShiftDialog({ shift, onClose }: { shift: OpsShift; onClose: () => void }): ReactNode {
  const { t } = useText();
  const mutation = useCancelShift(shift.id);
  const bookedCount = shift.roster.filter((entry) => entry.status === 'booked').length;
  const hasCheckIn = shift.roster.some((entry) => entry.checkInAt !== null);

  async function handleConfirm(reason: string): Promise<void> {
    await mutation.mutateAsync(reason);
    showToast(t('opsShifts.cancel.success'));
  }

  return (
    <ReasonDialog
      destructive
      icon={CalendarX}
      title={t('opsShifts.cancel.title')}
      consequence={
        bookedCount > 0
          ? t('opsShifts.cancel.consequence', { count: bookedCount })
          : t('opsShifts.cancel.consequenceWithoutBookings')
      }
      fieldLabel={t('opsShifts.cancel.reason')}
      confirmLabel={t('opsShifts.cancel.action')}
      keepLabel={t('opsShifts.cancel.dismiss')}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      {hasCheckIn && <Callout tone="warning">{t('opsShifts.cancel.checkedInNotice')}</Callout>}
    </ReasonDialog>
  );
}
