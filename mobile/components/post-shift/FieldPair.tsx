import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '@/constants/theme';

const MIN_FIELD_WIDTH = 130;

/** Two fields side by side. They stack when enlarged text no longer fits. */
export function FieldPair({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  return (
    <View style={styles.row}>
      <View style={cellStyle}>{first}</View>
      <View style={cellStyle}>{second}</View>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md } });
