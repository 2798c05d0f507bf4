import { idParams, MAX_PAGE_SIZE, pageOf } from '@relevo/domain/api/common';
import {
  opsPayoutDetailSchema,
  opsPayoutQuerySchema,
  opsPayoutSchema,
  payoutOutcomeSchema,
  payoutOverviewSchema,
  payoutRunSchema,
  queuePayoutsSchema,
  retryPayoutSchema,
} from '@relevo/domain/api/ops-payouts';
import { transact } from '../db/transaction';
import type { Routes } from '../http/routes';
import { recordPayoutOutcome } from './manual-outcomes';
import { listOpsPayouts, readOpsPayout } from './ops-view';
import { readPayoutOverview } from './overview';
import { queueAllPayouts, queueBookingPayouts } from './queue';
import { retryPayout } from './retry';

export const registerOpsPayoutRoutes: Routes = (api, ctx) => {
  api.get(
    '/ops/payouts',
    {
      config: { access: 'ops' },
      schema: {
        summary: 'List payouts, newest first',
        querystring: opsPayoutQuerySchema,
        response: { 200: pageOf(opsPayoutSchema) },
      },
    },
    ({ query, locale }) => listOpsPayouts(ctx.db, query, locale),
  );

  api.get(
    '/ops/payouts/overview',
    {
      config: { access: 'ops' },
      schema: { summary: 'What can be queued and exported now', response: { 200: payoutOverviewSchema } },
    },
    () => readPayoutOverview(ctx),
  );

  api.post(
    '/ops/payouts',
    {
      config: { access: 'ops' },
      schema: {
        summary: 'Queue approved timesheets into one payout per worker',
        body: queuePayoutsSchema,
        response: { 200: payoutRunSchema },
      },
    },
    async ({ body, locale }) => {
      const run = body.bookingIds
        ? await queueBookingPayouts(ctx, body.bookingIds)
        : await queueAllPayouts(ctx, body.maxPayoutCount);
      const page = await listOpsPayouts(ctx.db, { runId: run.runId, limit: MAX_PAGE_SIZE }, locale);
      return { ...run, ...page };
    },
  );

  api.get(
    '/ops/payouts/:id',
    {
      config: { access: 'ops' },
      schema: {
        summary: 'One payout with its shifts and attempts',
        params: idParams,
        response: { 200: opsPayoutDetailSchema },
      },
    },
    ({ params, locale }) => readOpsPayout(ctx.db, params.id, locale),
  );

  api.post(
    '/ops/payouts/:id/outcome',
    {
      config: { access: 'ops' },
      schema: {
        summary: 'Record a payout as sent, paid or failed',
        params: idParams,
        body: payoutOutcomeSchema,
        response: { 200: opsPayoutDetailSchema },
      },
    },
    async ({ viewer, params, body, locale }) => {
      await recordPayoutOutcome(ctx, params.id, viewer.user.id, body);
      return readOpsPayout(ctx.db, params.id, locale);
    },
  );

  api.post(
    '/ops/payouts/:id/retry',
    {
      config: { access: 'ops' },
      schema: {
        summary: 'Queue a failed payout again',
        params: idParams,
        body: retryPayoutSchema,
        response: { 200: opsPayoutDetailSchema },
      },
    },
    async ({ viewer, params, body, locale }) => {
      await transact(ctx, (tx) => retryPayout(tx, params.id, viewer.user.id, body.payoutEmail));
      return readOpsPayout(ctx.db, params.id, locale);
    },
  );
};
