import type { FeedShift } from '@relevo/domain/api/feed';
import type { User } from '@relevo/domain/api/user';
import { toFeedShift } from '@relevo/domain/feed-shift';
import { resolveSearchArea } from '@relevo/domain/visibility';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchShiftDetail } from '@/services/feed.service';
import { followShift } from '@/services/live.service';
import { getCachedShifts } from '@/state/cached-shifts';
import { queryClient } from '@/state/query-client';
import { useMe } from './useMe';
import { upcomingBookingsQuery } from './useUpcomingBookings';

function findCachedShift(shiftId: string, user: User): FeedShift | undefined {
  const listedShift = getCachedShifts().find((shift) => shift.id === shiftId);
  if (listedShift) return listedShift;
  const bookings = queryClient.getQueryData(upcomingBookingsQuery.queryKey);
  const booking = bookings?.find((candidate) => candidate.shiftId === shiftId);
  return booking && toFeedShift(booking.shift, resolveSearchArea(user));
}

/** Returns a shift at once from any cached row, then refetches it and subscribes to its pulses. */
export function useShiftDetail(shiftId: string): UseQueryResult<FeedShift> {
  const me = useMe();
  const query = useQuery<FeedShift>({
    queryKey: ['shifts', 'detail', shiftId],
    queryFn: () => fetchShiftDetail(shiftId),
    initialData: () => findCachedShift(shiftId, me),
    staleTime: 0,
  });

  // `shiftId` can come from a link, and the server disconnects a socket that follows a malformed id.
  const loadedShiftId = query.data?.id;
  useEffect(() => (loadedShiftId ? followShift(loadedShiftId) : undefined), [loadedShiftId]);
  return query;
}
