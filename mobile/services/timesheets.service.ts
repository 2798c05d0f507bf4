import type { Booking } from '@relevo/domain/api/booking';
import type { Page } from '@relevo/domain/api/common';
import type {
  ApprovalRequest,
  AttendanceRequest,
  BulkApprovalRequest,
  BulkApprovalResult,
  Timesheet,
  TimesheetTab,
} from '@relevo/domain/api/timesheet';
import { call } from './client';

export const fetchTimesheets = (tab: TimesheetTab, cursor: string | null): Promise<Page<Timesheet>> =>
  call('GET', '/ops/timesheets', { query: { tab, cursor } });

export const fetchTimesheet = (bookingId: string): Promise<Timesheet> =>
  call('GET', `/ops/timesheets/${encodeURIComponent(bookingId)}`);

export const approveTimesheet = (bookingId: string, body: ApprovalRequest): Promise<Booking> =>
  call('POST', `/ops/timesheets/${bookingId}/approve`, { body });

export const approveTimesheets = (body: BulkApprovalRequest): Promise<BulkApprovalResult> =>
  call('POST', '/ops/timesheets/approve', { body });

export const markNoShow = (bookingId: string): Promise<Booking> =>
  call('POST', `/ops/timesheets/${bookingId}/no-show`);

export const recordAttendance = (bookingId: string, body: AttendanceRequest): Promise<Booking> =>
  call('POST', `/ops/timesheets/${bookingId}/attendance`, { body });
