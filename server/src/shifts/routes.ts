import { postedShiftSchema, postingHeadersSchema, shiftPostingSchema } from '@relevo/domain/api/ops-shifts';
import type { Routes } from '../http/routes';
import { postShifts } from './post-shifts';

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
};
