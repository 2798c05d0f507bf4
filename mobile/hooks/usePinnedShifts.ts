import type { FeedShift } from '@relevo/domain/api/feed';
import { mergePinnedShifts, type PinnedShifts } from '@relevo/domain/pinned-shifts';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Feed } from './useFeed';

interface PinState extends PinnedShifts {
  criteriaKey: string;
  /** The `feed.shifts` that was merged last. */
  fetchedShifts: FeedShift[];
}

interface PinnedFeed extends PinnedShifts {
  pinRows: () => void;
  unpinRows: () => void;
}

/**
 * After `pinRows`, a background refetch (after a reconnect, for example) moves no row.
 * Rows are unpinned by `unpinRows`, by a change of criteria, and when the app goes to the background.
 */
export function usePinnedShifts(feed: Feed): PinnedFeed {
  const [pinState, setPinState] = useState<PinState>();
  const source = { criteriaKey: JSON.stringify(feed.criteria), fetchedShifts: feed.shifts };
  const unpinnedShifts: PinnedShifts = { shifts: feed.shifts, delistedIds: new Set(), deferredShifts: [] };

  if (pinState && pinState.criteriaKey !== source.criteriaKey) {
    setPinState(undefined);
  } else if (pinState && pinState.fetchedShifts !== feed.shifts) {
    const lastFreshPage = feed.query.data?.pages.filter((page) => !page.isStale).at(-1);
    setPinState({ ...source, ...mergePinnedShifts(pinState.shifts, feed.shifts, lastFreshPage) });
  }

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') setPinState(undefined);
    });
    return () => subscription.remove();
  }, []);

  return {
    ...(pinState ?? unpinnedShifts),
    pinRows: () => setPinState(pinState ?? { ...source, ...unpinnedShifts }),
    unpinRows: () => setPinState(undefined),
  };
}
