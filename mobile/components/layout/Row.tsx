import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: number;
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ gap = space.sm, spread, wrap, style, ...rest }: Props): ReactNode {
  return (
    <View style={[styles.row, { gap }, spread && styles.spread, wrap && styles.wrap, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
