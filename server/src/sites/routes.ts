import { idParams, pageOf } from '@relevo/domain/api/common';
import {
  newSiteSchema,
  opsSiteSchema,
  siteListQuerySchema,
  sitePatchSchema,
} from '@relevo/domain/api/ops-sites';
import type { Routes } from '../http/routes';
import { createSite } from './create-site';
import { editSite } from './edit-site';
import { listSites } from './list-sites';
import { readSite } from './site-view';

export const registerSiteRoutes: Routes = (api, ctx) => {
  api.post(
    '/ops/sites',
    {
      config: { access: 'ops' },
      schema: { summary: 'Add a site', body: newSiteSchema, response: { 200: opsSiteSchema } },
    },
    ({ body }) => createSite(ctx, body),
  );

  api.get(
    '/ops/sites',
    {
      config: { access: 'ops' },
      schema: {
        summary: 'List or search sites',
        querystring: siteListQuerySchema,
        response: { 200: pageOf(opsSiteSchema) },
      },
    },
    ({ query }) => listSites(ctx.db, query),
  );

  api.get(
    '/ops/sites/:id',
    {
      config: { access: 'ops' },
      schema: { summary: 'One site', params: idParams, response: { 200: opsSiteSchema } },
    },
    ({ params }) => readSite(ctx.db, params.id),
  );

  api.patch(
    '/ops/sites/:id',
    {
      config: { access: 'ops' },
      schema: {
        summary: 'Edit, archive or restore a site. A move applies to its future shifts',
        params: idParams,
        body: sitePatchSchema,
        response: { 200: opsSiteSchema },
      },
    },
    ({ viewer, params, body }) => editSite(ctx, viewer.user.id, params.id, body),
  );
};
