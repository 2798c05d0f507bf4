import type { ShiftPulse, Topic } from '@relevo/domain/live';
import { io } from 'socket.io-client';
import { vi } from 'vitest';
import { createApiClient } from '../../support/api-client';

const RETRY_DELAY_MS = 100;

/** Tracks a shift as the app does: it applies pulses, and refetches each time its socket connects. */
export async function watchShift(url: string, { token }: { token: string }, shiftId: string) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: RETRY_DELAY_MS,
  });
  const watcher = { bookedCount: undefined as number | undefined, staleTopics: [] as Topic[], close };
  // socket.io does not retry a handshake that the server refused.
  const retryTimer = setInterval(() => {
    if (!socket.active) socket.connect();
  }, RETRY_DELAY_MS);

  function close() {
    clearInterval(retryTimer);
    socket.disconnect();
  }

  async function refetchShift() {
    const response = await createApiClient(url, token)
      .get(`/shifts/${shiftId}`)
      .catch(() => undefined);
    if (response?.status === 200) watcher.bookedCount = response.body.bookedCount;
  }

  socket.on('connect', refetchShift);
  socket.on('stale', (topics) => watcher.staleTopics.push(...topics));
  socket.on('shifts', (pulses: ShiftPulse[]) => {
    const pulse = pulses.find(({ id }) => id === shiftId);
    if (pulse) watcher.bookedCount = pulse.bookedCount;
  });
  await vi.waitUntil(() => watcher.bookedCount !== undefined, { timeout: 10_000 });
  return watcher;
}
