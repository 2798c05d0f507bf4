import type { Page } from '@relevo/domain/api/common';
import type { FeedShift } from '@relevo/domain/api/feed';
import { epochMs } from '@relevo/domain/time';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from './query-client';

/** Returns the newest cached version of every shift that a list has loaded, by start time. */
export function getCachedShifts(): FeedShift[] {
  const feedShifts = queryClient
    .getQueriesData<InfiniteData<Page<FeedShift>>>({ queryKey: ['shifts', 'feed'] })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items);
  const relatedShifts = queryClient
    .getQueriesData<FeedShift[]>({ queryKey: ['shifts', 'related'] })
    .flatMap(([, data]) => data ?? []);

  const shiftsById = new Map<string, FeedShift>();
  for (const shift of [...feedShifts, ...relatedShifts]) {
    if (shift.version > (shiftsById.get(shift.id)?.version ?? 0)) shiftsById.set(shift.id, shift);
  }
  return [...shiftsById.values()].sort((a, b) => epochMs(a.startAt) - epochMs(b.startAt));
}
