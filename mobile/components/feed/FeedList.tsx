import { useScrollToTop } from '@react-navigation/native';
import { siteDate } from '@relevo/domain/site-time';
import type { FeedFilters } from '@relevo/domain/visibility';
import type { FlashListRef, ViewToken } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFeed } from '@/hooks/useFeed';
import type { NewShift } from '@/hooks/useNewShifts';
import { useNow } from '@/hooks/useNow';
import { usePinnedShifts } from '@/hooks/usePinnedShifts';
import { useUpcomingBookings } from '@/hooks/useUpcomingBookings';
import { replaceFeedFilters, useFeedFilters } from '@/state/feed-filters';
import { DeletionPendingBanner } from '../deletion/DeletionPendingBanner';
import { PagedList } from '../layout/PagedList';
import { DayHeading } from './DayHeading';
import { DayStrip } from './DayStrip';
import { EmptyFeed } from './EmptyFeed';
import { buildFeedRows, type FeedRow } from './feed-rows';
import { FeedShiftRow } from './FeedShiftRow';
import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { NewShiftsButton } from './NewShiftsButton';
import { useScrollToShift } from './useScrollToShift';

export function FeedList(): ReactNode {
  const now = useNow();
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  const savedFilters = useFeedFilters();
  const [selectedDate, setSelectedDate] = useState<string>();
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const [newShiftIds, setNewShiftIds] = useState<string[]>([]);

  const filters = useMemo(
    () => (selectedDate ? { ...savedFilters, from: selectedDate, to: selectedDate } : savedFilters),
    [savedFilters, selectedDate],
  );
  const feed = useFeed(filters);
  const { data: bookings } = useUpcomingBookings();
  const { shifts, delistedIds, deferredShifts, pinRows, unpinRows } = usePinnedShifts(feed);
  const rows = useMemo(() => buildFeedRows(shifts, now), [shifts, now]);
  const scrollToShift = useScrollToShift(listRef, feed, rows);
  useScrollToTop(listRef);

  // The sheet's result count is for all days, and its date range can exclude the selected day.
  function handleApplyFilters(appliedFilters: FeedFilters): void {
    replaceFeedFilters(appliedFilters);
    setSelectedDate(undefined);
    setIsFilterSheetOpen(false);
  }

  async function handleRefresh(): Promise<void> {
    setNewShiftIds([]);
    await feed.refreshFeed();
    unpinRows();
  }

  async function handleShowNewShifts(newShifts: NewShift[]): Promise<void> {
    const [firstShift] = newShifts;
    if (!firstShift) return;
    // Selecting the day of a shift that is beyond the loaded rows avoids requesting every page before it.
    const lastStartAt = feed.shifts.at(-1)?.startAt ?? '';
    if (feed.query.hasNextPage && firstShift.startAt > lastStartAt) setSelectedDate(firstShift.localDate);
    setNewShiftIds(newShifts.map((shift) => shift.id));
    await feed.refreshFeed();
    unpinRows();
    scrollToShift(firstShift);
  }

  function handleViewableItemsChanged({
    viewableItems,
  }: {
    viewableItems: ViewToken<FeedRow | undefined>[];
  }): void {
    // FlashList reports after a delay, so `item` is undefined if the list has since become shorter.
    const row = viewableItems.map(({ item }) => item).find((item) => item?.type === 'shift');
    if (row) feed.setFirstVisibleShift(row.shift);
  }

  function renderRow(row: FeedRow): ReactNode {
    if (row.type === 'heading') return <DayHeading date={row.date} today={siteDate(now, row.timeZone)} />;
    return (
      <FeedShiftRow
        shift={row.shift}
        bookings={bookings}
        isNew={newShiftIds.includes(row.id)}
        isDelisted={delistedIds.has(row.id)}
      />
    );
  }

  const header = (
    <>
      <DeletionPendingBanner />
      <DayStrip loadedShifts={feed.shifts} now={now} selectedDate={selectedDate} onSelect={setSelectedDate} />
      <FilterChips onOpenFilters={() => setIsFilterSheetOpen(true)} />
    </>
  );

  return (
    <View style={styles.container} onTouchStart={pinRows}>
      <PagedList
        ref={listRef}
        query={feed.query}
        rows={rows}
        kindOf={(row) => row.type}
        renderRow={renderRow}
        header={header}
        empty={<EmptyFeed filters={filters} onClearFilters={() => handleApplyFilters({})} />}
        onRefresh={handleRefresh}
        onViewableItemsChanged={handleViewableItemsChanged}
      />
      <NewShiftsButton
        feed={feed}
        deferredShifts={deferredShifts}
        now={now}
        onPress={(newShifts) => void handleShowNewShifts(newShifts)}
      />
      {isFilterSheetOpen && (
        <FilterSheet onApply={handleApplyFilters} onClose={() => setIsFilterSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
