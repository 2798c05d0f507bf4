import type { Page } from '@relevo/domain/api/common';
import type { FeedShift } from '@relevo/domain/api/feed';
import { findLastShift, findNearbyPages, removeOverlap, type PageStart } from '@relevo/domain/feed-pages';
import type { FeedFilters } from '@relevo/domain/visibility';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { fetchFeedPage } from '@/services/feed.service';
import { useOffline } from '@/state/connection';
import { queryClient } from '@/state/query-client';
import { serverNow } from '@/state/server-clock';
import { useShiftPulses } from '@/state/shift-pulses';

interface FeedPage extends Page<FeedShift> {
  /** `changedAt` of the last pulse received before the request, or ''. The page may lack later changes. */
  lastPulseAt: string;
  /** The last refetch skipped this page, because it was far from the viewport. */
  isStale: boolean;
}

interface PageParam extends PageStart {
  index: number;
}

export interface FeedPages {
  query: UseInfiniteQueryResult<InfiniteData<FeedPage>>;
  setFirstVisibleShift: (shift: FeedShift) => void;
}

const FIRST_PAGE_PARAM: PageParam = { index: 0, cursor: null };

function getNextPageParam(lastPage: FeedPage, pages: FeedPage[]): PageParam | null {
  if (!lastPage.nextCursor) return null;
  return { index: pages.length, cursor: lastPage.nextCursor, previousShift: findLastShift(pages) };
}

/** Pages the feed. A refetch requests the pages near the viewport, and the others as the worker nears them. */
export function useFeedPages(queryKey: QueryKey, filters: FeedFilters): FeedPages {
  const isOffline = useOffline();
  const firstVisibleShiftRef = useRef<FeedShift>(undefined);

  async function loadPage(pageParam: PageParam): Promise<FeedPage> {
    const cachedPages = queryClient.getQueryData<InfiniteData<FeedPage>>(queryKey)?.pages ?? [];
    const cachedPage = cachedPages[pageParam.index];
    if (cachedPage) {
      const nearbyPages = findNearbyPages(cachedPages, firstVisibleShiftRef.current, serverNow());
      if (!nearbyPages.includes(cachedPage))
        return { ...removeOverlap(cachedPage, pageParam), isStale: true };
    }
    const lastPulseAt = useShiftPulses.getState().pulses.at(-1)?.changedAt ?? '';
    return { ...(await fetchFeedPage(filters, pageParam.cursor)), lastPulseAt, isStale: false };
  }

  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(pageParam),
    initialPageParam: FIRST_PAGE_PARAM,
    getNextPageParam,
    meta: { saved: true },
  });

  const { data, refetch } = query;
  const canRefetch = !query.isFetching && !query.isError && !isOffline;
  const refetchIfStale = useCallback(() => {
    if (!canRefetch || !data?.pages.some((page) => page.isStale)) return;
    const nearbyPages = findNearbyPages(data.pages, firstVisibleShiftRef.current, serverNow());
    if (nearbyPages.some((page) => page.isStale)) void refetch({ cancelRefetch: false });
  }, [canRefetch, data, refetch]);

  // A refetch that inserts shifts can move the visible rows onto a stale page.
  useEffect(() => refetchIfStale(), [refetchIfStale]);

  function setFirstVisibleShift(shift: FeedShift): void {
    firstVisibleShiftRef.current = shift;
    refetchIfStale();
  }

  return { query, setFirstVisibleShift };
}
