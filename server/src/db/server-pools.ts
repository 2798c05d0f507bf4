import type { Pool } from 'pg';
import { startCircuitBreaker } from './circuit-breaker';
import { closePool, openPool, QUERY_CONNECTIONS } from './connect';
import { DatabaseTimeoutError } from './connection-errors';

const JOB_QUEUE_CONNECTIONS = 3;
const SOCKET_ADAPTER_CONNECTIONS = 2;

const STATEMENT_TIMEOUT_MS = 10_000;
/** PostgreSQL releases the row locks of a frozen or unreachable process after this time. */
const IDLE_TRANSACTION_TIMEOUT_MS = 10_000;
/** Detects a single dead connection. It exceeds the statement timeout and pg's 10 s idle timeout. */
const SOCKET_TIMEOUT_MS = 12_000;
/** The job queue's LISTEN connection may receive data only once a minute. */
const JOB_QUEUE_SOCKET_TIMEOUT_MS = 90_000;

/** Separate pools, so that request load cannot exhaust the job queue's or the socket.io adapter's connections. */
export interface ServerPools {
  queryPool: Pool;
  jobQueuePool: Pool;
  socketAdapterPool: Pool;
  isDatabaseUp: () => boolean;
  close: () => Promise<void>;
}

/** Opens a server's pools. Unlike a migration's, their queries never wait indefinitely. */
export function openServerPools(databaseUrl: string, onError: (error: Error) => void): ServerPools {
  const circuitBreaker = startCircuitBreaker(databaseUrl, onError);

  function openPoolWithTimeouts(size: number, socketTimeoutMs: number): Pool {
    return openPool(databaseUrl, size, onError, {
      statement_timeout: STATEMENT_TIMEOUT_MS,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
      stream() {
        const socket = circuitBreaker.createSocket();
        socket.setTimeout(socketTimeoutMs, () => socket.destroy(new DatabaseTimeoutError(socketTimeoutMs)));
        return socket;
      },
    });
  }

  const queryPool = openPoolWithTimeouts(QUERY_CONNECTIONS, SOCKET_TIMEOUT_MS);
  const jobQueuePool = openPoolWithTimeouts(JOB_QUEUE_CONNECTIONS, JOB_QUEUE_SOCKET_TIMEOUT_MS);
  const socketAdapterPool = openPoolWithTimeouts(SOCKET_ADAPTER_CONNECTIONS, SOCKET_TIMEOUT_MS);

  return {
    queryPool,
    jobQueuePool,
    socketAdapterPool,
    isDatabaseUp: circuitBreaker.isDatabaseUp,
    async close() {
      await Promise.all([queryPool, jobQueuePool, socketAdapterPool].map(closePool));
      await circuitBreaker.stop();
    },
  };
}
