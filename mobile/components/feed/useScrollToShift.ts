import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { Feed } from '@/hooks/useFeed';
import type { FeedRow } from './feed-rows';

interface ScrollTarget {
  id: string;
  startAt: string;
}

/** Returns a function that loads pages until the list contains a shift, and then scrolls to it. */
export function useScrollToShift(
  listRef: RefObject<FlashListRef<FeedRow> | null>,
  { query, shifts }: Feed,
  rows: FeedRow[],
): (target: ScrollTarget) => void {
  const [target, setTarget] = useState<ScrollTarget>();
  const completedTarget = useRef<ScrollTarget>(undefined);
  const { isFetching, isError, hasNextPage, fetchNextPage } = query;
  const lastStartAt = shifts.at(-1)?.startAt ?? '';

  useEffect(() => {
    if (!target || target === completedTarget.current || isFetching) return;
    const index = rows.findIndex((row) => row.id === target.id);
    const isOnLaterPage = index === -1 && hasNextPage && lastStartAt <= target.startAt;
    if (isOnLaterPage && !isError) {
      void fetchNextPage();
      return;
    }
    completedTarget.current = target;
    if (index !== -1) void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  }, [target, rows, lastStartAt, isFetching, isError, hasNextPage, fetchNextPage, listRef]);

  return setTarget;
}
