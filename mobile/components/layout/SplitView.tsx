import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { InDetailPane } from './detail-pane';

/** A list, and on a wide screen the chosen row's own screen beside it. */
export function SplitView({ children, detail }: { children: ReactNode; detail: ReactNode }): ReactNode {
  const { wide } = useLayout();
  return (
    <View style={styles.split}>
      <View style={wide ? styles.list : styles.pane}>{children}</View>
      {wide && (
        <View style={styles.pane}>
          <InDetailPane value>{detail}</InDetailPane>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  list: { width: '44%', minWidth: 330, maxWidth: 480, borderRightWidth: 1, borderRightColor: colors.line },
  pane: { flex: 1 },
});
