import { z } from 'zod';
import { pageQuery } from './common';

export const bookingListQuerySchema = pageQuery.extend({
  tab: z.enum(['upcoming', 'past']).default('upcoming'),
});
export type BookingListQuery = z.infer<typeof bookingListQuerySchema>;
export type BookingTab = BookingListQuery['tab'];
