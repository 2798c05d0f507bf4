import type { Booking } from '@relevo/domain/api/booking';
import type { Shift } from '@relevo/domain/api/shift';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import type { Translate } from '@/locales';
import { navigationRef } from '@/navigation/links';
import { hasCode, isRejection } from '@/services/api-error';
import { bookShift, fetchUpcomingBookings } from '@/services/bookings.service';
import { useBookingAttempt, useBookingRequest } from '@/state/booking-attempt';
import { refreshTopics } from '@/state/query-client';
import { showToast } from '@/state/toast';
import { useText } from './useText';
import { updateUpcomingBookings } from './useUpcomingBookings';

interface BookingResult {
  booking: Booking;
  /** True if the first response was lost and a later request established the outcome. */
  isRecovered: boolean;
}

const clearAttempt = (): void => useBookingAttempt.setState({ attempt: null });

async function bookWithRetry(shift: Shift): Promise<BookingResult> {
  try {
    return { booking: await bookShift(shift.id), isRecovered: false };
  } catch (error) {
    if (!hasCode(error, 'unreachable')) throw error;
    // The route is idempotent: if the first request succeeded, this one returns the same booking.
    return { booking: await bookShift(shift.id), isRecovered: true };
  }
}

function isShiftScreenOpen(shiftId: string): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  const params: { id?: string } | undefined = route?.params;
  return route?.name === 'Shift' && params?.id === shiftId;
}

/** Opens the confirmation on My shifts, or shows a toast if the worker has left the shift's screen. */
function confirmBooking({ booking, isRecovered }: BookingResult, t: Translate): void {
  updateUpcomingBookings(booking);
  clearAttempt();
  void notificationAsync(NotificationFeedbackType.Success);

  const shouldNavigate = isShiftScreenOpen(booking.shiftId);
  if (shouldNavigate) {
    navigationRef.navigate('Tabs', { screen: 'MyShifts', params: { bookedId: booking.id } }, { pop: true });
  }
  const site = booking.shift.site.name;
  if (isRecovered) showToast(t('bookings.book.recovered', { site }));
  else if (!shouldNavigate) showToast(t('bookings.book.success', { site }));
}

export function useBookShift(): UseMutationResult<BookingResult, Error, Shift> {
  const { t } = useText();
  return useMutation({
    mutationFn: bookWithRetry,
    onMutate(shift) {
      useBookingRequest.setState({ isPending: true });
      useBookingAttempt.setState({ attempt: { shiftId: shift.id, siteName: shift.site.name } });
    },
    onSuccess: (result) => confirmBooking(result, t),
    onError(error) {
      if (!isRejection(error)) return;
      clearAttempt();
      void notificationAsync(NotificationFeedbackType.Warning);
      void refreshTopics('shifts', 'bookings', 'me');
    },
    onSettled: () => useBookingRequest.setState({ isPending: false }),
  });
}

/** Resolves a booking attempt whose outcome is unknown. If the check fails, reconnecting refetches it. */
export function useBookingRecovery(): void {
  const { t } = useText();
  const attempt = useBookingAttempt((state) => state.attempt);
  const isRequestPending = useBookingRequest((state) => state.isPending);
  const unresolvedAttempt = isRequestPending ? null : attempt;
  const { data: bookings } = useQuery({
    queryKey: ['bookings', 'recovery', unresolvedAttempt],
    queryFn: fetchUpcomingBookings,
    enabled: unresolvedAttempt !== null,
    gcTime: 0,
  });

  useEffect(() => {
    if (!unresolvedAttempt || !bookings) return;
    const booking = bookings.find(({ shiftId }) => shiftId === unresolvedAttempt.shiftId);
    if (booking) {
      confirmBooking({ booking, isRecovered: true }, t);
    } else {
      clearAttempt();
      showToast(t('bookings.book.notBooked', { site: unresolvedAttempt.siteName }), 'bad');
    }
  }, [unresolvedAttempt, bookings, t]);
}
