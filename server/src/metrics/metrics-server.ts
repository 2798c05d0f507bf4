import { fastify, type FastifyBaseLogger } from 'fastify';
import { collectDefaultMetrics, type Registry } from 'prom-client';
import { startListening, type ListenAddress } from '../http/listen';

/**
 * Serves `registry` at /metrics on a listener of its own, so that the public port never exposes it and a scraper
 * needs no account. Returns the function that stops it.
 */
export async function startMetricsServer(
  registry: Registry,
  address: ListenAddress,
  log: FastifyBaseLogger,
): Promise<() => Promise<void>> {
  collectDefaultMetrics({ register: registry });
  const app = fastify({ forceCloseConnections: true });
  app.get('/metrics', (_request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
  const url = await startListening(app, address, 'METRICS_');
  log.info(`Metrics are served at ${url}/metrics`);
  return () => app.close();
}
