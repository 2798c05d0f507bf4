import fastifyStatic from '@fastify/static';
import { APP_PATH } from '@relevo/domain/links';
import type { FastifyInstance } from 'fastify';

/** Serves the exported web app. Its files have hashed names, so only the page itself is ever revalidated. */
export async function serveWebApp(app: FastifyInstance, { root }: { root: string }): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    dotfiles: 'ignore',
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const hashed = /[.-][0-9a-f]{32}[.@]/.test(path);
      response.setHeader('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      response.setHeader('vary', 'accept-encoding');
    },
  });
  for (const url of ['/', `/${APP_PATH}`, `/${APP_PATH}/*`]) {
    app.get(url, (_request, reply) => reply.sendFile('index.html'));
  }
}
