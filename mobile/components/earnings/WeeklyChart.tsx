import type { EarningsSummary } from '@relevo/domain/api/payouts';
import { formatDate, formatMoney, formatShortMoney } from '@relevo/domain/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { SectionTitle } from '../SectionTitle';
import { Text } from '../Text';

const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 4;
const NARROW_WEEK_COUNT = 4;

interface WeekBarProps {
  week: EarningsSummary['weeks'][number];
  maxCents: number;
  isCurrent: boolean;
}

function WeekBar({ week, maxCents, isCurrent }: WeekBarProps): ReactNode {
  const { t, locale } = useText();
  const date = formatDate(week.startDate, 'monthDay', locale);
  const height = Math.max(MIN_BAR_HEIGHT, (week.amountCents / maxCents) * MAX_BAR_HEIGHT);
  const roundedCents = Math.round(week.amountCents / 100) * 100;
  return (
    <View
      accessible
      role="img"
      aria-label={t('earnings.weekAmount', { date, amount: formatMoney(week.amountCents, locale) })}
      style={styles.week}
    >
      <Text
        variant="tinyStrong"
        muted={week.amountCents === 0}
        centered
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatShortMoney(roundedCents, locale)}
      </Text>
      <View style={[styles.bar, isCurrent && styles.currentBar, { height }]} />
      <Text variant="tiny" muted centered numberOfLines={1} adjustsFontSizeToFit>
        {date}
      </Text>
    </View>
  );
}

export function WeeklyChart({ weeks }: Pick<EarningsSummary, 'weeks'>): ReactNode {
  const { t } = useText();
  const { narrow } = useLayout();
  const visibleWeeks = narrow ? weeks.slice(-NARROW_WEEK_COUNT) : weeks;
  const maxCents = Math.max(...visibleWeeks.map(({ amountCents }) => amountCents));
  if (maxCents === 0) return null;
  return (
    <Card>
      <SectionTitle>{t('earnings.byWeek')}</SectionTitle>
      <View style={styles.chart}>
        {visibleWeeks.map((week, index) => (
          <WeekBar
            key={week.startDate}
            week={week}
            maxCents={maxCents}
            isCurrent={index === visibleWeeks.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  week: { flex: 1, gap: space.xs },
  bar: { borderRadius: space.sm, backgroundColor: colors.onNavyMuted },
  currentBar: { backgroundColor: colors.navy },
});
