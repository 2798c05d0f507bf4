import { bookingDetailSchema } from '@relevo/domain/api/attendance';
import { bookingListQuerySchema } from '@relevo/domain/api/booking-list';
import { idParams, pageOf, pageQuery } from '@relevo/domain/api/common';
import {
  roleRevocationSchema,
  workerDetailSchema,
  workerRoleParamsSchema,
  workerSearchQuerySchema,
} from '@relevo/domain/api/ops-workers';
import { ledgerEntrySchema } from '@relevo/domain/api/reputation';
import { workerSummary } from '@relevo/domain/api/user';
import { listBookings } from '../bookings/list-bookings';
import { transact } from '../db/transaction';
import type { Routes } from '../http/routes';
import { listLedgerEntries } from '../reputation/list-ledger';
import { revokeRole } from './revoke-role';
import { searchWorkers } from './search-workers';
import { readWorkerDetail } from './worker-detail';

export const registerWorkerRoutes: Routes = (api, ctx) => {
  api.get(
    '/ops/workers',
    {
      config: { access: 'ops' },
      schema: {
        summary: 'Search workers by name, e-mail or phone, ignoring case and accents',
        querystring: workerSearchQuerySchema,
        response: { 200: pageOf(workerSummary) },
      },
    },
    ({ query }) => searchWorkers(ctx.db, query),
  );

  api.get(
    '/ops/workers/:id',
    {
      config: { access: 'ops' },
      schema: {
        summary: "A worker's standing and roles",
        params: idParams,
        response: { 200: workerDetailSchema },
      },
    },
    ({ params }) => readWorkerDetail(ctx.db, params.id),
  );

  api.get(
    '/ops/workers/:id/bookings',
    {
      config: { access: 'ops' },
      schema: {
        summary: "A worker's upcoming or past bookings",
        params: idParams,
        querystring: bookingListQuerySchema,
        response: { 200: pageOf(bookingDetailSchema) },
      },
    },
    ({ params, query }) => listBookings(ctx, params.id, query),
  );

  api.get(
    '/ops/workers/:id/ledger',
    {
      config: { access: 'ops' },
      schema: {
        summary: "Changes to a worker's reliability, newest first",
        params: idParams,
        querystring: pageQuery,
        response: { 200: pageOf(ledgerEntrySchema) },
      },
    },
    ({ params, query }) => listLedgerEntries(ctx.db, params.id, query),
  );

  api.post(
    '/ops/workers/:id/roles/:roleId/revoke',
    {
      config: { access: 'ops' },
      schema: {
        summary: "Revoke a role and cancel the worker's future bookings in it",
        params: workerRoleParamsSchema,
        body: roleRevocationSchema,
        response: { 200: workerDetailSchema },
      },
    },
    async ({ viewer, params, body }) => {
      const revocation = { actorId: viewer.user.id, workerId: params.id, roleId: params.roleId, ...body };
      await transact(ctx, (tx) => revokeRole(tx, revocation));
      return readWorkerDetail(ctx.db, params.id);
    },
  );
};
