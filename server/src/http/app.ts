import { randomUUID } from 'node:crypto';
import cors from '@fastify/cors';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { notFound, tooManyRequests } from '@relevo/domain/refusal';
import { MINUTE_MS } from '@relevo/domain/time';
import { fastify, LogController, type FastifyBaseLogger, type FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { guardAccess } from './access';
import { registerBodyParsers } from './body-parsers';
import { closeConnectionsOnDrain } from './drain';
import { answerError, localeOf } from './errors';
import { collectRouteSchemas } from './openapi';
import type { Api, Routes } from './routes';
import { setSecurityHeaders } from './security-headers';
import { compileValidator } from './validation';
import { serveWebApp } from './web-app';

const MAX_JSON_BYTES = 64 * 1024;
const CALLS_PER_MINUTE = 3000;
/** Frees the memory of a stalled upload. It exceeds the app's upload timeout. */
const RECEIVE_TIMEOUT_MS = 3 * MINUTE_MS;

export function createHttpApp(log: FastifyBaseLogger, trustProxy: number | string[] | undefined): Api {
  const app = fastify({
    loggerInstance: log,
    // The default request log includes the URL, whose query can hold coordinates and search terms.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: RECEIVE_TIMEOUT_MS,
    trustProxy: typeof trustProxy === 'number' ? (_address, hop) => hop < trustProxy : trustProxy,
    frameworkErrors: answerError,
    // A request that arrives on an open connection during shutdown is served, with `Connection: close`.
    return503OnClosing: false,
  });
  closeConnectionsOnDrain(app);
  app.decorateRequest('locale', {
    getter(this: FastifyRequest) {
      return localeOf(this);
    },
  });
  app.setValidatorCompiler(compileValidator);
  // Response schemas type and document the routes. Running them as well would halve the feed's throughput.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) => answerError(notFound(), request, reply));
  registerBodyParsers(app);
  return app;
}

export async function mountRoutes(
  app: Api,
  ctx: Context,
  features: Routes[],
  webRoot: string | undefined,
): Promise<void> {
  app.addHook('onRequest', setSecurityHeaders);
  // Calls carry a bearer token and no cookie, so another origin gains nothing that it doesn't already hold.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after', 'x-request-id', 'x-server-time', 'content-disposition'],
    maxAge: 7200,
  });

  await app.register(async (api: Api) => {
    api.addHook('onRequest', (request, reply, done) => {
      reply.headers({
        'cache-control': 'no-store',
        'x-request-id': request.id,
        'x-server-time': ctx.clock.now().getTime(),
      });
      done();
    });
    api.addHook('onResponse', (request, reply, done) => {
      const route = `${request.method} ${request.routeOptions.url}`;
      request.log.info({ route, status: reply.statusCode, ms: Math.round(reply.elapsedTime) });
      done();
    });
    guardAccess(api, ctx);
    await api.register(rateLimit, {
      max: CALLS_PER_MINUTE,
      keyGenerator: (request) =>
        request.routeOptions.config.access === 'public' ? normalizeIP(request.ip) : request.viewer.user.id,
      errorResponseBuilder: (_request, { ttl }) => tooManyRequests(Math.ceil(ttl / 1000)),
    });
    await collectRouteSchemas(api);
    for (const routes of features) routes(api, ctx);
  });

  if (webRoot) await app.register(serveWebApp, { root: webRoot });
}
