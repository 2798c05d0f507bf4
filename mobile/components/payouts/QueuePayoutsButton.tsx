import { formatMoney } from '@relevo/domain/format';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { usePayoutOverview, useQueuePayouts } from '@/hooks/useOpsPayouts';
import { useText } from '@/hooks/useText';
import { useOffline } from '@/state/connection';
import { Button } from '../Button';

/** Queues `bookingIds`, or every approved timesheet if omitted. Renders nothing when there is nothing to queue. */
export function QueuePayoutsButton({ bookingIds }: { bookingIds?: string[] }): ReactNode {
  const { t, locale } = useText();
  const isOffline = useOffline();
  const queueable = usePayoutOverview().data?.queueable;
  const mutation = useQueuePayouts(bookingIds);
  if (!queueable || queueable.payoutCount === 0) return null;

  const amount = formatMoney(queueable.amountCents, locale);
  return (
    <Button
      compact
      variant="tinted"
      icon={Wallet}
      label={bookingIds ? t('opsPayouts.queue.selected') : t('opsPayouts.queue.all', { amount })}
      loading={mutation.isPending}
      disabled={isOffline}
      note={isOffline ? t('common.needsConnection') : undefined}
      onPress={mutation.mutate}
    />
  );
}
