import type { JoinWaitlistResponse, LeaveWaitlistResponse, WaitlistEntry } from '@relevo/domain/api/waitlist';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { onShiftPulses } from '@/services/live.service';
import { fetchWaitlistEntries, joinWaitlist, leaveWaitlist } from '@/services/waitlist.service';
import { refreshTopics } from '@/state/query-client';
import { showToast } from '@/state/toast';
import { useText } from './useText';

/** The worker's waitlist entries. Refetched when one of their shifts reopens, fills or is edited. */
export function useWaitlistEntries(): UseQueryResult<WaitlistEntry[]> {
  const query = useQuery({ queryKey: ['waitlist'], queryFn: fetchWaitlistEntries, meta: { saved: true } });
  const entries = query.data;
  useEffect(() => {
    const shiftIds = new Set(entries?.map((entry) => entry.shift.id));
    return onShiftPulses((pulses) => {
      if (pulses.some((pulse) => shiftIds.has(pulse.id))) void refreshTopics('waitlist');
    });
  }, [entries]);
  return query;
}

export function useJoinWaitlist(): UseMutationResult<JoinWaitlistResponse, Error, string> {
  return useMutation({
    mutationFn: joinWaitlist,
    onSuccess: () => refreshTopics('waitlist'),
    onError: () => void refreshTopics('shifts', 'bookings'),
  });
}

export function useLeaveWaitlist(): UseMutationResult<LeaveWaitlistResponse, Error, string> {
  const { t } = useText();
  return useMutation({
    mutationFn: leaveWaitlist,
    async onSuccess({ bookingId }) {
      await refreshTopics('waitlist', 'bookings');
      if (bookingId) showToast(t('bookings.waitlist.bookedBeforeLeaving'), 'info');
      else showToast(t('bookings.waitlist.leaveSuccess'));
    },
  });
}
