import { user } from '@relevo/domain/api/user';
import { transact } from '../db/transaction';
import type { Routes } from '../http/routes';
import { requestDeletion, withdrawDeletion } from './request';

export const registerDeletionRoutes: Routes = (api, ctx) => {
  api.post(
    '/me/deletion',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Request deletion, cancel future bookings and revoke every token',
        response: { 200: user },
      },
    },
    ({ viewer }) => transact(ctx, (tx) => requestDeletion(tx, viewer.user.id)),
  );

  api.delete(
    '/me/deletion',
    {
      config: { access: 'account' },
      schema: { summary: 'Withdraw a deletion request', response: { 200: user } },
    },
    ({ viewer }) => transact(ctx, (tx) => withdrawDeletion(tx, viewer.user.id)),
  );
};
