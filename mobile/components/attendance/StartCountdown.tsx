import type { Shift } from '@relevo/domain/api/shift';
import { capitalised, formatMoney, formatSchedule } from '@relevo/domain/format';
import { epochMs, SECOND_MS, secondsUntil } from '@relevo/domain/time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { Row } from '../layout/Row';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { formatTimer } from './format-timer';

export function StartCountdown({ shift }: { shift: Shift }): ReactNode {
  const { t, locale } = useText();
  const now = useNow(SECOND_MS);
  const hasStarted = now >= epochMs(shift.startAt);
  const seconds = hasStarted ? secondsUntil(now, shift.startAt) : secondsUntil(shift.startAt, now);

  return (
    <Card navy>
      <View>
        <Row spread wrap>
          <Text color={colors.onNavyMuted}>
            {t(hasStarted ? 'attendance.checkIn.sinceStart' : 'attendance.checkIn.untilStart')}
          </Text>
          <Pill tone="money" label={formatMoney(shift.estimatedCents, locale)} />
        </Row>
        <Text role="timer" variant="money" color={colors.card} style={styles.digits}>
          {formatTimer(seconds)}
        </Text>
        <Text color={colors.onNavyMuted}>
          {capitalised(formatSchedule(shift, shift.site.timeZone, locale))}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
