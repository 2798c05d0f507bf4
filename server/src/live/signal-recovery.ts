import { randomUUID } from 'node:crypto';
import type { Notification, Pool } from 'pg';
import type { LiveServer } from './live-server';

const HEARTBEAT_INTERVAL_MS = 1000;
const MAX_MISSED_HEARTBEATS = 5;

interface Peer {
  lastFaultId: string | null;
  missedHeartbeatCount: number;
}

interface SignalRecovery {
  /** Records a database fault, during which this process may have failed to send or receive a signal. */
  recordFault: () => void;
  /** Returns the function that stops the heartbeat. */
  startHeartbeat: (io: LiveServer) => () => void;
}

/**
 * NOTIFY has no replay, so when a signal may have been lost, every process closes its sockets. The app then
 * reconnects, which checks its token again, and refetches. A signal may have been lost if a process reports a new
 * fault in its heartbeat, or stops sending heartbeats without announcing a shutdown.
 * Call this before `adapterPool` opens its first connection.
 */
export function createSignalRecovery(adapterPool: Pool): SignalRecovery {
  const processId = randomUUID();
  const peersById = new Map<string, Peer>();
  let lastFaultId: string | null = null;
  let unconfirmedFaultId: string | null = null;
  let isReconnectDue = false;

  // This process has recovered once its own heartbeat arrives on the adapter's LISTEN connection.
  function handleNotification({ payload }: Notification): void {
    if (unconfirmedFaultId === null || !payload?.includes(unconfirmedFaultId)) return;
    unconfirmedFaultId = null;
    isReconnectDue = true;
  }

  function handlePeerHeartbeat(peerId: string, peerFaultId: string | null): void {
    const knownFaultId = peersById.get(peerId)?.lastFaultId ?? null;
    if (peerFaultId !== knownFaultId) isReconnectDue = true;
    peersById.set(peerId, { lastFaultId: peerFaultId, missedHeartbeatCount: 0 });
  }

  function removeCrashedPeers(): void {
    for (const [peerId, peer] of peersById) {
      peer.missedHeartbeatCount += 1;
      if (peer.missedHeartbeatCount < MAX_MISSED_HEARTBEATS) continue;
      peersById.delete(peerId);
      isReconnectDue = true;
    }
  }

  function reconnectSockets(io: LiveServer): void {
    isReconnectDue = false;
    for (const socket of io.of('/').sockets.values()) socket.conn.close();
  }

  adapterPool.on('connect', (client) => client.on('notification', handleNotification));

  return {
    recordFault() {
      lastFaultId = randomUUID();
      unconfirmedFaultId = lastFaultId;
    },
    startHeartbeat(io) {
      io.on('heartbeat', handlePeerHeartbeat);
      io.on('shutdown', (peerId) => void peersById.delete(peerId));
      const timer = setInterval(() => {
        io.serverSideEmit('heartbeat', processId, lastFaultId);
        removeCrashedPeers();
        if (isReconnectDue) reconnectSockets(io);
      }, HEARTBEAT_INTERVAL_MS);
      io.serverSideEmit('heartbeat', processId, lastFaultId);

      return () => {
        clearInterval(timer);
        io.serverSideEmit('shutdown', processId);
      };
    },
  };
}
