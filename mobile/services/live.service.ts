import {
  MAX_FOLLOWED_SHIFTS,
  MAX_REPLAY_MS,
  type ClientEvents,
  type ServerEvents,
} from '@relevo/domain/live';
import type { io, Socket } from 'socket.io-client';
import { apiUrl } from './client';

const RETRY_MS = 3000;
/** Covers the handshake's transit time. */
const REPLAY_MARGIN_MS = 250;

interface LiveHandlers {
  onStale: ServerEvents['stale'];
  /** Signals may have been missed. */
  onReconnect: () => void;
  onTrouble: () => void;
  /** The server turned the socket away, which it does when the session has ended or its rights changed. */
  onDismissed: () => void;
}

interface ConnectOptions {
  createSocket: typeof io;
  token: string;
  /** The `performance.now()` at which the session's screens began to fetch. */
  startedAtMs: number;
}

let socket: Socket<ServerEvents, ClientEvents> | undefined;
const pulseListeners = new Set<ServerEvents['shifts']>();
const followedShifts: string[] = [];

/** Tells the server to look again at what this worker should hear, such as after a move. */
export function refollow(): void {
  socket?.emit('follow', followedShifts.slice(-MAX_FOLLOWED_SHIFTS));
}

/** Hears one shift even if it lies outside the worker's area. Gives the function that stops it. */
export function followShift(shiftId: string): () => void {
  followedShifts.push(shiftId);
  refollow();
  return () => void followedShifts.splice(followedShifts.indexOf(shiftId), 1);
}

export function onShiftPulses(listener: ServerEvents['shifts']): () => void {
  pulseListeners.add(listener);
  return () => void pulseListeners.delete(listener);
}

/** Opens the session's socket. Returns the function that closes it. */
export function connectLive(
  { createSocket, token, startedAtMs }: ConnectOptions,
  handlers: LiveHandlers,
): () => void {
  let hasMissedSignals = false;

  // Screens fetch while the socket connects, so the first handshake asks for the signals of that interval.
  function sendAuth(send: (auth: { token: string; replayMs?: number }) => void): void {
    const replayMs = performance.now() - startedAtMs + REPLAY_MARGIN_MS;
    if (replayMs > MAX_REPLAY_MS) hasMissedSignals = true;
    send(hasMissedSignals ? { token } : { token, replayMs });
  }

  const sessionSocket: NonNullable<typeof socket> = createSocket(apiUrl(), {
    auth: sendAuth,
    transports: ['websocket'],
    forceNew: true,
  });
  let retry: ReturnType<typeof setTimeout> | undefined;

  function onInterrupted(): void {
    hasMissedSignals = true;
    if (sessionSocket.active) return handlers.onTrouble();
    // socket.io retries a lost connection by itself, but not one that the server refused.
    handlers.onDismissed();
    retry = setTimeout(() => sessionSocket.connect(), RETRY_MS);
  }

  sessionSocket.on('connect', () => {
    if (followedShifts.length > 0) refollow();
    if (hasMissedSignals) handlers.onReconnect();
  });
  sessionSocket.on('connect_error', onInterrupted);
  sessionSocket.on('disconnect', onInterrupted);
  sessionSocket.on('stale', handlers.onStale);
  sessionSocket.on('shifts', (pulses) => pulseListeners.forEach((listener) => listener(pulses)));
  socket = sessionSocket;

  return () => {
    clearTimeout(retry);
    sessionSocket.off().disconnect();
    socket = undefined;
  };
}
