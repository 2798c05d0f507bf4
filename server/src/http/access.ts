import { assertAccess } from '@relevo/domain/access';
import { signedOut } from '@relevo/domain/refusal';
import { findViewer } from '../auth/sessions';
import type { Routes } from './routes';

/** Denies by default: a route that declares no access rule stops the server from starting. */
export const guardAccess: Routes = (api, ctx) => {
  api.decorateRequest('viewer');

  api.addHook('onRoute', ({ config, method, url }) => {
    if (!config?.access) throw new Error(`${String(method)} ${url} declares no access rule`);
  });

  api.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'public') return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const viewer = token && (await findViewer(ctx, token));
    if (!viewer) throw signedOut();
    assertAccess(access, viewer.user);
    request.viewer = viewer;
  });
};
