import type { ShiftPulse, Topic } from '@relevo/domain/live';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Connects a socket that records its messages. Rejects with the server's handshake error. */
export async function connectSocket(
  url: string,
  { token, replayMs }: { token?: unknown; replayMs?: unknown },
) {
  const socket = io(url, {
    auth: { token, replayMs },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => void socket.disconnect());
  const pulseMessages: ShiftPulse[][] = [];
  const staleTopics: Topic[] = [];
  socket.on('shifts', (pulses) => pulseMessages.push(pulses));
  socket.on('stale', (topics) => staleTopics.push(...topics));
  await new Promise<void>((resolve, reject) => {
    socket.on('connect', resolve);
    socket.on('connect_error', reject);
  });
  return { socket, pulseMessages, staleTopics };
}

export type SocketRecorder = Awaited<ReturnType<typeof connectSocket>>;
