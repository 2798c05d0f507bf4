import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** Given, the chip is a toggle. Left out, it is a button. */
  selected?: boolean;
  /** Applies the selected style to a button, for an active filter. */
  isHighlighted?: boolean;
}

export function Chip({ label, onPress, icon: Icon, selected, isHighlighted = selected }: Props): ReactNode {
  const textColor = isHighlighted ? colors.card : colors.text;
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.chip, isHighlighted && styles.selected]}
    >
      {Icon && <Icon size={16} color={textColor} />}
      <Text variant="label" color={textColor} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.navy, backgroundColor: colors.navy },
  label: { flexShrink: 1 },
});
