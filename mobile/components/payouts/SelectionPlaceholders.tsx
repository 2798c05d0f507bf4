import type { PayoutStatus } from '@relevo/domain/statuses';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useOpsPayouts } from '@/hooks/useOpsPayouts';
import { itemsOf } from '@/hooks/usePages';
import { usePayoutBatches } from '@/hooks/usePayoutBatches';
import { useText } from '@/hooks/useText';
import { EmptyState } from '../states/EmptyState';

export function NoPayoutSelected({ status }: { status: PayoutStatus | undefined }): ReactNode {
  const { t } = useText();
  const payouts = itemsOf(useOpsPayouts(status).data);
  if (payouts.length === 0) return null;
  return (
    <EmptyState
      icon={Wallet}
      title={t('opsPayouts.noSelection.title')}
      body={t('opsPayouts.noSelection.body')}
    />
  );
}

export function NoBatchSelected(): ReactNode {
  const { t } = useText();
  const batches = itemsOf(usePayoutBatches().data);
  if (batches.length === 0) return null;
  return (
    <EmptyState
      icon={FileSpreadsheet}
      title={t('opsPayouts.batch.noSelection.title')}
      body={t('opsPayouts.batch.noSelection.body')}
    />
  );
}
