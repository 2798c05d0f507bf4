import { createServer } from 'node:http';
import { withDatabase } from '../db/one-off';
import { createSignals } from '../live/signals';
import { createSocketServer } from '../live/socket-server';
import { systemClock } from '../providers';

/** Disconnects the user's sockets in every running server. The app reconnects with its current rights. */
export function disconnectUserSockets(databaseUrl: string, userId: string): Promise<void> {
  return withDatabase(databaseUrl, async (pool) => {
    // The HTTP server never listens: this process only publishes through the PostgreSQL adapter.
    const io = await createSocketServer(createServer(), pool, console.error);
    createSignals(io, systemClock).signedOut(userId);
    await io.close();
  });
}
