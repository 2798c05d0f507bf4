import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { Tappable } from './Tappable';

export interface IconAction {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  framed,
  dot,
}: IconAction & { framed?: boolean; dot?: boolean }): ReactNode {
  return (
    <Tappable aria-label={label} onPress={() => onPress()} style={[styles.button, framed && styles.framed]}>
      <Icon size={framed ? 21 : 24} color={colors.text} />
      {dot && <View style={styles.dot} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  framed: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.lineStrong },
  dot: {
    position: 'absolute',
    top: 7,
    right: 8,
    width: 12,
    height: 12,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.danger,
  },
});
