import type { Page } from '@relevo/domain/api/common';
import type {
  OpsShift,
  PostedShift,
  Reach,
  ReachQuery,
  RosterMessageResult,
  ShiftFilter,
  ShiftPatch,
  ShiftPosting,
} from '@relevo/domain/api/ops-shifts';
import type { Shift } from '@relevo/domain/api/shift';
import { call } from './client';

export const fetchOpsShifts = (filter: ShiftFilter, cursor: string | null): Promise<Page<Shift>> =>
  call('GET', '/ops/shifts', { query: { ...filter, cursor } });

export const fetchOpsShift = (shiftId: string): Promise<OpsShift> => call('GET', `/ops/shifts/${shiftId}`);

export const fetchReach = (query: ReachQuery): Promise<Reach> => call('GET', '/ops/reach', { query });

export const postShifts = (posting: ShiftPosting, idempotencyKey: string): Promise<PostedShift> =>
  call('POST', '/ops/shifts', { body: posting, headers: { 'Idempotency-Key': idempotencyKey } });

export const editShift = (shiftId: string, patch: ShiftPatch): Promise<Shift> =>
  call('PATCH', `/ops/shifts/${shiftId}`, { body: patch });

export const cancelShift = (shiftId: string, reason: string): Promise<Shift> =>
  call('POST', `/ops/shifts/${shiftId}/cancel`, { body: { reason } });

export const sendRosterMessage = (shiftId: string, message: string): Promise<RosterMessageResult> =>
  call('POST', `/ops/shifts/${shiftId}/message`, { body: { message } });
