import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import type { Context } from './context';
import { dbOn } from './db/connect';
import { migrate } from './db/migrate';
import { openServerPools } from './db/server-pools';
import { ROUTES, SWEEPS } from './features';
import { createHttpApp, mountRoutes } from './http/app';
import { startListening, type ListenAddress } from './http/listen';
import type { Routes } from './http/routes';
import { startQueue } from './jobs/queue';
import { createWaker } from './jobs/waker';
import { createSignalRecovery } from './live/signal-recovery';
import { createSignals } from './live/signals';
import { createSocketServer } from './live/socket-server';
import { registerSocketHandlers } from './live/sockets';
import { createMetrics } from './metrics/metrics';
import { startMetricsServer } from './metrics/metrics-server';
import type { Providers } from './providers';

export interface ServerOptions {
  databaseUrl: string;
  appSecret: string;
  host: string;
  port: number;
  publicUrl?: string;
  trustProxy?: number | string[];
  /** The exported web app's folder. Left out, only the API is served. */
  webRoot?: string;
  /** Routes and hooks of the entry point, registered before Relevo's own. */
  extraRoutes?: Routes[];
  /** Where /metrics is served. Left out, it is not served. */
  metricsAddress?: ListenAddress;
  log: Logger;
}

interface RunningServer {
  port: number;
  ctx: Context;
  /** Joins the job queue, and runs the sweeps that became due while no server was running. */
  startTimedWork(): void;
  /** Waits for the running requests and sweeps, then closes every connection. */
  close(): Promise<void>;
}

/** Migrates, then serves the API with the providers that the entry point hands in. */
export async function startServer(options: ServerOptions, providers: Providers): Promise<RunningServer> {
  const { databaseUrl, appSecret, publicUrl, extraRoutes = [], metricsAddress, log } = options;
  await migrate(databaseUrl);

  function handleDatabaseFault(err: Error): void {
    log.warn({ err }, 'database connection failed');
    signalRecovery.recordFault();
  }

  const pools = openServerPools(databaseUrl, handleDatabaseFault);
  const signalRecovery = createSignalRecovery(pools.socketAdapterPool);
  const app = createHttpApp(log, options.trustProxy);
  const io = await createSocketServer(app.server, pools.socketAdapterPool, handleDatabaseFault);
  const stopHeartbeat = signalRecovery.startHeartbeat(io);
  const signals = createSignals(io, providers.clock);
  const waker = createWaker(pools.jobQueuePool, log);
  const metrics = createMetrics(pools, io);
  const ctx: Context = {
    ...providers,
    db: dbOn(pools.queryPool),
    pool: pools.queryPool,
    log,
    appSecret,
    publicUrl,
    signals,
    wake: waker.wake,
  };
  let stopTimedWork: (() => Promise<void>) | undefined;
  let stopMetricsServer: (() => Promise<void>) | undefined;

  async function close(): Promise<void> {
    // The app reconnects a closed transport, to whichever process is still up.
    io.engine.close();
    await Promise.all([app.close(), stopTimedWork?.(), stopMetricsServer?.()]);
    signals.flush();
    await waker.flush();
    stopHeartbeat();
    await io.close();
    await pools.close();
  }

  function startTimedWork(): void {
    stopTimedWork = startQueue(ctx, pools.jobQueuePool, SWEEPS.map(metrics.instrumentSweep));
  }

  registerSocketHandlers(io, ctx);
  try {
    await mountRoutes(app, ctx, [metrics.registerRequestHook, ...extraRoutes, ...ROUTES], options.webRoot);
    if (metricsAddress) stopMetricsServer = await startMetricsServer(metrics.registry, metricsAddress, log);
    await startListening(app, options);
  } catch (error) {
    await close();
    throw error;
  }
  return { port: (app.server.address() as AddressInfo).port, ctx, startTimedWork, close };
}
