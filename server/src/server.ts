import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import type { Context } from './context';
import { dbOn, openPool, QUERY_CONNECTIONS } from './db/connect';
import { migrate } from './db/migrate';
import { ROUTES, SWEEPS } from './features';
import { createHttpApp, mountRoutes } from './http/app';
import type { Api, Routes } from './http/routes';
import { startQueue } from './jobs/queue';
import { createWaker } from './jobs/waker';
import { createSignals } from './live/signals';
import { createSocketServer } from './live/socket-server';
import { admitSockets } from './live/sockets';
import type { Providers } from './providers';
import { errorCode, StartupError } from './startup-error';

// Separate pools, so that request load cannot exhaust the job queue's or the socket.io adapter's connections.
const JOB_QUEUE_CONNECTIONS = 3;
const SOCKET_ADAPTER_CONNECTIONS = 2;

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
  log: Logger;
}

export interface RunningServer {
  port: number;
  ctx: Context;
  /** Joins the job queue, and catches up on whatever fell due while no server ran. */
  startTimedWork(): Promise<void>;
  /** Finishes the calls and sweeps under way, then lets go of everything. */
  close(): Promise<void>;
}

async function listen(app: Api, { host, port }: ServerOptions): Promise<void> {
  try {
    await app.listen({ host, port });
  } catch (error) {
    const code = errorCode(error);
    if (code === 'EADDRINUSE' || code === 'EACCES') {
      throw new StartupError(
        `Port ${port} is taken or not allowed. Stop what uses it, or set PORT to a free one.`,
      );
    }
    if (code === 'EADDRNOTAVAIL' || code === 'ENOTFOUND' || code === 'EAI_AGAIN') {
      throw new StartupError(`HOST ${host} is not an address of this machine.`);
    }
    throw error;
  }
}

/** Migrates, then serves the API with the providers that the entry point hands in. */
export async function startServer(options: ServerOptions, providers: Providers): Promise<RunningServer> {
  const { databaseUrl, appSecret, publicUrl, extraRoutes = [], log } = options;
  await migrate(databaseUrl);

  const onLostConnection = (err: Error): void => log.warn({ err }, 'database connection lost');
  const pool = openPool(databaseUrl, QUERY_CONNECTIONS, onLostConnection);
  const jobQueuePool = openPool(databaseUrl, JOB_QUEUE_CONNECTIONS, onLostConnection);
  const socketAdapterPool = openPool(databaseUrl, SOCKET_ADAPTER_CONNECTIONS, onLostConnection);
  const app = createHttpApp(log, options.trustProxy);
  const io = await createSocketServer(app.server, socketAdapterPool, log);
  const signals = createSignals(io, providers.clock);
  const waker = createWaker(jobQueuePool, log);
  const ctx: Context = {
    ...providers,
    db: dbOn(pool),
    pool,
    log,
    appSecret,
    publicUrl,
    signals,
    wake: waker.wake,
  };
  let stopTimedWork: (() => Promise<void>) | undefined;

  async function close(): Promise<void> {
    // Dropped transports reconnect by themselves, to whichever process is still up.
    io.engine.close();
    await app.close();
    await stopTimedWork?.();
    signals.flush();
    await waker.flush();
    await io.close();
    await Promise.all([pool.end(), jobQueuePool.end(), socketAdapterPool.end()]);
  }

  async function startTimedWork(): Promise<void> {
    const runner = await startQueue(ctx, jobQueuePool, SWEEPS);
    stopTimedWork = () => runner.stop();
    for (const { name } of SWEEPS) waker.wake(name);
  }

  admitSockets(io, ctx);
  await mountRoutes(app, ctx, [...extraRoutes, ...ROUTES], options.webRoot);
  await listen(app, options).catch(async (error: unknown) => {
    await close();
    throw error;
  });
  return { port: (app.server.address() as AddressInfo).port, ctx, startTimedWork, close };
}
