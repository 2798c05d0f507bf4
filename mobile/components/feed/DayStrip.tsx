import type { FeedShift } from '@relevo/domain/api/feed';
import { sumShiftCounts } from '@relevo/domain/day-counts';
import { capitalised, formatDate } from '@relevo/domain/format';
import { memo, useDeferredValue, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import { useDayCounts } from '@/hooks/useDayCounts';
import { useText } from '@/hooks/useText';
import { countActiveFilters, useFeedFilters } from '@/state/feed-filters';
import { Strip } from '../layout/Strip';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

/** Later days are reached by scrolling the list or with the date filter. */
const MAX_DAY_TILES = 28;
/** Fills a phone's width. The other tiles render after the first paint. */
const INITIAL_DAY_TILE_COUNT = 6;
const SKELETON_TILE_COUNT = 5;
const SELECTED_TILE_INSET = 176;

interface DayTileProps {
  /** Undefined for the tile that selects all days. */
  date: string | undefined;
  shiftCount: number | undefined;
  isSelected: boolean;
  onSelect: (date: string | undefined) => void;
}

const DayTile = memo(function DayTile({ date, shiftCount, isSelected, onSelect }: DayTileProps): ReactNode {
  const { t, locale } = useText();
  const textColor = isSelected ? colors.card : colors.text;
  return (
    <Tappable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <Text variant="caption" color={textColor}>
        {date ? capitalised(formatDate(date, 'shortWeekday', locale)) : t('feed.allDays.firstLine')}
      </Text>
      <Text variant="rowTitle" color={textColor}>
        {date ? Number(date.slice(-2)) : t('feed.allDays.secondLine')}
      </Text>
      <Text variant="tiny" color={isSelected ? colors.money : colors.textSecondary}>
        {shiftCount === undefined ? '\u00a0' : t('common.shiftCount', { count: shiftCount })}
      </Text>
    </Tappable>
  );
});

interface Props {
  loadedShifts: FeedShift[];
  now: number;
  selectedDate: string | undefined;
  onSelect: (date: string | undefined) => void;
}

export function DayStrip({ loadedShifts, now, selectedDate, onSelect }: Props): ReactNode {
  const filters = useFeedFilters();
  const { days, isPending } = useDayCounts(filters, loadedShifts, now);
  const tileLimit = useDeferredValue(MAX_DAY_TILES, INITIAL_DAY_TILE_COUNT);
  const dates = new Set(days?.slice(0, tileLimit).map((day) => day.date));
  if (selectedDate) dates.add(selectedDate);

  const stripRef = useRef<ScrollView>(null);
  const tileOffsets = useRef(new Map<string, number>());
  useEffect(() => {
    const tileOffset = selectedDate ? tileOffsets.current.get(selectedDate) : 0;
    // A date without a measured tile is beyond MAX_DAY_TILES, so its tile is the last.
    if (tileOffset === undefined) stripRef.current?.scrollToEnd();
    else stripRef.current?.scrollTo({ x: Math.max(0, tileOffset - SELECTED_TILE_INSET) });
  }, [selectedDate]);

  function getShiftCount(date: string): number | undefined {
    return days && sumShiftCounts(days.filter((day) => day.date === date));
  }

  // Stays visible while filters are active, so that toggling a chip does not move the chips.
  const isEmpty = !isPending && dates.size === 0 && loadedShifts.length === 0;
  if (isEmpty && countActiveFilters(filters) === 0) return null;
  return (
    <Strip ref={stripRef}>
      <DayTile
        date={undefined}
        shiftCount={days && sumShiftCounts(days)}
        isSelected={!selectedDate}
        onSelect={onSelect}
      />
      {[...dates].sort().map((date) => (
        <View key={date} onLayout={(event) => tileOffsets.current.set(date, event.nativeEvent.layout.x)}>
          <DayTile
            date={date}
            shiftCount={getShiftCount(date)}
            isSelected={date === selectedDate}
            onSelect={onSelect}
          />
        </View>
      ))}
      {isPending &&
        Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <View key={index} style={[styles.tile, styles.skeletonTile]} />
        ))}
    </Strip>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 62,
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selectedTile: { borderColor: colors.navy, backgroundColor: colors.navy },
  skeletonTile: { backgroundColor: colors.headerBand, opacity: 0.6 },
});
