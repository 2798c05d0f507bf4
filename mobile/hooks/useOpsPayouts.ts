import type {
  OpsPayout,
  OpsPayoutDetail,
  PayoutOutcomeInput,
  PayoutOverview,
  PayoutTotal,
} from '@relevo/domain/api/ops-payouts';
import { formatMoney } from '@relevo/domain/format';
import type { PayoutStatus } from '@relevo/domain/statuses';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  fetchOpsPayout,
  fetchOpsPayouts,
  fetchPayoutOverview,
  queueAllPayouts,
  queueBookingPayouts,
  recordPayoutOutcome,
  retryPayout,
} from '@/services/ops-payouts.service';
import { refreshTopics } from '@/state/query-client';
import { showToast } from '@/state/toast';
import { usePages, type Pages } from './usePages';
import { useText } from './useText';

export function usePayoutOverview(): UseQueryResult<PayoutOverview> {
  return useQuery({ queryKey: ['ops-payouts', 'overview'], queryFn: fetchPayoutOverview });
}

export function useOpsPayouts(status: PayoutStatus | undefined): Pages<OpsPayout> {
  return usePages(['ops-payouts', 'list', status], (cursor) => fetchOpsPayouts(status, cursor));
}

export function useOpsPayout(payoutId: string): UseQueryResult<OpsPayoutDetail> {
  return useQuery({ queryKey: ['ops-payouts', 'detail', payoutId], queryFn: () => fetchOpsPayout(payoutId) });
}

export function useQueuePayouts(bookingIds?: string[]): UseMutationResult<PayoutTotal, Error, void> {
  const { t, locale, explain } = useText();
  return useMutation({
    mutationFn: () => (bookingIds ? queueBookingPayouts(bookingIds) : queueAllPayouts()),
    onSuccess({ payoutCount, amountCents }) {
      const amount = formatMoney(amountCents, locale);
      if (payoutCount === 0) showToast(t('opsPayouts.queue.nothingQueued'), 'info');
      else showToast(t('opsPayouts.queue.success', { count: payoutCount, amount }));
    },
    onError: (error) => showToast(explain(error), 'bad'),
    onSettled: () => refreshTopics('ops-payouts', 'ops-timesheets'),
  });
}

export function useRecordPayoutOutcome(
  payoutId: string,
): UseMutationResult<OpsPayoutDetail, Error, PayoutOutcomeInput> {
  return useMutation({
    mutationFn: (outcome) => recordPayoutOutcome(payoutId, outcome),
    onSettled: () => refreshTopics('ops-payouts'),
  });
}

export function useRetryPayout(
  payoutId: string,
): UseMutationResult<OpsPayoutDetail, Error, { payoutEmail?: string }> {
  const { t } = useText();
  return useMutation({
    mutationFn: ({ payoutEmail }) => retryPayout(payoutId, payoutEmail),
    onSuccess: () => showToast(t('opsPayouts.retry.success')),
    onSettled: () => refreshTopics('ops-payouts'),
  });
}
