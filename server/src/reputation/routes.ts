import { pageOf, pageQuery } from '@relevo/domain/api/common';
import { ledgerEntrySchema } from '@relevo/domain/api/reputation';
import type { Routes } from '../http/routes';
import { listLedgerEntries } from './list-ledger';

export const registerReputationRoutes: Routes = (api, ctx) => {
  api.get(
    '/me/ledger',
    {
      config: { access: 'worker' },
      schema: {
        summary: "Changes to the signed-in worker's reliability, newest first",
        querystring: pageQuery,
        response: { 200: pageOf(ledgerEntrySchema) },
      },
    },
    ({ viewer, query }) => listLedgerEntries(ctx.db, viewer.user.id, query),
  );
};
