import { MAX_REPLAY_MS, type ShiftPulse, type Topic } from '@relevo/domain/live';
import { z } from 'zod';
import type { LiveServer, Signal } from './live-server';
import { packSignals } from './signal-packets';

const replayMsSchema = z.number().min(0).max(MAX_REPLAY_MS);

/**
 * Returns a function that delivers signals on every server process. Each process keeps recent signals
 * and replays them to a new socket, because the app fetches its data while the socket is still connecting.
 */
export function createSignalRelay(io: LiveServer): (signals: Signal[]) => void {
  const history: { signal: Signal; deliveredAtMs: number }[] = [];

  function deliverSignal(signal: Signal): void {
    const nowMs = performance.now();
    while (history[0] && nowMs - history[0].deliveredAtMs > MAX_REPLAY_MS) history.shift();
    history.push({ signal, deliveredAtMs: nowMs });

    const recipients = io.local.to(signal.rooms);
    if ('pulses' in signal) recipients.emit('shifts', signal.pulses);
    else recipients.emit('stale', signal.topics);
  }

  io.on('signal', (...signals) => signals.forEach(deliverSignal));

  io.on('connection', (socket) => {
    const replayMs = replayMsSchema.safeParse(socket.handshake.auth.replayMs).data;
    if (replayMs === undefined) return;
    const authorizationMs = Date.now() - socket.handshake.issued;
    const replayStartMs = performance.now() - authorizationMs - replayMs;

    const pulses: ShiftPulse[] = [];
    const topics: Topic[] = [];
    for (const { signal, deliveredAtMs } of history) {
      if (deliveredAtMs < replayStartMs || !signal.rooms.some((room) => socket.rooms.has(room))) continue;
      if ('pulses' in signal) pulses.push(...signal.pulses);
      else topics.push(...signal.topics);
    }
    if (pulses.length > 0) socket.emit('shifts', pulses);
    if (topics.length > 0) socket.emit('stale', [...new Set(topics)]);
  });

  return function publishSignals(signals) {
    for (const packet of packSignals(signals)) io.serverSideEmit('signal', ...packet);
    signals.forEach(deliverSignal);
  };
}
