import type { Booking } from '@relevo/domain/api/booking';
import { capitalised, formatDuration, formatInstant } from '@relevo/domain/format';
import { paidMinutes } from '@relevo/domain/pay';
import { getWorkedMinutes } from '@relevo/domain/timesheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { Row } from '../layout/Row';
import { SectionTitle } from '../SectionTitle';
import { Text } from '../Text';

const EMPTY_VALUE = '—';

interface ComparisonRowProps {
  label: string;
  scheduled: string;
  clocked: string;
}

function ComparisonRow({ label, scheduled, clocked }: ComparisonRowProps): ReactNode {
  return (
    <Row accessible>
      <Text muted style={styles.label}>
        {label}
      </Text>
      <Text muted style={styles.value}>
        {scheduled}
      </Text>
      <Text variant="label" style={styles.value}>
        {clocked}
      </Text>
    </Row>
  );
}

/** Scheduled against clocked times. Workers and operations see the same table. */
export function ClockedHoursCard({
  booking,
  children,
}: {
  booking: Booking;
  children?: ReactNode;
}): ReactNode {
  const { t, locale } = useText();
  const { shift, checkInAt, checkOutAt } = booking;
  const { timeZone } = shift.site;

  function formatTime(instant: string | null): string {
    return instant === null ? EMPTY_VALUE : formatInstant(instant, timeZone, 'time', locale);
  }

  return (
    <Card>
      <SectionTitle>{capitalised(formatInstant(shift.startAt, timeZone, 'longDay', locale))}</SectionTitle>
      <ComparisonRow
        label=""
        scheduled={t('attendance.hours.scheduled')}
        clocked={t('attendance.hours.clocked')}
      />
      <View style={styles.divider} />
      <ComparisonRow
        label={t('attendance.hours.checkIn')}
        scheduled={formatTime(shift.startAt)}
        clocked={formatTime(checkInAt)}
      />
      <ComparisonRow
        label={t('attendance.hours.checkOut')}
        scheduled={formatTime(shift.endAt)}
        clocked={formatTime(checkOutAt)}
      />
      <ComparisonRow
        label={t('attendance.hours.break')}
        scheduled={formatDuration(shift.breakMin)}
        clocked={checkOutAt === null ? EMPTY_VALUE : formatDuration(shift.breakMin)}
      />
      <View style={styles.divider} />
      <ComparisonRow
        label={t('attendance.hours.total')}
        scheduled={formatDuration(paidMinutes(shift))}
        clocked={checkOutAt === null ? EMPTY_VALUE : formatDuration(getWorkedMinutes(booking))}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { flex: 4 },
  value: { flex: 5, textAlign: 'right' },
  divider: { height: 1, backgroundColor: colors.line },
});
