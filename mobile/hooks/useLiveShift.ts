import type { Shift } from '@relevo/domain/api/shift';
import type { ShiftPulse } from '@relevo/domain/live';
import { applyPulse } from '@relevo/domain/shift-pulse';
import { useMemo } from 'react';
import { useShiftPulses } from '@/state/shift-pulses';

function findNewerPulse(pulses: ShiftPulse[], shift: Shift): ShiftPulse | undefined {
  let latestPulse: ShiftPulse | undefined;
  for (const pulse of pulses) {
    const latestVersion = latestPulse?.version ?? shift.version;
    if (pulse.id === shift.id && pulse.version > latestVersion) latestPulse = pulse;
  }
  return latestPulse;
}

interface LiveShift<Row> {
  shift: Row;
  /** The shift has new coordinates, so `shift.site` is stale. */
  isRelocated: boolean;
}

/** Applies the latest pulse to `fetchedShift`. Pulses of other shifts do not re-render the caller. */
export function useLiveShift<Row extends Shift>(fetchedShift: Row): LiveShift<Row> {
  const pulse = useShiftPulses(({ pulses }) => findNewerPulse(pulses, fetchedShift));
  const shift = useMemo(() => applyPulse(fetchedShift, pulse), [fetchedShift, pulse]);
  const isRelocated = pulse !== undefined && (pulse.lat !== shift.site.lat || pulse.lng !== shift.site.lng);
  return { shift, isRelocated };
}
