import { useEffect } from 'react';
import type { Feed } from './useFeed';

/** Every worker in an area receives a new shift at once, so their refetches are spread over this interval. */
const MAX_REFETCH_JITTER_MS = 700;

/** Loads new shifts without a tap when `feed` has no rows that they could move. */
export function useEmptyFeedRefetch(feed: Feed, newShiftCount: number): void {
  const { refetch } = feed.query;
  const shouldRefetch = feed.shifts.length === 0 && newShiftCount > 0;

  useEffect(() => {
    if (!shouldRefetch) return undefined;
    const timer = setTimeout(() => void refetch(), Math.random() * MAX_REFETCH_JITTER_MS);
    return () => clearTimeout(timer);
  }, [shouldRefetch, refetch]);
}
