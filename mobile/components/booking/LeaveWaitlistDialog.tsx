import type { WaitlistEntry } from '@relevo/domain/api/waitlist';
import ListX from 'lucide-react-native/icons/list-x';
import type { ReactNode } from 'react';
import { useText } from '@/hooks/useText';
import { useLeaveWaitlist } from '@/hooks/useWaitlist';
import { ConfirmDialog } from '../overlay/ConfirmDialog';

interface Props {
  entry: WaitlistEntry;
  onClose: () => void;
}

export function LeaveWaitlistDialog({ entry, onClose }: Props): ReactNode {
  const { t, explain } = useText();
  const mutation = useLeaveWaitlist();
  return (
    <ConfirmDialog
      destructive
      icon={ListX}
      title={t('bookings.waitlist.leaveTitle')}
      consequence={t('bookings.waitlist.leaveBody', {
        position: entry.position,
        site: entry.shift.site.name,
      })}
      confirmLabel={t('bookings.waitlist.leave')}
      keepLabel={t('bookings.waitlist.stay')}
      busy={mutation.isPending}
      error={mutation.error ? explain(mutation.error) : undefined}
      onConfirm={() => mutation.mutate(entry.shift.id, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
