import type { Page } from '@relevo/domain/api/common';
import type { FeedShift } from '@relevo/domain/api/feed';
import {
  isShiftVisible,
  toVisibilityFields,
  type FeedCriteria,
  type FeedFilters,
} from '@relevo/domain/visibility';
import { useInfiniteQuery, type InfiniteData, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchFeedPage } from '@/services/feed.service';
import { getCachedShifts } from '@/state/cached-shifts';
import { useOffline } from '@/state/connection';
import { queryClient, refreshTopics } from '@/state/query-client';
import { serverNow } from '@/state/server-clock';
import { useShiftPulses } from '@/state/shift-pulses';
import { useFeedCriteria } from './useFeedCriteria';
import { itemsOf } from './usePages';

interface FeedPage extends Page<FeedShift> {
  /** `changedAt` of the last pulse received before the request, or ''. The page may lack later changes. */
  lastPulseAt: string;
}

export interface Feed {
  query: UseInfiniteQueryResult<InfiniteData<FeedPage>>;
  criteria: FeedCriteria;
  /** Includes shifts that have started since they were loaded. */
  shifts: FeedShift[];
  refreshFeed: () => Promise<void>;
}

async function loadFeedPage(filters: FeedFilters, cursor: string | null): Promise<FeedPage> {
  const lastPulseAt = useShiftPulses.getState().pulses.at(-1)?.changedAt ?? '';
  return { ...(await fetchFeedPage(filters, cursor)), lastPulseAt };
}

export function useFeed(filters: FeedFilters): Feed {
  const criteria = useFeedCriteria(filters);
  const isOffline = useOffline();
  const queryKey = ['shifts', 'feed', criteria] as const;
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadFeedPage(filters, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { saved: true },
  });

  const shifts = useMemo(() => {
    if (query.data || !isOffline) return itemsOf(query.data);
    // Offline, filters that were never fetched are applied to the saved rows.
    return getCachedShifts().filter((shift) =>
      isShiftVisible(toVisibilityFields(shift), criteria, serverNow()),
    );
  }, [query.data, isOffline, criteria]);

  async function refreshFeed(): Promise<void> {
    // A refetch requests every loaded page in sequence. Offline, the later pages could not be loaded again.
    if (query.data && !isOffline) {
      const firstPageOnly = { pages: query.data.pages.slice(0, 1), pageParams: [null] };
      queryClient.setQueryData(queryKey, firstPageOnly);
    }
    await refreshTopics('shifts', 'me', 'bookings');
  }

  return { query, criteria, shifts, refreshFeed };
}
