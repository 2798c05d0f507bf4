import { id } from '@relevo/domain/api/common';
import { MAX_FOLLOWED_SHIFTS } from '@relevo/domain/live';
import { MINUTE_MS } from '@relevo/domain/time';
import { z } from 'zod';
import { findViewerWithoutRenewal } from '../auth/sessions';
import type { Context } from '../context';
import type { LiveServer, LiveSocket } from './live-server';
import { rooms } from './signals';
import { listAllowedRooms } from './socket-rooms';

const MAX_SOCKETS_PER_ACCOUNT = 20;
const MAX_PACKETS_PER_MINUTE = 300;
/** Bounds how long a socket outlives an idle timeout, a tier change or a sign-out whose signal was lost. */
const REAUTHORIZE_INTERVAL_MS = MINUTE_MS;

const followedShiftIdsSchema = z.array(id).max(MAX_FOLLOWED_SHIFTS);

/** Counts on the transport, so that handshake packets with an invalid token are limited too. */
function limitPacketRate({ clock }: Context, connection: LiveSocket['conn']): void {
  let windowStartMs = 0;
  let packetCount = 0;
  connection.on('packet', () => {
    const nowMs = clock.now().getTime();
    if (nowMs - windowStartMs >= MINUTE_MS) {
      windowStartMs = nowMs;
      packetCount = 0;
    }
    packetCount++;
    if (packetCount > MAX_PACKETS_PER_MINUTE) connection.close(true);
  });
}

/** Joins `socket` to its rooms, or returns the error that rejects the handshake. */
async function authorizeSocket(ctx: Context, socket: LiveSocket): Promise<Error | undefined> {
  const token: unknown = socket.handshake.auth.token;
  if (typeof token !== 'string') return new Error('unauthorized');
  const viewer = await findViewerWithoutRenewal(ctx, token);
  if (!viewer) return new Error('unauthorized');

  const socketCount = socket.nsp.adapter.rooms.get(rooms.holder(viewer.user.id))?.size ?? 0;
  if (socketCount >= MAX_SOCKETS_PER_ACCOUNT) return new Error('too_many_sockets');
  socket.data.token = token;
  await socket.join(listAllowedRooms(viewer, []));
  return undefined;
}

function handleConnection(ctx: Context, socket: LiveSocket): void {
  let followedShiftIds: string[] = [];

  async function updateRooms(): Promise<void> {
    const viewer = await findViewerWithoutRenewal(ctx, socket.data.token);
    if (!viewer) return void socket.disconnect(true);
    const allowedRooms = [socket.id, ...listAllowedRooms(viewer, followedShiftIds)];
    const staleRooms = [...socket.rooms].filter((room) => !allowedRooms.includes(room));
    for (const room of staleRooms) await socket.leave(room);
    await socket.join(allowedRooms);
  }

  function reauthorizeSocket(): void {
    updateRooms().catch((error: unknown) => {
      ctx.log.warn({ err: error }, 'socket reauthorization failed');
      // The app reconnects after a transport closes, and then follows its shifts again.
      socket.conn.close();
    });
  }

  const timer = setInterval(reauthorizeSocket, REAUTHORIZE_INTERVAL_MS);
  socket.on('disconnect', () => clearInterval(timer));

  socket.on('follow', (request) => {
    const parsed = followedShiftIdsSchema.safeParse(request);
    if (!parsed.success) return void socket.disconnect(true);
    followedShiftIds = parsed.data;
    reauthorizeSocket();
  });
}

/** Accepts sockets that have a valid token, and keeps each in the rooms that its account is allowed. */
export function registerSocketHandlers(io: LiveServer, ctx: Context): void {
  io.engine.on('connection', (connection: LiveSocket['conn']) => limitPacketRate(ctx, connection));
  io.use((socket, next) => {
    authorizeSocket(ctx, socket).then(next, (error: unknown) => {
      ctx.log.warn({ err: error }, 'socket authorization failed');
      next(new Error('unavailable'));
    });
  });
  io.on('connection', (socket) => handleConnection(ctx, socket));
}
