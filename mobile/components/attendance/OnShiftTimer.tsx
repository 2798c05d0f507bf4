import type { Shift } from '@relevo/domain/api/shift';
import { formatDuration, formatInstant, formatTimeInSentence } from '@relevo/domain/format';
import { epochMs, minutesBetween, SECOND_MS, secondsUntil } from '@relevo/domain/time';
import { minutesPastEnd } from '@relevo/domain/worked-time';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space, tones } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { Row } from '../layout/Row';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { formatTimer } from './format-timer';

export function OnShiftTimer({ shift, checkInAt }: { shift: Shift; checkInAt: string }): ReactNode {
  const { t, locale } = useText();
  const now = useNow(SECOND_MS);
  const elapsedTime = formatTimer(secondsUntil(now, checkInAt));
  const extraMinutes = minutesPastEnd(shift, now);
  const formatTime = (instant: string): string => formatInstant(instant, shift.site.timeZone, 'time', locale);

  return (
    <>
      <Row gap={space.md} style={styles.strip}>
        <View style={styles.indicator} />
        <Text variant="rowTitle" color={tones.good.ink} style={styles.label}>
          {t('attendance.status.checked_in')}
        </Text>
        <View role="timer" style={styles.timer}>
          <Text variant="barTitle" color={colors.navy} style={styles.digits}>
            {elapsedTime}
          </Text>
        </View>
      </Row>
      <View style={styles.progress}>
        <Row spread wrap>
          <Text variant="caption" muted>
            {t('attendance.onShift.checkedInAt', { time: formatTime(checkInAt) })}
          </Text>
          <Text variant="caption" muted>
            {t('attendance.onShift.endsAt', { time: formatTime(shift.endAt) })}
          </Text>
        </Row>
        <ProgressBar
          label={t('attendance.onShift.progress')}
          fraction={minutesBetween(shift.startAt, now) / minutesBetween(shift.startAt, shift.endAt)}
        />
        {now < epochMs(shift.startAt) && (
          <Text variant="captionStrong" muted>
            {t('attendance.onShift.paidFrom', {
              time: formatTimeInSentence(shift.startAt, shift.site.timeZone, locale),
            })}
          </Text>
        )}
        {extraMinutes > 0 && (
          <Text variant="captionStrong" color={tones.warning.ink}>
            {t('attendance.onShift.pastEnd', { duration: formatDuration(extraMinutes) })}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    padding: space.md,
    paddingLeft: space.lg,
    borderRadius: radii.field,
    backgroundColor: tones.good.wash,
  },
  indicator: { width: 10, height: 10, borderRadius: radii.round, backgroundColor: colors.success },
  label: { flex: 1 },
  timer: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: space.sm,
    backgroundColor: colors.card,
  },
  digits: { fontVariant: ['tabular-nums'] },
  progress: { gap: 6 },
});
