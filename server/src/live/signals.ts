import { cellOf, type Point } from '@relevo/domain/geo';
import type { ClientEvents, ServerEvents, ShiftPulse, Topic } from '@relevo/domain/live';
import { mergePulsesByShift } from '@relevo/domain/shift-pulse';
import type { Server } from 'socket.io';
import type { Clock } from '../providers';
import type { ShiftRow } from '../shifts/tables';
import { groupStaleMessages } from './stale-messages';

export interface SocketData {
  token: string;
}

export type LiveServer = Server<ClientEvents, ServerEvents, Record<string, never>, SocketData>;

type PulseColumns = Pick<ShiftRow, Exclude<keyof ShiftPulse, 'change' | 'changedAt'>>;

/** Tells open screens, on every server process, what has changed. */
export interface Signals {
  worker: (userId: string, ...topics: Topic[]) => void;
  ops: (...topics: Topic[]) => void;
  /** Reaches workers in the shift's area, those looking at it, and operations. */
  shift: (change: ShiftPulse['change'], shift: PulseColumns, movedFrom?: Point) => void;
  /** Closes the sockets of one session, or with a user's id those of all their sessions. */
  signedOut: (sessionOrUserId: string) => void;
}

export const rooms = {
  ops: 'ops',
  holder: (sessionOrUserId: string): string => `holder:${sessionOrUserId}`,
  cell: (cell: number): string => `cell:${cell}`,
  shift: (shiftId: string): string => `shift:${shiftId}`,
};

/** Signals are buffered for this interval, so that a burst becomes one message for each room. */
const FLUSH_DELAY_MS = 150;

function toPulse(change: ShiftPulse['change'], row: PulseColumns, now: Date): ShiftPulse {
  return {
    id: row.id,
    change,
    changedAt: now.toISOString(),
    version: row.version,
    status: row.status,
    bookedCount: row.bookedCount,
    headcount: row.headcount,
    roleId: row.roleId,
    minTier: row.minTier,
    startAt: row.startAt.toISOString(),
    endAt: row.endAt.toISOString(),
    breakMin: row.breakMin,
    rateCents: row.rateCents,
    lat: row.lat,
    lng: row.lng,
    localDate: row.localDate,
    weekMask: row.weekMask,
  };
}

export function createSignals(io: LiveServer, clock: Clock): Signals & { flush(): void } {
  const topicsByRoom = new Map<string, Set<Topic>>();
  const pulsesByCell = new Map<number, ShiftPulse[]>();
  let timer: NodeJS.Timeout | undefined;

  function flushSignals(): void {
    clearTimeout(timer);
    timer = undefined;
    for (const [cell, bufferedPulses] of pulsesByCell) {
      const pulses = mergePulsesByShift(bufferedPulses);
      const shiftRooms = pulses.map((pulse) => rooms.shift(pulse.id));
      io.to([rooms.cell(cell), ...shiftRooms]).emit('shifts', pulses);
    }
    for (const message of groupStaleMessages(topicsByRoom))
      io.to(message.rooms).emit('stale', message.topics);
    topicsByRoom.clear();
    pulsesByCell.clear();
  }

  function markStale(room: string, topics: Topic[]): void {
    topicsByRoom.set(room, new Set([...(topicsByRoom.get(room) ?? []), ...topics]));
    timer ??= setTimeout(flushSignals, FLUSH_DELAY_MS);
  }

  function addPulse(cell: number, pulse: ShiftPulse): void {
    const pulses = pulsesByCell.get(cell) ?? [];
    pulses.push(pulse);
    pulsesByCell.set(cell, pulses);
  }

  return {
    flush: flushSignals,
    worker: (userId, ...topics) => markStale(rooms.holder(userId), topics),
    ops: (...topics) => markStale(rooms.ops, topics),
    shift(change, row, movedFrom) {
      const pulse = toPulse(change, row, clock.now());
      addPulse(cellOf(pulse), pulse);
      if (movedFrom) addPulse(cellOf(movedFrom), pulse);
      markStale(rooms.ops, ['ops-shifts', 'ops-today']);
    },
    signedOut: (sessionOrUserId) => io.in(rooms.holder(sessionOrUserId)).disconnectSockets(true),
  };
}
