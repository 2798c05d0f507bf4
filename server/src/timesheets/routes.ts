import { booking } from '@relevo/domain/api/booking';
import { idParams, pageOf } from '@relevo/domain/api/common';
import {
  approvalRequestSchema,
  attendanceRequestSchema,
  bulkApprovalRequestSchema,
  bulkApprovalResultSchema,
  timesheetQuerySchema,
  timesheetSchema,
} from '@relevo/domain/api/timesheet';
import { transact } from '../db/transaction';
import type { Routes } from '../http/routes';
import { approveTimesheet, approveTimesheets } from './approve';
import { markNoShow } from './no-show';
import { listTimesheets, readTimesheet } from './queries';
import { recordAttendance } from './record-attendance';

export const registerTimesheetRoutes: Routes = (api, ctx) => {
  api.get(
    '/ops/timesheets',
    {
      config: { access: 'ops' },
      schema: {
        summary: 'List waiting or settled timesheets',
        querystring: timesheetQuerySchema,
        response: { 200: pageOf(timesheetSchema) },
      },
    },
    ({ query }) => listTimesheets(ctx, query),
  );

  api.get(
    '/ops/timesheets/:id',
    {
      config: { access: 'ops' },
      schema: { summary: "Read a booking's timesheet", params: idParams, response: { 200: timesheetSchema } },
    },
    ({ params }) => readTimesheet(ctx, params.id),
  );

  api.post(
    '/ops/timesheets/:id/approve',
    {
      config: { access: 'ops' },
      schema: {
        summary: 'Approve hours and rate the worker',
        params: idParams,
        body: approvalRequestSchema,
        response: { 200: booking },
      },
    },
    ({ viewer, params, body }) =>
      transact(ctx, (tx) => approveTimesheet(tx, viewer.user.id, params.id, body)),
  );

  api.post(
    '/ops/timesheets/approve',
    {
      config: { access: 'ops' },
      schema: {
        summary: 'Approve unflagged timesheets as clocked, with one rating',
        body: bulkApprovalRequestSchema,
        response: { 200: bulkApprovalResultSchema },
      },
    },
    ({ viewer, body, locale }) => approveTimesheets(ctx, viewer.user.id, body, locale),
  );

  api.post(
    '/ops/timesheets/:id/no-show',
    {
      config: { access: 'ops' },
      schema: { summary: 'Mark a no-show', params: idParams, response: { 200: booking } },
    },
    ({ viewer, params }) => transact(ctx, (tx) => markNoShow(tx, viewer.user.id, params.id)),
  );

  api.post(
    '/ops/timesheets/:id/attendance',
    {
      config: { access: 'ops' },
      schema: {
        summary: "Record a check-in or check-out on a worker's behalf",
        params: idParams,
        body: attendanceRequestSchema,
        response: { 200: booking },
      },
    },
    ({ viewer, params, body }) =>
      transact(ctx, (tx) => recordAttendance(tx, viewer.user.id, params.id, body)),
  );
};
