import type { BookingDetail } from '@relevo/domain/api/attendance';
import type { BookingTab } from '@relevo/domain/api/booking-list';
import type { Page } from '@relevo/domain/api/common';
import type { WorkerDetail } from '@relevo/domain/api/ops-workers';
import type { LedgerEntry } from '@relevo/domain/api/reputation';
import type { WorkerSummary } from '@relevo/domain/api/user';
import type { RoleId } from '@relevo/domain/roles';
import { call } from './client';

const SECTION_PAGE_SIZE = 10;

export const searchWorkers = (search: string, cursor: string | null): Promise<Page<WorkerSummary>> =>
  call('GET', '/ops/workers', { query: { search, cursor } });

export const fetchWorker = (workerId: string): Promise<WorkerDetail> =>
  call('GET', `/ops/workers/${workerId}`);

export const fetchWorkerBookings = (
  workerId: string,
  tab: BookingTab,
  cursor: string | null,
): Promise<Page<BookingDetail>> =>
  call('GET', `/ops/workers/${workerId}/bookings`, { query: { tab, cursor, limit: SECTION_PAGE_SIZE } });

export const fetchWorkerLedger = (workerId: string, cursor: string | null): Promise<Page<LedgerEntry>> =>
  call('GET', `/ops/workers/${workerId}/ledger`, { query: { cursor, limit: SECTION_PAGE_SIZE } });

export const revokeRole = (workerId: string, roleId: RoleId, reason: string): Promise<WorkerDetail> =>
  call('POST', `/ops/workers/${workerId}/roles/${roleId}/revoke`, { body: { reason } });
