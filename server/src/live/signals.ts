import { cellOf, type Point } from '@relevo/domain/geo';
import type { ClientEvents, ServerEvents, ShiftPulse, Topic } from '@relevo/domain/live';
import type { Server } from 'socket.io';

export interface SocketData {
  token: string;
}

export type LiveServer = Server<ClientEvents, ServerEvents, Record<string, never>, SocketData>;

/** Tells open screens, on every server process, what has changed. */
export interface Signals {
  worker: (userId: string, ...topics: Topic[]) => void;
  ops: (...topics: Topic[]) => void;
  /** Reaches workers in the shift's area, those looking at it, and operations. */
  shift: (change: ShiftPulse['change'], shift: Omit<ShiftPulse, 'change'>, movedFrom?: Point) => void;
  /** Closes the sockets of one session, or with a user's id those of all their sessions. */
  signedOut: (sessionOrUserId: string) => void;
}

export const rooms = {
  ops: 'ops',
  holder: (sessionOrUserId: string): string => `holder:${sessionOrUserId}`,
  cell: (cell: number): string => `cell:${cell}`,
  shift: (shiftId: string): string => `shift:${shiftId}`,
};

/** Signals wait this long, so that a burst becomes one message per audience. */
const MERGE_MS = 150;

export function createSignals(io: LiveServer): Signals & { flush(): void } {
  const topicsByRoom = new Map<string, Set<Topic>>();
  const pulsesByCell = new Map<number, Map<string, ShiftPulse>>();
  let timer: NodeJS.Timeout | undefined;

  function flush(): void {
    clearTimeout(timer);
    timer = undefined;
    for (const [room, topics] of topicsByRoom) io.to(room).emit('stale', [...topics]);
    for (const [cell, pulses] of pulsesByCell) {
      io.to([rooms.cell(cell), ...[...pulses.keys()].map(rooms.shift)]).emit('shifts', [...pulses.values()]);
    }
    topicsByRoom.clear();
    pulsesByCell.clear();
  }

  function markStale(room: string, topics: Topic[]): void {
    topicsByRoom.set(room, new Set([...(topicsByRoom.get(room) ?? []), ...topics]));
    timer ??= setTimeout(flush, MERGE_MS);
  }

  function addPulse(cell: number, pulse: ShiftPulse): void {
    const pulses = pulsesByCell.get(cell) ?? new Map<string, ShiftPulse>();
    const waiting = pulses.get(pulse.id) ?? pulse;
    const latest = waiting.version > pulse.version ? waiting : pulse;
    pulses.set(pulse.id, { ...latest, change: waiting.change === 'spots' ? pulse.change : waiting.change });
    pulsesByCell.set(cell, pulses);
  }

  return {
    flush,
    worker: (userId, ...topics) => markStale(rooms.holder(userId), topics),
    ops: (...topics) => markStale(rooms.ops, topics),
    shift(change, { id, version, status, bookedCount, headcount, roleId, minTier, lat, lng }, movedFrom) {
      const pulse = { id, change, version, status, bookedCount, headcount, roleId, minTier, lat, lng };
      addPulse(cellOf(pulse), pulse);
      if (movedFrom) addPulse(cellOf(movedFrom), pulse);
      markStale(rooms.ops, ['ops-shifts', 'ops-today']);
    },
    signedOut: (sessionOrUserId) => io.in(rooms.holder(sessionOrUserId)).disconnectSockets(true),
  };
}
