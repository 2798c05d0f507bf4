import { user } from '@relevo/domain/api/user';
import type { Routes } from '../http/routes';

export const profileRoutes: Routes = (api) => {
  api.get(
    '/me',
    { config: { access: 'account' }, schema: { summary: 'The signed-in user', response: { 200: user } } },
    async ({ viewer }) => viewer.user,
  );
};
