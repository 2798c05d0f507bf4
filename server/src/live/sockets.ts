import { id } from '@relevo/domain/api/common';
import { cellsAround } from '@relevo/domain/geo';
import { MAX_FOLLOWED_SHIFTS } from '@relevo/domain/live';
import { z } from 'zod';
import { findViewer, type Viewer } from '../auth/sessions';
import type { Context } from '../context';
import { rooms, type LiveServer } from './signals';

const followedShifts = z.array(id).max(MAX_FOLLOWED_SHIFTS);

function roomsFor({ user, sessionId }: Viewer): string[] {
  const { lat, lng } = user;
  const cells = lat === null || lng === null ? [] : cellsAround({ lat, lng }, user.radiusKm);
  return [
    rooms.holder(user.id),
    rooms.holder(sessionId),
    ...cells.map(rooms.cell),
    ...(user.isOps ? [rooms.ops] : []),
  ];
}

/** Lets signed-in people connect, and puts each socket in the rooms that its account may hear. */
export function admitSockets(io: LiveServer, ctx: Context): void {
  io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    socket.data.token = typeof token === 'string' ? token : '';
    findViewer(ctx, socket.data.token).then(
      async (viewer) => {
        if (viewer) await socket.join(roomsFor(viewer));
        next(viewer ? undefined : new Error('unauthorized'));
      },
      (error: unknown) => {
        ctx.log.warn({ err: error }, 'could not admit a socket');
        next(new Error('unavailable'));
      },
    );
  });

  io.on('connection', (socket) => {
    async function follow(request: unknown): Promise<void> {
      const shiftIds = followedShifts.safeParse(request).data;
      const viewer = shiftIds && (await findViewer(ctx, socket.data.token));
      if (!viewer) return void socket.disconnect(true);
      const wanted = [socket.id, ...roomsFor(viewer), ...shiftIds.map(rooms.shift)];
      for (const room of [...socket.rooms].filter((joined) => !wanted.includes(joined)))
        await socket.leave(room);
      await socket.join(wanted);
    }

    socket.on('follow', (request) => {
      follow(request).catch((error: unknown) => {
        ctx.log.warn({ err: error }, 'could not move a socket');
        // Dropping the transport makes the app reconnect and ask again.
        socket.conn.close();
      });
    });
  });
}
