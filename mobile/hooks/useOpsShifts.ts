import type {
  OpsShift,
  PostedShift,
  Reach,
  RosterMessageResult,
  ShiftFilter,
  ShiftPatch,
  ShiftPosting,
} from '@relevo/domain/api/ops-shifts';
import type { Shift } from '@relevo/domain/api/shift';
import type { RoleId } from '@relevo/domain/roles';
import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getRandomValues } from 'expo-crypto';
import { useState } from 'react';
import {
  cancelShift,
  editShift,
  fetchOpsShift,
  fetchOpsShifts,
  fetchReach,
  postShifts,
  sendRosterMessage,
} from '@/services/ops-shifts.service';
import { refreshTopics } from '@/state/query-client';
import { usePages, type Pages } from './usePages';

function refreshShifts(): void {
  void refreshTopics('ops-shifts', 'ops-today', 'ops-history');
}

/** Avoids `randomUUID`, which browsers do not provide over plain HTTP. */
function createIdempotencyKey(): string {
  return getRandomValues(new Uint32Array(4)).join('-');
}

export function useOpsShifts(filter: ShiftFilter): Pages<Shift> {
  return usePages(['ops-shifts', 'list', filter], (cursor) => fetchOpsShifts(filter, cursor));
}

export function useOpsShift(shiftId: string | undefined): UseQueryResult<OpsShift> {
  return useQuery({
    queryKey: ['ops-shifts', 'detail', shiftId],
    queryFn: shiftId ? () => fetchOpsShift(shiftId) : skipToken,
  });
}

export function useReach(siteId: string | null, roleId: RoleId | null): UseQueryResult<Reach> {
  return useQuery({
    queryKey: ['ops-sites', 'reach', siteId, roleId],
    queryFn: siteId && roleId ? () => fetchReach({ siteId, roleId }) : skipToken,
  });
}

/** Uses one idempotency key while mounted, so a retry after a lost response cannot post twice. */
export function usePostShifts(): UseMutationResult<PostedShift, Error, ShiftPosting> {
  const [idempotencyKey] = useState(createIdempotencyKey);
  return useMutation({
    mutationFn: (posting) => postShifts(posting, idempotencyKey),
    onSettled: refreshShifts,
  });
}

export function useEditShift(shiftId: string): UseMutationResult<Shift, Error, ShiftPatch> {
  return useMutation({ mutationFn: (patch) => editShift(shiftId, patch), onSettled: refreshShifts });
}

export function useCancelShift(shiftId: string): UseMutationResult<Shift, Error, string> {
  return useMutation({ mutationFn: (reason) => cancelShift(shiftId, reason), onSettled: refreshShifts });
}

export function useSendRosterMessage(shiftId: string): UseMutationResult<RosterMessageResult, Error, string> {
  return useMutation({
    mutationFn: (message) => sendRosterMessage(shiftId, message),
    onSettled: refreshShifts,
  });
}
