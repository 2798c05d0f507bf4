import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, space, tones, type Tone } from '@/constants/theme';
import { Text } from './Text';

export function Pill({
  label,
  tone = 'navy',
  icon: Icon,
}: {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}): ReactNode {
  const { ink, wash } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: wash }]}>
      {Icon && <Icon size={14} color={ink} />}
      <Text variant="tinyStrong" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
});
