import { cellOf, type Point } from '@relevo/domain/geo';
import type { ShiftPulse, Topic } from '@relevo/domain/live';
import type { Tier } from '@relevo/domain/reputation';
import { mergePulsesByShift } from '@relevo/domain/shift-pulse';
import type { Clock } from '../providers';
import type { ShiftRow } from '../shifts/tables';
import type { LiveServer, Signal } from './live-server';
import { createSignalRelay } from './signal-relay';
import { groupStaleMessages } from './stale-messages';

export type PulseColumns = Pick<ShiftRow, Exclude<keyof ShiftPulse, 'change' | 'changedAt'>>;

/** The shift fields that decide which sockets receive a pulse. */
interface PulseAudience extends Point {
  minTier: Tier;
}

/** Tells open screens, on every server process, what has changed. */
export interface Signals {
  worker: (userId: string, ...topics: Topic[]) => void;
  ops: (...topics: Topic[]) => void;
  /**
   * Reaches operations, and the workers who meet the shift's tier and are in its area or following it.
   * An edit passes `previousAudience`, whose feeds may still list the shift.
   */
  shift: (change: ShiftPulse['change'], shift: PulseColumns, previousAudience?: PulseAudience) => void;
  /** Closes the sockets of one session, or with a user's id those of all their sessions. */
  signedOut: (sessionOrUserId: string) => void;
}

export const rooms = {
  ops: 'ops',
  holder: (sessionOrUserId: string): string => `holder:${sessionOrUserId}`,
  cell: (cell: number, minTier: Tier): string => `cell:${cell}:${minTier}`,
  /** Includes `minTier`, because a follower receives the whole message of the shift's cell room. */
  shift: (shiftId: string, minTier: Tier): string => `shift:${shiftId}:${minTier}`,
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
  const publishSignals = createSignalRelay(io);
  const topicsByRoom = new Map<string, Set<Topic>>();
  const batchesByCellRoom = new Map<string, { minTier: Tier; pulses: ShiftPulse[] }>();
  let timer: NodeJS.Timeout | undefined;

  function flushSignals(): void {
    clearTimeout(timer);
    timer = undefined;
    const pulseSignals: Signal[] = [];
    for (const [cellRoom, batch] of batchesByCellRoom) {
      const pulses = mergePulsesByShift(batch.pulses);
      const shiftRooms = pulses.map((pulse) => rooms.shift(pulse.id, batch.minTier));
      pulseSignals.push({ rooms: [cellRoom, ...shiftRooms], pulses });
    }
    publishSignals([...pulseSignals, ...groupStaleMessages(topicsByRoom)]);
    topicsByRoom.clear();
    batchesByCellRoom.clear();
  }

  function markStale(room: string, topics: Topic[]): void {
    topicsByRoom.set(room, new Set([...(topicsByRoom.get(room) ?? []), ...topics]));
    timer ??= setTimeout(flushSignals, FLUSH_DELAY_MS);
  }

  function addPulse(pulse: ShiftPulse, audience: PulseAudience): void {
    const cellRoom = rooms.cell(cellOf(audience), audience.minTier);
    const batch = batchesByCellRoom.get(cellRoom) ?? { minTier: audience.minTier, pulses: [] };
    batch.pulses.push(pulse);
    batchesByCellRoom.set(cellRoom, batch);
  }

  return {
    flush: flushSignals,
    worker: (userId, ...topics) => markStale(rooms.holder(userId), topics),
    ops: (...topics) => markStale(rooms.ops, topics),
    shift(change, row, previousAudience) {
      const pulse = toPulse(change, row, clock.now());
      addPulse(pulse, row);
      if (previousAudience) addPulse(pulse, previousAudience);
      markStale(rooms.ops, ['ops-shifts', 'ops-today']);
    },
    signedOut: (sessionOrUserId) => io.in(rooms.holder(sessionOrUserId)).disconnectSockets(true),
  };
}
