import { Socket } from 'node:net';
import { openPool } from './connect';
import { DatabaseTimeoutError } from './connection-errors';

const PROBE_INTERVAL_MS = 500;
/** The probe timeout counts intervals, not elapsed time, so that a blocked event loop cannot trigger it. */
const PROBE_TIMEOUT_INTERVALS = 5;
const PROBE_TIMEOUT_MS = PROBE_INTERVAL_MS * PROBE_TIMEOUT_INTERVALS;

interface CircuitBreaker {
  /** Creates the socket of a database connection. While the circuit is open, it fails to connect. */
  createSocket: () => Socket;
  /** Whether the last probe succeeded. */
  isDatabaseUp: () => boolean;
  stop: () => Promise<void>;
}

/** Each socket gets its own error, because pg-pool attaches an idle client to its error and that must not be logged. */
function destroySocket(socket: Socket): void {
  socket.destroy(new DatabaseTimeoutError(PROBE_TIMEOUT_MS));
}

/**
 * Detects a database that neither responds nor closes its connections. A probe that times out opens the circuit:
 * every connection is destroyed, which rejects its queries. The next probe that gets a response closes it.
 */
export function startCircuitBreaker(databaseUrl: string, onError: (error: Error) => void): CircuitBreaker {
  const sockets = new Set<Socket>();
  const probePool = openPool(databaseUrl, 1, onError, { stream: createTrackedSocket });
  let probeError: unknown;
  let pendingProbe: { intervalCount: number } | undefined;

  function createTrackedSocket(): Socket {
    const socket = new Socket();
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
    return socket;
  }

  async function sendProbe(): Promise<void> {
    pendingProbe = { intervalCount: 0 };
    try {
      await probePool.query('select');
      probeError = undefined;
    } catch (error) {
      probeError = error;
    }
    pendingProbe = undefined;
  }

  function openCircuit(): void {
    probeError = new DatabaseTimeoutError(PROBE_TIMEOUT_MS);
    for (const socket of sockets) destroySocket(socket);
  }

  const timer = setInterval(() => {
    if (!pendingProbe) return void sendProbe();
    pendingProbe.intervalCount += 1;
    if (pendingProbe.intervalCount === PROBE_TIMEOUT_INTERVALS) openCircuit();
  }, PROBE_INTERVAL_MS);

  return {
    createSocket() {
      const socket = createTrackedSocket();
      // Deferred because pg calls `socket.connect()` next, which resets a destroyed socket.
      if (probeError instanceof DatabaseTimeoutError) process.nextTick(destroySocket, socket);
      return socket;
    },
    isDatabaseUp: () => probeError === undefined,
    async stop() {
      await probePool.end();
      clearInterval(timer);
    },
  };
}
