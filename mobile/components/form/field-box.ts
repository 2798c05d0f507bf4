import type { ViewStyle } from 'react-native';
import { colors, radii, sizes, space } from '@/constants/theme';

/** The outlined box that text fields, pickers and selects share. */
export function fieldBox({ focused, error }: { focused?: boolean; error?: string }): ViewStyle {
  const accent = error ? colors.danger : colors.navy;
  return {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    borderRadius: radii.field,
    borderWidth: 1,
    backgroundColor: colors.card,
    borderColor: focused || error ? accent : colors.fieldBorder,
    boxShadow: focused ? `0 0 0 1px ${accent}` : undefined,
  };
}
