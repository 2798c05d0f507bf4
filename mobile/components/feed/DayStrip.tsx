import type { FeedShift } from '@relevo/domain/api/feed';
import { sumShiftCounts } from '@relevo/domain/day-counts';
import { capitalised, formatDate } from '@relevo/domain/format';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import { useDayCounts } from '@/hooks/useDayCounts';
import { useText } from '@/hooks/useText';
import { useFeedFilters } from '@/state/feed-filters';
import { Strip } from '../layout/Strip';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

/** Later days are reached by scrolling the list or with the date filter. */
const MAX_DAY_TILES = 28;
const SKELETON_TILE_COUNT = 5;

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
  const { days, isPending } = useDayCounts(useFeedFilters(), loadedShifts, now);
  const dates = new Set(days?.slice(0, MAX_DAY_TILES).map((day) => day.date));
  if (selectedDate) dates.add(selectedDate);

  function getShiftCount(date: string): number | undefined {
    return days && sumShiftCounts(days.filter((day) => day.date === date));
  }

  if (!isPending && dates.size === 0 && loadedShifts.length === 0) return null;
  return (
    <Strip>
      <DayTile
        date={undefined}
        shiftCount={days && sumShiftCounts(days)}
        isSelected={!selectedDate}
        onSelect={onSelect}
      />
      {[...dates].sort().map((date) => (
        <DayTile
          key={date}
          date={date}
          shiftCount={getShiftCount(date)}
          isSelected={date === selectedDate}
          onSelect={onSelect}
        />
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
