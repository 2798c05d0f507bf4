import type { Shift } from '@relevo/domain/api/shift';
import { capitalised, formatInstant, formatTimeRange } from '@relevo/domain/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { Row } from '../layout/Row';
import { Text } from '../Text';
import { ShiftStatusPill } from './ShiftStatusPill';

export function ShiftFillCard({ shift, nowMs }: { shift: Shift; nowMs: number }): ReactNode {
  const { t, locale } = useText();
  const { bookedCount, headcount, site } = shift;
  const day = capitalised(formatInstant(shift.startAt, site.timeZone, 'day', locale));
  return (
    <Card navy>
      <View>
        <Row spread wrap>
          <Text color={colors.onNavyMuted}>{t('opsShifts.detail.bookedSpots')}</Text>
          <ShiftStatusPill shift={shift} nowMs={nowMs} />
        </Row>
        <Text variant="money" color={colors.money}>
          {t('opsShifts.detail.fill', { bookedCount, headcount })}
        </Text>
      </View>
      <Row aria-hidden gap={2}>
        {Array.from({ length: headcount }, (_, index) => (
          <View key={index} style={[styles.segment, index < bookedCount && styles.bookedSegment]} />
        ))}
      </Row>
      <Text variant="label" color={colors.card}>
        {`${day} · ${formatTimeRange(shift, site.timeZone, locale, 'zonedTime')}`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 8, borderRadius: radii.round, backgroundColor: colors.navyRaised },
  bookedSegment: { backgroundColor: colors.money },
});
