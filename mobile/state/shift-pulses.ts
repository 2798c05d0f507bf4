import type { ShiftPulse } from '@relevo/domain/live';
import { create } from 'zustand';
import { queryClient, refreshTopics } from './query-client';

const MAX_PULSE_COUNT = 2000;
/** Every worker in an area receives an edit at once, so their refetches are spread over this interval. */
const MAX_REFETCH_JITTER_MS = 5000;

/** The session's pulses in arrival order. Screens apply them to fetched data while rendering. */
export const useShiftPulses = create<{ pulses: ShiftPulse[] }>(() => ({ pulses: [] }));

let refetchTimer: ReturnType<typeof setTimeout> | undefined;

function refetchDayCounts(): void {
  refetchTimer = undefined;
  void queryClient.invalidateQueries({ queryKey: ['shifts', 'day-counts'] });
}

/** A pulse holds neither an edit's text nor the shift's previous values. */
function refetchAfterEdit(shiftId: string): void {
  void queryClient.invalidateQueries({ queryKey: ['shifts', 'detail', shiftId] });
  refetchTimer ??= setTimeout(refetchDayCounts, Math.random() * MAX_REFETCH_JITTER_MS);
}

export function recordShiftPulses(receivedPulses: ShiftPulse[]): void {
  for (const pulse of receivedPulses) {
    if (pulse.change === 'edited') refetchAfterEdit(pulse.id);
  }
  let pulses = [...useShiftPulses.getState().pulses, ...receivedPulses];
  if (pulses.length > MAX_PULSE_COUNT) {
    // Fetched data that relied on the evicted pulses is stale.
    pulses = pulses.slice(-MAX_PULSE_COUNT / 2);
    void refreshTopics('shifts');
  }
  useShiftPulses.setState({ pulses });
}

export function clearShiftPulses(): void {
  clearTimeout(refetchTimer);
  refetchTimer = undefined;
  useShiftPulses.setState({ pulses: [] });
}
