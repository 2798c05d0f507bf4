import { useNavigation } from '@react-navigation/native';
import type { TodaySummary } from '@relevo/domain/api/ops-today';
import { ATTENDANCE_FILTERS, type AttendanceFilter } from '@relevo/domain/ops-today';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space, tones } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { formatCappedCount } from './capped-count';

const TONE_BY_STATE = { checked_in: tones.good, late: tones.warning, missing: tones.bad };
const ZERO_TONE = { ink: colors.card, wash: colors.navyRaised };

function AttendanceTile({ state, count }: { state: AttendanceFilter; count: number }): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const tone = count > 0 ? TONE_BY_STATE[state] : ZERO_TONE;
  return (
    <Tappable
      style={[styles.tile, { backgroundColor: tone.wash }]}
      onPress={() => navigation.navigate('OpsAttendance', { state })}
    >
      <Text variant="heading" color={tone.ink}>
        {formatCappedCount(count)}
      </Text>
      <Text variant="captionStrong" centered color={tone.ink}>
        {t(`opsToday.attendance.${state}.label`)}
      </Text>
    </Tappable>
  );
}

export function AttendanceSummaryCard({ summary }: { summary: TodaySummary }): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const count = summary.inProgressShiftCount;
  return (
    <Card navy>
      <Tappable
        style={styles.header}
        onPress={() =>
          navigation.navigate('Desk', { screen: 'OpsShifts', params: { status: 'in_progress' } })
        }
      >
        <View style={styles.headerText}>
          <Text color={colors.onNavyMuted}>{t('opsToday.rightNow')}</Text>
          <Text variant="heading" color={colors.money}>
            {t('opsToday.inProgressCount', { count, formattedCount: formatCappedCount(count) })}
          </Text>
        </View>
        <ChevronRight size={22} color={colors.onNavyMuted} />
      </Tappable>
      <View style={styles.tiles}>
        {ATTENDANCE_FILTERS.map((state) => (
          <AttendanceTile key={state} state={state} count={summary.attendanceCounts[state]} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  headerText: { flex: 1 },
  tiles: { flexDirection: 'row', gap: space.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radii.field,
  },
});
