import type { Shift } from './api/shift';
import type { ShiftPulse } from './live';
import { estimatedCents } from './pay';
import { epochMs, type Instant } from './time';
import { isShiftVisible, type FeedCriteria } from './visibility';

/** Combines two pulses of one shift, in either order: the later state, and the change that leads up to it. */
function mergePulses(a: ShiftPulse, b: ShiftPulse): ShiftPulse {
  const earlier = a.version <= b.version ? a : b;
  const later = earlier === a ? b : a;
  const isEditOfExistingShift = later.change === 'edited' && earlier.change !== 'posted';
  return { ...later, change: isEditOfExistingShift ? 'edited' : earlier.change };
}

/** Returns one merged pulse for each shift. */
export function mergePulsesByShift(pulses: readonly ShiftPulse[]): ShiftPulse[] {
  const pulsesById = new Map<string, ShiftPulse>();
  for (const pulse of pulses) {
    const previous = pulsesById.get(pulse.id);
    pulsesById.set(pulse.id, previous ? mergePulses(previous, pulse) : pulse);
  }
  return [...pulsesById.values()];
}

/** Returns `shift` updated by `pulse`, or the same object if `pulse` is not newer. */
export function applyPulse<Row extends Shift>(shift: Row, pulse: ShiftPulse | undefined): Row {
  if (!pulse || pulse.version <= shift.version) return shift;
  return {
    ...shift,
    version: pulse.version,
    status: pulse.status,
    bookedCount: pulse.bookedCount,
    headcount: pulse.headcount,
    roleId: pulse.roleId,
    minTier: pulse.minTier,
    startAt: pulse.startAt,
    endAt: pulse.endAt,
    breakMin: pulse.breakMin,
    rateCents: pulse.rateCents,
    estimatedCents: estimatedCents(pulse),
  };
}

interface LoadedFeed {
  shifts: readonly Pick<Shift, 'id' | 'startAt'>[];
  hasNextPage: boolean;
}

/** Returns the shifts that `pulses` have added to the feed since it was loaded. */
export function findNewShifts(
  pulses: readonly ShiftPulse[],
  feed: LoadedFeed,
  criteria: FeedCriteria,
  now: Instant,
): ShiftPulse[] {
  const loadedIds = new Set(feed.shifts.map((shift) => shift.id));
  const lastShift = feed.shifts.at(-1);
  const loadedUntilMs = feed.hasNextPage && lastShift ? epochMs(lastShift.startAt) : Infinity;

  function isNewShift(pulse: ShiftPulse): boolean {
    if (loadedIds.has(pulse.id) || !isShiftVisible(pulse, criteria, now)) return false;
    // After the last loaded row, any other change concerns a shift that is on a later page.
    return pulse.change === 'posted' || pulse.change === 'reopened' || epochMs(pulse.startAt) < loadedUntilMs;
  }

  return mergePulsesByShift(pulses).filter(isNewShift);
}
