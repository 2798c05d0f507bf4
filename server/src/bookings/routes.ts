import { bookingDetailSchema } from '@relevo/domain/api/attendance';
import { booking as bookingSchema } from '@relevo/domain/api/booking';
import { bookingListQuerySchema } from '@relevo/domain/api/booking-list';
import { idParams, pageOf } from '@relevo/domain/api/common';
import { notFound } from '@relevo/domain/refusal';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { bookShift } from './book-shift';
import { readBooking } from './booking-view';
import { createCalendarFile } from './calendar-file';
import { cancelBooking } from './cancel-booking';
import { listBookings } from './list-bookings';

export const registerBookingRoutes: Routes = (api, ctx) => {
  api.post(
    '/shifts/:id/book',
    {
      config: { access: 'worker' },
      schema: {
        summary: 'Book a shift, or return the existing booking of it',
        params: idParams,
        response: { 200: bookingSchema },
      },
    },
    ({ viewer, params }) => bookShift(ctx, { userId: viewer.user.id, shiftId: params.id, source: 'worker' }),
  );

  api.get(
    '/bookings',
    {
      config: { access: 'account' },
      schema: {
        summary: "List the caller's upcoming or past bookings",
        querystring: bookingListQuerySchema,
        response: { 200: pageOf(bookingDetailSchema) },
      },
    },
    ({ viewer, query }) => listBookings(ctx, viewer.user.id, query),
  );

  api.post(
    '/bookings/:id/cancel',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Cancel a booking, with a reliability penalty in the last 24 hours',
        params: idParams,
        response: { 200: bookingSchema },
      },
    },
    ({ viewer, params }) => cancelBooking(ctx, viewer.user.id, params.id),
  );

  api.get(
    '/bookings/:id/calendar.ics',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Download a booking as an iCalendar event',
        params: idParams,
        produces: ['text/calendar'],
        response: { 200: z.string() },
      },
    },
    async ({ viewer, params, locale }, reply) => {
      const booking = await readBooking(ctx.db, params.id);
      if (booking.userId !== viewer.user.id) throw notFound();
      const content = createCalendarFile(booking, locale, ctx.publicUrl);
      reply.type('text/calendar; charset=utf-8');
      reply.header('content-disposition', 'attachment; filename="relevo.ics"');
      return content;
    },
  );
};
