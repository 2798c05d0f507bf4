import type { WorkQueue } from '@relevo/domain/ops-today';
import { useQuery } from '@tanstack/react-query';
import { fetchWaitingCount } from '@/services/ops-today.service';

export type WorkQueueTab = 'OpsVerify' | 'OpsTimesheets' | 'OpsPayouts' | 'OpsReviews';

/** Each count is keyed by its own queue's topic, so a change refetches only that count. */
function useWaitingCount(queue: WorkQueue): number | undefined {
  const query = useQuery({
    queryKey: [`ops-${queue}`, 'waiting-count'],
    queryFn: () => fetchWaitingCount(queue),
  });
  return query.data?.waitingCount;
}

/** The number of waiting items for each operations tab. A count is undefined until it has loaded. */
export function useWaitingCounts(): Record<WorkQueueTab, number | undefined> {
  return {
    OpsVerify: useWaitingCount('verifications'),
    OpsTimesheets: useWaitingCount('timesheets'),
    OpsPayouts: useWaitingCount('payouts'),
    OpsReviews: useWaitingCount('reviews'),
  };
}
