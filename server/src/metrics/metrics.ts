import { SECOND_MS } from '@relevo/domain/time';
import { Gauge, Histogram, Registry } from 'prom-client';
import type { ServerPools } from '../db/server-pools';
import type { Routes } from '../http/routes';
import type { Sweep } from '../jobs/sweep';
import type { LiveServer } from '../live/live-server';

interface Metrics {
  registry: Registry;
  /** Times every API request. */
  registerRequestHook: Routes;
  /** Returns a sweep that runs `sweep` and records its duration and outcome. */
  instrumentSweep: (sweep: Sweep) => Sweep;
}

export function createMetrics({ queryPool, isDatabaseUp }: ServerPools, io: LiveServer): Metrics {
  const registry = new Registry();

  function addGauge(name: string, help: string, getValue: () => number): void {
    new Gauge({
      name,
      help,
      registers: [registry],
      collect() {
        this.set(getValue());
      },
    });
  }

  addGauge('relevo_database_up', '1 if the last database probe succeeded', () => Number(isDatabaseUp()));
  addGauge('relevo_pool_connections', 'Open connections of the query pool', () => queryPool.totalCount);
  addGauge('relevo_pool_waiting_queries', 'Queries waiting for a connection', () => queryPool.waitingCount);
  addGauge('relevo_sockets', 'Authenticated WebSockets', () => io.of('/').sockets.size);

  const requestDuration = new Histogram({
    name: 'relevo_http_request_duration_seconds',
    help: 'Duration of API requests',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  const sweepDuration = new Histogram({
    name: 'relevo_sweep_duration_seconds',
    help: 'Duration of scheduled jobs',
    labelNames: ['sweep', 'outcome'],
    buckets: [0.1, 1, 10, 60],
    registers: [registry],
  });

  return {
    registry,
    registerRequestHook(api) {
      api.addHook('onResponse', (request, reply, done) => {
        // The route pattern, unlike the URL, has few values and no personal data.
        const labels = { method: request.method, route: request.routeOptions.url, status: reply.statusCode };
        requestDuration.observe(labels, reply.elapsedTime / SECOND_MS);
        done();
      });
    },
    instrumentSweep: (sweep) => ({
      ...sweep,
      async run(ctx) {
        const stopTimer = sweepDuration.startTimer({ sweep: sweep.name });
        try {
          await sweep.run(ctx);
          stopTimer({ outcome: 'success' });
        } catch (error) {
          stopTimer({ outcome: 'failure' });
          throw error;
        }
      },
    }),
  };
}
