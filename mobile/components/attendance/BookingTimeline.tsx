import type { BookingDetail } from '@relevo/domain/api/attendance';
import { capitalised, formatInstant } from '@relevo/domain/format';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { Text } from '../Text';
import { RatingStars } from './RatingStars';
import { createTimelineSteps, type TimelineStep } from './timeline-steps';

function StepMarker({ state }: Pick<TimelineStep, 'state'>): ReactNode {
  const { t } = useText();
  return (
    <View
      accessible
      role="img"
      aria-label={t(`attendance.timeline.state.${state}`)}
      style={[styles.marker, styles[state]]}
    >
      {state === 'complete' && <Check size={14} strokeWidth={3} color={colors.card} />}
      {state === 'failed' && <X size={14} strokeWidth={3} color={colors.card} />}
    </View>
  );
}

export function BookingTimeline({ booking }: { booking: BookingDetail }): ReactNode {
  const { t, locale } = useText();
  const steps = createTimelineSteps(booking, locale);
  const { timeZone } = booking.shift.site;

  return (
    <Card style={styles.card}>
      {steps.map(({ kind, state, occurredAt, details }, index) => (
        <View key={index} style={styles.step}>
          <View style={styles.markerColumn}>
            <StepMarker state={state} />
            {index < steps.length - 1 && <View style={styles.connector} />}
          </View>
          <View style={styles.content}>
            <View style={styles.heading}>
              <Text variant="label" muted={state === 'pending'}>
                {t(`attendance.timeline.step.${kind}`)}
              </Text>
              {occurredAt !== null && (
                <Text variant="caption" muted>
                  {capitalised(formatInstant(occurredAt, timeZone, 'dayTime', locale))}
                </Text>
              )}
            </View>
            {details.map((detail) => (
              <Text key={detail} variant="caption" muted>
                {detail}
              </Text>
            ))}
            {kind === 'approval' && booking.rating !== null && <RatingStars rating={booking.rating} />}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
  step: { flexDirection: 'row', gap: space.md },
  markerColumn: { alignItems: 'center' },
  marker: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  complete: { backgroundColor: colors.success },
  pending: { borderWidth: 2, borderColor: colors.lineStrong },
  failed: { backgroundColor: colors.danger },
  connector: { flex: 1, width: 2, backgroundColor: colors.line },
  content: { flex: 1, gap: 2, paddingBottom: space.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
