import { pageOf } from '@relevo/domain/api/common';
import { historyEntrySchema, historyQuerySchema } from '@relevo/domain/api/history';
import type { Routes } from '../http/routes';
import { listHistory } from './list';

export const registerHistoryRoutes: Routes = (api, ctx) => {
  api.get(
    '/ops/history',
    {
      config: { access: 'ops' },
      schema: {
        summary: 'Changes to a shift, a booking or a worker, newest first',
        querystring: historyQuerySchema,
        response: { 200: pageOf(historyEntrySchema) },
      },
    },
    ({ query }) => listHistory(ctx.db, query),
  );
};
