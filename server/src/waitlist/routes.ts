import { idParams, pageOf, pageQuery } from '@relevo/domain/api/common';
import {
  joinWaitlistResponseSchema,
  leaveWaitlistResponseSchema,
  waitlistEntrySchema,
} from '@relevo/domain/api/waitlist';
import type { Routes } from '../http/routes';
import { joinWaitlist, leaveWaitlist } from './membership';
import { listWaitlistEntries } from './queries';

export const registerWaitlistRoutes: Routes = (api, ctx) => {
  api.post(
    '/shifts/:id/waitlist',
    {
      config: { access: 'worker' },
      schema: {
        summary: "Join a full shift's waitlist",
        params: idParams,
        response: { 200: joinWaitlistResponseSchema },
      },
    },
    ({ viewer, params }) => joinWaitlist(ctx, { userId: viewer.user.id, shiftId: params.id }),
  );

  api.delete(
    '/shifts/:id/waitlist',
    {
      config: { access: 'worker' },
      schema: {
        summary: "Leave a shift's waitlist",
        params: idParams,
        response: { 200: leaveWaitlistResponseSchema },
      },
    },
    ({ viewer, params }) => leaveWaitlist(ctx, { userId: viewer.user.id, shiftId: params.id }),
  );

  api.get(
    '/waitlist',
    {
      config: { access: 'worker' },
      schema: {
        summary: "List the caller's waitlist entries",
        querystring: pageQuery,
        response: { 200: pageOf(waitlistEntrySchema) },
      },
    },
    ({ viewer, query }) => listWaitlistEntries(ctx, viewer.user.id, query),
  );
};
