import { z } from 'zod';
import { id } from './common';
import { shift } from './shift';

/** `position` starts at 1. */
export const waitlistEntrySchema = z.object({ id, position: z.int(), shift });
export type WaitlistEntry = z.infer<typeof waitlistEntrySchema>;

export const joinWaitlistResponseSchema = waitlistEntrySchema.pick({ position: true });
export type JoinWaitlistResponse = z.infer<typeof joinWaitlistResponseSchema>;

export const leaveWaitlistResponseSchema = z.object({
  position: z.null(),
  /** Set if the worker holds the shift, as when the waitlist booked it just before they left. */
  bookingId: id.nullable(),
});
export type LeaveWaitlistResponse = z.infer<typeof leaveWaitlistResponseSchema>;
