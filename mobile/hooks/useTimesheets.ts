import type { Booking } from '@relevo/domain/api/booking';
import type {
  ApprovalRequest,
  AttendanceRequest,
  BulkApprovalRequest,
  BulkApprovalResult,
  Timesheet,
  TimesheetTab,
} from '@relevo/domain/api/timesheet';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { ApiError } from '@/services/api-error';
import {
  approveTimesheet,
  approveTimesheets,
  fetchTimesheet,
  fetchTimesheets,
  markNoShow,
  recordAttendance,
} from '@/services/timesheets.service';
import { refreshTopics } from '@/state/query-client';
import { showToast } from '@/state/toast';
import { usePages, type Pages } from './usePages';

export function useTimesheets(tab: TimesheetTab): Pages<Timesheet> {
  return usePages(['ops-timesheets', 'list', tab], (cursor) => fetchTimesheets(tab, cursor));
}

export function useTimesheet(bookingId: string): UseQueryResult<Timesheet> {
  return useQuery({
    queryKey: ['ops-timesheets', 'detail', bookingId],
    queryFn: () => fetchTimesheet(bookingId),
  });
}

/** Also runs after a failure, because a 409 means that the displayed booking is stale. */
function invalidateAttendanceQueries(): void {
  void refreshTopics('ops-timesheets', 'ops-today', 'ops-shifts', 'ops-payouts', 'ops-history');
}

export function useApproveTimesheet(bookingId: string): UseMutationResult<Booking, Error, ApprovalRequest> {
  return useMutation({
    mutationFn: (request) => approveTimesheet(bookingId, request),
    onError(error) {
      // After a conflict the refetch unmounts the form, and its inline error with it.
      if (error instanceof ApiError && error.status === 409) showToast(error.message, 'bad');
    },
    onSettled: invalidateAttendanceQueries,
  });
}

export function useApproveTimesheets(): UseMutationResult<BulkApprovalResult, Error, BulkApprovalRequest> {
  return useMutation({ mutationFn: approveTimesheets, onSettled: invalidateAttendanceQueries });
}

export function useMarkNoShow(bookingId: string): UseMutationResult<Booking, Error, void> {
  return useMutation({ mutationFn: () => markNoShow(bookingId), onSettled: invalidateAttendanceQueries });
}

export function useRecordAttendance(bookingId: string): UseMutationResult<Booking, Error, AttendanceRequest> {
  return useMutation({
    mutationFn: (request) => recordAttendance(bookingId, request),
    onSettled: invalidateAttendanceQueries,
  });
}
