import { z } from 'zod';
import { id } from './common';

/** One worker's relation to one shift. */
export const bookingStateSchema = z.object({
  /** Why the worker cannot book. Null if they can, or if they already hold the shift. */
  blocked: z.object({ code: z.string(), message: z.string() }).nullable(),
  bookingId: id.nullable(),
  waitlistPosition: z.int().nullable(),
});
export type BookingState = z.infer<typeof bookingStateSchema>;
