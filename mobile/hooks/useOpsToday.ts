import type { RosterEntry } from '@relevo/domain/api/ops-shifts';
import type { TodaySummary } from '@relevo/domain/api/ops-today';
import type { AttendanceFilter } from '@relevo/domain/ops-today';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchAttendance, fetchTodaySummary } from '@/services/ops-today.service';
import { refreshTopics } from '@/state/query-client';
import { usePages, type Pages } from './usePages';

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

export function useTodaySummary(): UseQueryResult<TodaySummary> {
  return useQuery({ queryKey: ['ops-today', 'summary'], queryFn: fetchTodaySummary });
}

export function useAttendanceList(state: AttendanceFilter): Pages<RosterEntry> {
  return usePages(['ops-today', 'attendance', state], (cursor) => fetchAttendance(state, cursor));
}
