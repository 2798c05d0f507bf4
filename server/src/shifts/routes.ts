import { idParams, pageOf } from '@relevo/domain/api/common';
import {
  opsShiftSchema,
  postedShiftSchema,
  postingHeadersSchema,
  reachQuerySchema,
  reachSchema,
  rosterMessageResultSchema,
  rosterMessageSchema,
  shiftCancellationSchema,
  shiftListQuerySchema,
  shiftPatchSchema,
  shiftPostingSchema,
} from '@relevo/domain/api/ops-shifts';
import { shift } from '@relevo/domain/api/shift';
import type { Routes } from '../http/routes';
import { cancelShift } from './cancel-shift';
import { countReachableWorkers } from './count-reach';
import { editShift } from './edit-shift';
import { listShifts } from './list-shifts';
import { sendRosterMessage } from './message-roster';
import { postShifts } from './post-shifts';
import { readOpsShift } from './read-ops-shift';

export const registerShiftRoutes: Routes = (api, ctx) => {
  api.post(
    '/ops/shifts',
    {
      config: { access: 'ops' },
      schema: {
        summary: 'Post a shift, or a repeating series',
        headers: postingHeadersSchema,
        body: shiftPostingSchema,
        response: { 200: postedShiftSchema },
      },
    },
    ({ viewer, body, headers }) => postShifts(ctx, viewer.user.id, body, headers['idempotency-key']),
  );

  api.get(
    '/ops/shifts',
    {
      config: { access: 'ops' },
      schema: {
        summary: 'List shifts by day, site and status',
        querystring: shiftListQuerySchema,
        response: { 200: pageOf(shift) },
      },
    },
    ({ query }) => listShifts(ctx.db, query, ctx.clock.now()),
  );

  api.get(
    '/ops/reach',
    {
      config: { access: 'ops' },
      schema: {
        summary: 'Count the workers who would see a shift, by minimum tier',
        querystring: reachQuerySchema,
        response: { 200: reachSchema },
      },
    },
    ({ query }) => countReachableWorkers(ctx.db, query),
  );

  api.get(
    '/ops/shifts/:id',
    {
      config: { access: 'ops' },
      schema: {
        summary: 'A shift with its roster and waitlist',
        params: idParams,
        response: { 200: opsShiftSchema },
      },
    },
    ({ params }) => readOpsShift(ctx.db, params.id),
  );

  api.patch(
    '/ops/shifts/:id',
    {
      config: { access: 'ops' },
      schema: {
        summary: 'Edit a shift and notify its workers',
        params: idParams,
        body: shiftPatchSchema,
        response: { 200: shift },
      },
    },
    ({ viewer, params, body }) => editShift(ctx, viewer.user.id, params.id, body),
  );

  api.post(
    '/ops/shifts/:id/cancel',
    {
      config: { access: 'ops' },
      schema: {
        summary: 'Cancel a shift and notify its workers',
        params: idParams,
        body: shiftCancellationSchema,
        response: { 200: shift },
      },
    },
    ({ viewer, params, body }) => cancelShift(ctx, viewer.user.id, params.id, body.reason),
  );

  api.post(
    '/ops/shifts/:id/message',
    {
      config: { access: 'ops' },
      schema: {
        summary: 'Send a message to every booked worker',
        params: idParams,
        body: rosterMessageSchema,
        response: { 200: rosterMessageResultSchema },
      },
    },
    ({ viewer, params, body }) => sendRosterMessage(ctx, viewer.user.id, params.id, body.message),
  );
};
