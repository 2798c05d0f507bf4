import type { ClientEvents, ServerEvents, ShiftPulse, Topic } from '@relevo/domain/live';
import type { Server, Socket } from 'socket.io';

export type Signal = { rooms: string[]; pulses: ShiftPulse[] } | { rooms: string[]; topics: Topic[] };

interface InterServerEvents {
  signal: (...signals: Signal[]) => void;
  heartbeat: (processId: string, lastFaultId: string | null) => void;
  shutdown: (processId: string) => void;
}

interface SocketData {
  token: string;
}

export type LiveServer = Server<ClientEvents, ServerEvents, InterServerEvents, SocketData>;
export type LiveSocket = Socket<ClientEvents, ServerEvents, InterServerEvents, SocketData>;
