import type { JoinWaitlistResponse, LeaveWaitlistResponse, WaitlistEntry } from '@relevo/domain/api/waitlist';
import { fetchAllPages } from './all-pages';
import { call } from './client';

export const fetchWaitlistEntries = (): Promise<WaitlistEntry[]> => fetchAllPages('/waitlist');

export const joinWaitlist = (shiftId: string): Promise<JoinWaitlistResponse> =>
  call('POST', `/shifts/${shiftId}/waitlist`);

export const leaveWaitlist = (shiftId: string): Promise<LeaveWaitlistResponse> =>
  call('DELETE', `/shifts/${shiftId}/waitlist`);
