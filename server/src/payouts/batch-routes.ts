import { idParams, pageOf, pageQuery } from '@relevo/domain/api/common';
import { outcomeSchema, payoutAttemptSchema, payoutBatchSchema } from '@relevo/domain/api/ops-payouts';
import { getBatchFileName } from '@relevo/domain/payouts';
import { z } from 'zod';
import type { Routes } from '../http/routes';
import { renderBatchCsv } from './batch-csv';
import { listBatchAttempts, listBatches, readBatch } from './batches';
import { exportBatch } from './export';
import { recordBatchOutcome } from './manual-outcomes';

export const registerPayoutBatchRoutes: Routes = (api, ctx) => {
  api.get(
    '/ops/payout-batches',
    {
      config: { access: 'ops' },
      schema: {
        summary: 'List exported batches, newest first',
        querystring: pageQuery,
        response: { 200: pageOf(payoutBatchSchema) },
      },
    },
    ({ query }) => listBatches(ctx.db, query),
  );

  api.post(
    '/ops/payout-batches',
    {
      config: { access: 'ops' },
      schema: {
        summary: 'Put the queued payouts that are in no batch into a new one',
        response: { 200: payoutBatchSchema },
      },
    },
    async ({ viewer }) => readBatch(ctx.db, await exportBatch(ctx, viewer.user.id)),
  );

  api.get(
    '/ops/payout-batches/:id',
    {
      config: { access: 'ops' },
      schema: {
        summary: 'One batch with its totals',
        params: idParams,
        response: { 200: payoutBatchSchema },
      },
    },
    ({ params }) => readBatch(ctx.db, params.id),
  );

  api.get(
    '/ops/payout-batches/:id/attempts',
    {
      config: { access: 'ops' },
      schema: {
        summary: "List a batch's rows in file order",
        params: idParams,
        querystring: pageQuery,
        response: { 200: pageOf(payoutAttemptSchema) },
      },
    },
    ({ params, query, locale }) => listBatchAttempts(ctx.db, params.id, query, locale),
  );

  api.get(
    '/ops/payout-batches/:id/csv',
    {
      config: { access: 'ops' },
      schema: {
        summary: "Download a batch's rows that have no outcome yet",
        params: idParams,
        produces: ['text/csv'],
        response: { 200: z.string() },
      },
    },
    async ({ params }, reply) => {
      const batch = await readBatch(ctx.db, params.id);
      const csv = await renderBatchCsv(ctx.db, batch);
      reply.type('text/csv; charset=utf-8');
      reply.header('content-disposition', `attachment; filename="${getBatchFileName(batch.batchNumber)}"`);
      return csv;
    },
  );

  api.post(
    '/ops/payout-batches/:id/outcome',
    {
      config: { access: 'ops' },
      schema: {
        summary: "Record one outcome for all of a batch's open payouts",
        params: idParams,
        body: outcomeSchema,
        response: { 200: payoutBatchSchema },
      },
    },
    async ({ viewer, params, body }) => {
      await recordBatchOutcome(ctx, params.id, viewer.user.id, body);
      return readBatch(ctx.db, params.id);
    },
  );
};
