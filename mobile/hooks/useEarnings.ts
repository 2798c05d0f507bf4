import type { Page } from '@relevo/domain/api/common';
import type { EarningsSummary, Payout, PayoutDetail } from '@relevo/domain/api/payouts';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchEarnings, fetchPayout } from '@/services/earnings.service';

interface EarningsPage extends Page<Payout> {
  summary: EarningsSummary;
}

async function fetchEarningsPage(cursor: string | null): Promise<EarningsPage> {
  const { payouts, ...summary } = await fetchEarnings(cursor);
  return { ...payouts, summary };
}

export function useEarnings(): UseInfiniteQueryResult<InfiniteData<EarningsPage>> {
  return useInfiniteQuery({
    queryKey: ['earnings', 'overview'],
    queryFn: ({ pageParam }) => fetchEarningsPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { saved: true },
  });
}

export function usePayout(payoutId: string): UseQueryResult<PayoutDetail> {
  return useQuery({ queryKey: ['earnings', 'payout', payoutId], queryFn: () => fetchPayout(payoutId) });
}
