import type { PayoutBatch } from '@relevo/domain/api/ops-payouts';
import { OUTCOME_STATUSES } from '@relevo/domain/payouts';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { useDownloadBatch, useRecordBatchOutcome } from '@/hooks/usePayoutBatches';
import { useText } from '@/hooks/useText';
import { useOffline } from '@/state/connection';
import { Button } from '../Button';
import { Footer } from '../layout/Footer';
import { ConfirmDialog } from '../overlay/ConfirmDialog';
import { OutcomeSheet } from './OutcomeSheet';

function DownloadDialog({ batch, onClose }: { batch: PayoutBatch; onClose: () => void }): ReactNode {
  const { t, explain } = useText();
  const mutation = useDownloadBatch(batch);
  return (
    <ConfirmDialog
      icon={Download}
      title={t('opsPayouts.download.title', { number: batch.batchNumber })}
      consequence={t('opsPayouts.download.body', { count: batch.statusCounts.queued })}
      confirmLabel={t('opsPayouts.download.confirm')}
      busy={mutation.isPending}
      error={mutation.error ? explain(mutation.error) : undefined}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

export function BatchActions({ batch }: { batch: PayoutBatch }): ReactNode {
  const { t } = useText();
  const isOffline = useOffline();
  const outcomeMutation = useRecordBatchOutcome(batch.id);
  const [activeDialog, setActiveDialog] = useState<'download' | 'outcome'>();
  const closeDialog = (): void => setActiveDialog(undefined);
  const hasQueuedRows = batch.statusCounts.queued > 0;
  const openCount = batch.statusCounts.queued + batch.statusCounts.sent;
  return (
    <>
      {openCount > 0 && (
        <Footer>
          {hasQueuedRows && (
            <Button
              compact
              variant="tinted"
              icon={Download}
              label={t('opsPayouts.download.button')}
              disabled={isOffline}
              onPress={() => setActiveDialog('download')}
            />
          )}
          <Button
            label={t('opsPayouts.batch.recordOutcome')}
            disabled={isOffline}
            note={isOffline ? t('common.needsConnection') : undefined}
            onPress={() => setActiveDialog('outcome')}
          />
        </Footer>
      )}
      {activeDialog === 'download' && <DownloadDialog batch={batch} onClose={closeDialog} />}
      {activeDialog === 'outcome' && (
        <OutcomeSheet
          subtitle={t('opsPayouts.batch.outcomeScope', { count: openCount, number: batch.batchNumber })}
          statuses={hasQueuedRows ? OUTCOME_STATUSES : ['paid', 'failed']}
          onSubmit={outcomeMutation.mutateAsync}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
