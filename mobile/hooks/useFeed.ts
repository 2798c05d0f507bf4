import type { FeedShift } from '@relevo/domain/api/feed';
import {
  isShiftVisible,
  toVisibilityFields,
  type FeedCriteria,
  type FeedFilters,
} from '@relevo/domain/visibility';
import { useMemo } from 'react';
import { getCachedShifts } from '@/state/cached-shifts';
import { useOffline } from '@/state/connection';
import { queryClient, refreshTopics } from '@/state/query-client';
import { serverNow } from '@/state/server-clock';
import { useFeedCriteria } from './useFeedCriteria';
import { useFeedPages, type FeedPages } from './useFeedPages';
import { itemsOf } from './usePages';

export interface Feed extends FeedPages {
  criteria: FeedCriteria;
  /** Includes shifts that have started since they were loaded. */
  shifts: FeedShift[];
  refreshFeed: () => Promise<void>;
}

export function useFeed(filters: FeedFilters): Feed {
  const criteria = useFeedCriteria(filters);
  const isOffline = useOffline();
  const queryKey = ['shifts', 'feed', criteria] as const;
  const { query, setFirstVisibleShift } = useFeedPages(queryKey, filters);

  const shifts = useMemo(() => {
    if (query.data || !isOffline) return itemsOf(query.data);
    // Offline, filters that were never fetched are applied to the saved rows.
    return getCachedShifts().filter((shift) =>
      isShiftVisible(toVisibilityFields(shift), criteria, serverNow()),
    );
  }, [query.data, isOffline, criteria]);

  async function refreshFeed(): Promise<void> {
    // Restarts the list from its first page. Offline, the later pages could not be loaded again.
    if (query.data && !isOffline) {
      const firstPageOnly = {
        pages: query.data.pages.slice(0, 1),
        pageParams: query.data.pageParams.slice(0, 1),
      };
      queryClient.setQueryData(queryKey, firstPageOnly);
    }
    await refreshTopics('shifts', 'me', 'bookings');
  }

  return { query, criteria, shifts, refreshFeed, setFirstVisibleShift };
}
