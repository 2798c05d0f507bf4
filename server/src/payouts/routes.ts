import { idParams, pageQuery } from '@relevo/domain/api/common';
import { earningsSchema, payoutDetailSchema } from '@relevo/domain/api/payouts';
import type { Routes } from '../http/routes';
import { registerPayoutBatchRoutes } from './batch-routes';
import { readEarnings } from './earnings';
import { registerOpsPayoutRoutes } from './ops-routes';
import { readOwnPayout } from './payout-view';

export const registerPayoutRoutes: Routes = (api, ctx) => {
  api.get(
    '/earnings',
    {
      config: { access: 'worker' },
      schema: {
        summary: 'Earnings totals, weekly amounts and a page of payouts',
        querystring: pageQuery,
        response: { 200: earningsSchema },
      },
    },
    ({ viewer, query, locale }) => readEarnings(ctx, viewer.user.id, query, locale),
  );

  api.get(
    '/payouts/:id',
    {
      config: { access: 'account' },
      schema: {
        summary: 'One own payout with its shifts',
        params: idParams,
        response: { 200: payoutDetailSchema },
      },
    },
    ({ viewer, params, locale }) => readOwnPayout(ctx.db, params.id, viewer.user.id, locale),
  );

  registerOpsPayoutRoutes(api, ctx);
  registerPayoutBatchRoutes(api, ctx);
};
