import type { Page } from '@relevo/domain/api/common';
import type { RosterEntry } from '@relevo/domain/api/ops-shifts';
import type { DirectoryCounts, TodaySummary, WaitingCount } from '@relevo/domain/api/ops-today';
import type { AttendanceFilter, WorkQueue } from '@relevo/domain/ops-today';
import { call } from './client';

export const fetchTodaySummary = (): Promise<TodaySummary> => call('GET', '/ops/today');

export const fetchAttendance = (state: AttendanceFilter, cursor: string | null): Promise<Page<RosterEntry>> =>
  call('GET', '/ops/attendance', { query: { state, cursor } });

export const fetchWaitingCount = (queue: WorkQueue): Promise<WaitingCount> =>
  call('GET', '/ops/waiting-count', { query: { queue } });

export const fetchDirectoryCounts = (): Promise<DirectoryCounts> => call('GET', '/ops/directory-counts');
