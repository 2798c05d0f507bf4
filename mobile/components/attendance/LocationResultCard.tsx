import { formatMetres } from '@relevo/domain/format';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space, tones, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useText } from '@/hooks/useText';
import { Card } from '../Card';
import { Text } from '../Text';

interface Props {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  body?: string;
  distanceM?: number | null;
  accuracyM?: number | null;
  children?: ReactNode;
}

function Measurement({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible style={styles.measurement}>
      <Text variant="amount" color={colors.navy} centered>
        {value}
      </Text>
      <Text variant="caption" muted centered>
        {label}
      </Text>
    </View>
  );
}

export function LocationResultCard(props: Props): ReactNode {
  const { icon: Icon, tone, title, body, distanceM = null, accuracyM = null, children } = props;
  const { t, locale } = useText();
  useAnnouncement(title);

  return (
    <Card>
      <View role="status" aria-live="polite" style={styles.summary}>
        <View style={[styles.icon, { backgroundColor: tones[tone].ink, borderColor: tones[tone].wash }]}>
          <Icon size={30} color={colors.card} />
        </View>
        <Text variant="barTitle" centered>
          {title}
        </Text>
        {body ? (
          <Text muted centered>
            {body}
          </Text>
        ) : null}
      </View>
      {distanceM !== null && (
        <View style={styles.measurements}>
          <Measurement label={t('attendance.location.distance')} value={formatMetres(distanceM, locale)} />
          {accuracyM !== null && (
            <Measurement
              label={t('attendance.location.accuracy')}
              value={`±${formatMetres(accuracyM, locale)}`}
            />
          )}
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: space.sm },
  icon: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 10,
    borderRadius: radii.round,
  },
  measurements: { flexDirection: 'row', gap: space.sm },
  measurement: { flex: 1, padding: space.sm, borderRadius: radii.field, backgroundColor: colors.tabBar },
});
