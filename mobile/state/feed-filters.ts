import type { FeedFilters } from '@relevo/domain/visibility';
import { personalStore } from './stores';

export const useFeedFilters = personalStore<FeedFilters>('feed-filters', {});

export function replaceFeedFilters(filters: FeedFilters): void {
  useFeedFilters.setState(filters, true);
}

export function setFitsWeekFilter(isEnabled: boolean): void {
  // Stored as undefined when off, so that the query key equals that of the unfiltered feed.
  useFeedFilters.setState({ fitsWeek: isEnabled ? true : undefined });
}

export function countActiveFilters({ industry, from, to, minRate, fitsWeek }: FeedFilters): number {
  return [industry, from ?? to, minRate, fitsWeek].filter(Boolean).length;
}
