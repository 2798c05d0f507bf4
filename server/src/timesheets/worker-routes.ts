import { bookingDetailSchema, checkInRequestSchema } from '@relevo/domain/api/attendance';
import { booking } from '@relevo/domain/api/booking';
import { idParams } from '@relevo/domain/api/common';
import { transact } from '../db/transaction';
import type { Routes } from '../http/routes';
import { readBookingDetail } from './booking-detail';
import { checkIn } from './check-in';
import { checkOut } from './check-out';

export const registerAttendanceRoutes: Routes = (api, ctx) => {
  api.get(
    '/bookings/:id',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Read a booking with its pay lines and their payout state',
        params: idParams,
        response: { 200: bookingDetailSchema },
      },
    },
    ({ viewer, params }) => readBookingDetail(ctx.db, viewer.user.id, params.id),
  );

  api.post(
    '/bookings/:id/checkin',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Check in within 500 m of the site',
        params: idParams,
        body: checkInRequestSchema,
        response: { 200: booking },
      },
    },
    ({ viewer, params, body }) => transact(ctx, (tx) => checkIn(tx, viewer.user.id, params.id, body)),
  );

  api.post(
    '/bookings/:id/checkout',
    {
      config: { access: 'account' },
      schema: { summary: 'Check out and submit the timesheet', params: idParams, response: { 200: booking } },
    },
    ({ viewer, params }) => transact(ctx, (tx) => checkOut(tx, viewer.user.id, params.id)),
  );
};
