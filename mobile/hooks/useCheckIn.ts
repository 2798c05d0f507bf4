import type { Booking } from '@relevo/domain/api/booking';
import { getCheckInDistanceM } from '@relevo/domain/check-in';
import { useMutation, useMutationState, type MutationState } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getCurrentLocation } from '@/device/location';
import type { LocationFailure } from '@/device/location-result';
import { hasCode } from '@/services/api-error';
import { postCheckIn } from '@/services/attendance.service';
import { cacheAttendanceResponse } from './useBookingDetail';

type CheckInOutcome =
  | { status: 'checked_in' | LocationFailure }
  | { status: 'too_far' | 'too_early'; message: string; distanceM: number; accuracyM: number | null };

export interface CheckIn {
  startCheckIn: () => void;
  isPending: boolean;
  outcome: CheckInOutcome | undefined;
  error: Error | null;
}

async function attemptCheckIn(booking: Booking): Promise<CheckInOutcome> {
  const location = await getCurrentLocation();
  if (location.status !== 'located') return location;

  const { position } = location;
  const fix = { distanceM: getCheckInDistanceM(position, booking.shift.site), accuracyM: position.accuracyM };
  try {
    cacheAttendanceResponse(await postCheckIn(booking.id, position));
    void notificationAsync(NotificationFeedbackType.Success);
    return { status: 'checked_in' };
  } catch (error) {
    if (hasCode(error, 'too_far')) return { status: 'too_far', message: error.message, ...fix };
    if (hasCode(error, 'too_early')) return { status: 'too_early', message: error.message, ...fix };
    throw error;
  }
}

/** Attempts are shared by mutation key, so Active shift displays one that was started from My shifts. */
export function useCheckIn(booking: Booking): CheckIn {
  const mutationKey = ['check-in', booking.id];
  const { mutate } = useMutation({ mutationKey, mutationFn: () => attemptCheckIn(booking) });
  const latestAttempt = useMutationState<MutationState<CheckInOutcome>>({ filters: { mutationKey } }).at(-1);
  return {
    startCheckIn: mutate,
    isPending: latestAttempt?.status === 'pending',
    outcome: latestAttempt?.data,
    error: latestAttempt?.error ?? null,
  };
}
