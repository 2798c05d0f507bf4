import { createFeedCriteria, type FeedCriteria, type FeedFilters } from '@relevo/domain/visibility';
import { useMemo } from 'react';
import { useMe } from './useMe';

/** Query keys contain the criteria, so a change of area, roles, tier or week refetches the feed. */
export function useFeedCriteria(filters: FeedFilters): FeedCriteria {
  const me = useMe();
  return useMemo(() => createFeedCriteria(me, filters), [me, filters]);
}
