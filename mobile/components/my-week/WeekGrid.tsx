import { addDays } from '@relevo/domain/calendar-date';
import { capitalised, formatDate } from '@relevo/domain/format';
import { DAY_PARTS, weekBit, type DayPart } from '@relevo/domain/week';
import type { Locale } from '@relevo/domain/wording';
import Check from 'lucide-react-native/icons/check';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { useText } from '@/hooks/useText';
import { Row } from '../layout/Row';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { getDayPartMask, getWeekdayMask, hasAllBits, ISO_WEEKDAYS, toggleBits } from './week-masks';

const PART_ICONS = { morning: Sunrise, afternoon: Sun, evening: Sunset, night: Moon };
const REFERENCE_SUNDAY = '2023-12-31';

function formatWeekday(weekday: number, style: 'weekday' | 'shortWeekday', locale: Locale): string {
  return capitalised(formatDate(addDays(REFERENCE_SUNDAY, weekday), style, locale));
}

function DayPartHeader({ part, onPress }: { part: DayPart; onPress: () => void }): ReactNode {
  const { t } = useText();
  const { narrow } = useLayout();
  const Icon = PART_ICONS[part];
  return (
    <Tappable onPress={onPress} style={styles.partHeader}>
      <Icon size={20} color={colors.navy} />
      <Text variant={narrow ? 'tiny' : 'tinyStrong'} numberOfLines={1} adjustsFontSizeToFit>
        {t(`feed.myWeek.part.${part}`)}
      </Text>
      <Text variant="tiny" muted centered>
        {t(`feed.myWeek.partHours.${part}`)}
      </Text>
    </Tappable>
  );
}

interface Props {
  weekMask: number;
  onChange: (weekMask: number) => void;
}

export function WeekGrid({ weekMask, onChange }: Props): ReactNode {
  const { t, locale } = useText();
  const handleToggle = (bits: number): void => onChange(toggleBits(weekMask, bits));

  function renderCell(weekday: number, part: DayPart): ReactNode {
    const bit = weekBit(weekday, part);
    const isChecked = hasAllBits(weekMask, bit);
    return (
      <Tappable
        key={part}
        role="checkbox"
        aria-checked={isChecked}
        aria-label={`${formatWeekday(weekday, 'weekday', locale)}, ${t(`feed.myWeek.part.${part}`)}`}
        onPress={() => handleToggle(bit)}
        style={[styles.cell, isChecked && styles.checkedCell]}
      >
        {isChecked && <Check size={20} color={colors.money} />}
      </Tappable>
    );
  }

  return (
    <View style={styles.grid}>
      <Row gap={0} style={styles.headerRow}>
        {DAY_PARTS.map((part) => (
          <DayPartHeader key={part} part={part} onPress={() => handleToggle(getDayPartMask(part))} />
        ))}
      </Row>
      {ISO_WEEKDAYS.map((weekday) => (
        <Row key={weekday} gap={0}>
          <Tappable onPress={() => handleToggle(getWeekdayMask(weekday))} style={styles.weekdayHeader}>
            <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
              {formatWeekday(weekday, 'shortWeekday', locale)}
            </Text>
          </Tappable>
          {DAY_PARTS.map((part) => renderCell(weekday, part))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 6 },
  headerRow: { alignItems: 'flex-start', paddingLeft: sizes.target, paddingBottom: space.xs },
  partHeader: { flex: 1, alignItems: 'center', gap: 2 },
  weekdayHeader: { width: sizes.target, justifyContent: 'center' },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: 3,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  checkedCell: { borderColor: colors.navy, backgroundColor: colors.navy },
});
