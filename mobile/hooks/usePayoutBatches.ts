import type { OutcomeInput, PayoutAttempt, PayoutBatch } from '@relevo/domain/api/ops-payouts';
import { getBatchFileName } from '@relevo/domain/payouts';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { shareFile } from '@/device/share-file';
import {
  createBatch,
  downloadBatchCsv,
  fetchBatch,
  fetchBatchAttempts,
  fetchBatches,
  recordBatchOutcome,
} from '@/services/ops-payouts.service';
import { refreshTopics } from '@/state/query-client';
import { showToast } from '@/state/toast';
import { usePages, type Pages } from './usePages';
import { useText } from './useText';

async function saveBatchCsv(batch: PayoutBatch): Promise<void> {
  await shareFile(getBatchFileName(batch.batchNumber), await downloadBatchCsv(batch.id));
}

export function usePayoutBatches(): Pages<PayoutBatch> {
  return usePages(['ops-payouts', 'batches'], fetchBatches);
}

export function usePayoutBatch(batchId: string): UseQueryResult<PayoutBatch> {
  return useQuery({ queryKey: ['ops-payouts', 'batch', batchId], queryFn: () => fetchBatch(batchId) });
}

export function useBatchAttempts(batchId: string): Pages<PayoutAttempt> {
  return usePages(['ops-payouts', 'batch-attempts', batchId], (cursor) =>
    fetchBatchAttempts(batchId, cursor),
  );
}

/** Succeeds once the batch exists. A failed download shows a toast, and can be repeated from the batch. */
export function useExportBatch(): UseMutationResult<PayoutBatch, Error, void> {
  const { t, explain } = useText();
  return useMutation({
    mutationFn: createBatch,
    async onSuccess(batch) {
      try {
        await saveBatchCsv(batch);
      } catch (error) {
        showToast(t('opsPayouts.export.downloadFailed', { reason: explain(error) }), 'bad');
      }
    },
    onSettled: () => refreshTopics('ops-payouts'),
  });
}

export function useDownloadBatch(batch: PayoutBatch): UseMutationResult<void, Error, void> {
  return useMutation({ mutationFn: () => saveBatchCsv(batch) });
}

export function useRecordBatchOutcome(batchId: string): UseMutationResult<PayoutBatch, Error, OutcomeInput> {
  return useMutation({
    mutationFn: (outcome) => recordBatchOutcome(batchId, outcome),
    onSettled: () => refreshTopics('ops-payouts'),
  });
}
