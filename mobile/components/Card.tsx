import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, shadows, space } from '@/constants/theme';
import { Tappable } from './Tappable';

interface Props {
  children: ReactNode;
  onPress?: () => void;
  /** Marks the row whose detail is open beside the list. */
  selected?: boolean;
  navy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, selected, navy, style }: Props): ReactNode {
  const look = [styles.card, selected && styles.selected, navy && styles.navy, style];
  return onPress ? (
    <Tappable aria-current={selected} onPress={() => onPress()} style={look}>
      {children}
    </Tappable>
  ) : (
    <View style={look}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    gap: space.md,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selected: { borderColor: colors.navy },
  navy: {
    padding: space.xl,
    borderRadius: radii.card,
    borderColor: colors.navy,
    backgroundColor: colors.navy,
  },
});
