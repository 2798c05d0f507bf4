import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { usePaneFocus } from '@/hooks/usePaneFocus';
import { InDetailPane } from './detail-pane';

interface Props {
  children: ReactNode;
  detail: ReactNode;
  /** The detail pane takes the focus when this changes. */
  selectedId?: string;
}

/** A list, and on a wide screen the chosen row's own screen beside it. */
export function SplitView({ children, detail, selectedId }: Props): ReactNode {
  const { wide } = useLayout();
  const paneRef = usePaneFocus(selectedId);
  return (
    <View style={styles.split}>
      <View style={wide ? styles.list : styles.pane}>{children}</View>
      {wide && (
        <View ref={paneRef} style={styles.pane}>
          <InDetailPane value>{detail}</InDetailPane>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  list: { width: '44%', minWidth: 330, maxWidth: 480, borderRightWidth: 1, borderRightColor: colors.line },
  pane: { flex: 1, outlineOffset: -2 },
});
