import type { RosterEntry } from '@relevo/domain/api/ops-shifts';
import type { TodaySummary } from '@relevo/domain/api/ops-today';
import type { AttendanceFilter } from '@relevo/domain/ops-today';
import { DAY_MS, epochMs, SECOND_MS } from '@relevo/domain/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchAttendance, fetchTodaySummary } from '@/services/ops-today.service';
import { refreshTopics } from '@/state/query-client';
import { serverNow } from '@/state/server-clock';
import { usePages, type Pages } from './usePages';

/** Exceeds the error of `serverNow`, so the refetch reaches the server after `expiresAt`. */
const CLOCK_MARGIN_MS = 2 * SECOND_MS;

export function refreshToday(): Promise<void> {
  return refreshTopics(
    'ops-today',
    'ops-shifts',
    'ops-verifications',
    'ops-timesheets',
    'ops-reviews',
    'ops-payouts',
  );
}

/** No write occurs when a worker becomes late, so this also refetches at the summary's `expiresAt`. */
export function useTodaySummary(): UseQueryResult<TodaySummary> {
  const query = useQuery({ queryKey: ['ops-today', 'summary'], queryFn: fetchTodaySummary });
  const expiresAt = query.data?.expiresAt;
  useEffect(() => {
    if (!expiresAt) return undefined;
    // setTimeout fires immediately when its delay overflows 32 bits.
    const delayMs = Math.min(epochMs(expiresAt) - serverNow() + CLOCK_MARGIN_MS, DAY_MS);
    const timer = setTimeout(() => void refreshTopics('ops-today', 'ops-shifts', 'ops-timesheets'), delayMs);
    return () => clearTimeout(timer);
  }, [expiresAt, query.dataUpdatedAt]);
  return query;
}

export function useAttendanceList(state: AttendanceFilter): Pages<RosterEntry> {
  return usePages(['ops-today', 'attendance', state], (cursor) => fetchAttendance(state, cursor));
}
