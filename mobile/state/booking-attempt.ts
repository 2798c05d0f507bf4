import { create } from 'zustand';
import { personalStore } from './stores';

interface BookingAttempt {
  shiftId: string;
  siteName: string;
}

/** The booking request whose outcome is not known yet. Persisted, so that it is still resolved after a restart. */
export const useBookingAttempt = personalStore<{ attempt: BookingAttempt | null }>('booking-attempt', {
  attempt: null,
});

/** Whether the attempt's request is still in flight. Not persisted, because a restart ends the request. */
export const useBookingRequest = create(() => ({ isPending: false }));
