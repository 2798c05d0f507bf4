import type { BookingDetail } from '@relevo/domain/api/attendance';
import type { BookingTab } from '@relevo/domain/api/booking-list';
import type { WorkerDetail } from '@relevo/domain/api/ops-workers';
import type { LedgerEntry } from '@relevo/domain/api/reputation';
import type { WorkerSummary } from '@relevo/domain/api/user';
import type { RoleId } from '@relevo/domain/roles';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  fetchWorker,
  fetchWorkerBookings,
  fetchWorkerLedger,
  revokeRole,
  searchWorkers,
} from '@/services/ops-workers.service';
import { refreshTopics } from '@/state/query-client';
import { usePages, type Pages } from './usePages';

export const useWorkerSearch = (search: string): Pages<WorkerSummary> =>
  usePages(['ops-workers', 'search', search], (cursor) => searchWorkers(search, cursor));

export const useWorker = (workerId: string): UseQueryResult<WorkerDetail> =>
  useQuery({ queryKey: ['ops-workers', 'detail', workerId], queryFn: () => fetchWorker(workerId) });

// Every booking, cancellation and attendance change signals `ops-shifts`.
export const useWorkerBookings = (workerId: string, tab: BookingTab): Pages<BookingDetail> =>
  usePages(['ops-shifts', 'worker-bookings', workerId, tab], (cursor) =>
    fetchWorkerBookings(workerId, tab, cursor),
  );

export const useWorkerLedger = (workerId: string): Pages<LedgerEntry> =>
  usePages(['ops-workers', 'ledger', workerId], (cursor) => fetchWorkerLedger(workerId, cursor));

/** The mutation's variable is the reason. */
export function useRevokeRole(
  workerId: string,
  roleId: RoleId,
): UseMutationResult<WorkerDetail, Error, string> {
  return useMutation({
    mutationFn: (reason) => revokeRole(workerId, roleId, reason),
    onSuccess: () => refreshTopics('ops-workers', 'ops-shifts', 'ops-history'),
  });
}
