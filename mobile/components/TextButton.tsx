import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '@/constants/theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  color?: string;
  disabled?: boolean;
}

export function TextButton({ label, onPress, color = colors.navy, disabled }: Props): ReactNode {
  return (
    <Tappable onPress={() => onPress()} disabled={disabled} style={styles.button}>
      <Text variant="label" centered color={disabled ? colors.fieldBorder : color}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: space.xs },
});
