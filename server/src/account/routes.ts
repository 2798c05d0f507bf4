import { accountSchema } from '@relevo/domain/api/account';
import type { Routes } from '../http/routes';
import { countUnreadNotices } from '../notices/inbox';

export const registerAccountRoutes: Routes = (api, ctx) => {
  api.get(
    '/me',
    {
      config: { access: 'account' },
      schema: {
        summary: 'The signed-in user and their unread notice count',
        response: { 200: accountSchema },
      },
    },
    async ({ viewer }) => ({
      ...viewer.user,
      unreadNoticeCount: await countUnreadNotices(ctx.db, viewer.user.id),
    }),
  );
};
