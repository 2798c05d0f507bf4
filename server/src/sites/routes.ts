import { newSiteSchema, opsSiteSchema } from '@relevo/domain/api/ops-sites';
import type { Routes } from '../http/routes';
import { createSite } from './create-site';

export const registerSiteRoutes: Routes = (api, ctx) => {
  api.post(
    '/ops/sites',
    {
      config: { access: 'ops' },
      schema: { summary: 'Add a site', body: newSiteSchema, response: { 200: opsSiteSchema } },
    },
    ({ body }) => createSite(ctx, body),
  );
};
