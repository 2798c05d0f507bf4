import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, shadows, sizes, space, tones } from '@/constants/theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

const LOOKS = {
  navy: { ink: colors.card, wash: colors.navy },
  tinted: tones.navy,
  red: { ink: colors.card, wash: colors.danger },
  redTinted: tones.bad,
} as const;

const DISABLED = { ink: colors.textSecondary, wash: colors.line };

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: LucideIcon;
  /** 44 high, for rows and toolbars. */
  compact?: boolean;
  loading?: boolean;
  disabled?: boolean;
  /** A line beneath the button. A disabled button says why here. */
  note?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'navy',
  icon: Icon,
  compact,
  loading,
  disabled,
  note,
  style,
}: Props): ReactNode {
  const { ink, wash } = disabled ? DISABLED : LOOKS[variant];
  const raised = variant === 'navy' && !disabled && !compact;
  return (
    <View style={[styles.stack, style]}>
      <Tappable
        aria-label={label}
        aria-busy={loading}
        disabled={disabled || loading}
        onPress={() => onPress()}
        style={[styles.button, compact && styles.compact, raised && styles.raised, { backgroundColor: wash }]}
      >
        {loading ? (
          <ActivityIndicator color={ink} aria-hidden />
        ) : (
          <>
            {Icon && <Icon size={compact ? 18 : 20} color={ink} />}
            <Text variant={compact ? 'label' : 'rowTitle'} color={ink} centered style={styles.label}>
              {label}
            </Text>
          </>
        )}
      </Tappable>
      {note ? (
        <Text variant="caption" muted centered aria-live="polite">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  button: {
    minHeight: sizes.button,
    borderRadius: radii.row,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  compact: { minHeight: sizes.target, borderRadius: radii.field, paddingHorizontal: space.md },
  raised: { boxShadow: shadows.button },
  label: { flexShrink: 1 },
});
