import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/constants/theme';
import { Text } from '../Text';

/** The labelled figures at the bottom of a navy card. They wrap onto more lines with large text. */
export function MetricRow({ metrics }: { metrics: { value: string; label: string }[] }): ReactNode {
  return (
    <View style={styles.row}>
      {metrics.map(({ value, label }) => (
        <View key={label} accessible style={styles.metric}>
          <Text variant="heading" color={colors.card}>
            {value}
          </Text>
          <Text variant="caption" color={colors.onNavyMuted}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.navyRaised,
  },
  metric: { flexGrow: 1, minWidth: 64 },
});
