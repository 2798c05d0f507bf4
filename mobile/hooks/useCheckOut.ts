import type { Booking } from '@relevo/domain/api/booking';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { postCheckOut } from '@/services/attendance.service';
import { cacheAttendanceResponse } from './useBookingDetail';

/** Calls `onCheckedOut` only after the server has confirmed the check-out. */
export function useCheckOut(
  bookingId: string,
  onCheckedOut: () => void,
): UseMutationResult<Booking, Error, void> {
  return useMutation({
    mutationFn: () => postCheckOut(bookingId),
    onSuccess(booking) {
      cacheAttendanceResponse(booking);
      onCheckedOut();
    },
  });
}
