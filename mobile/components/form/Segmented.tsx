import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, space } from '@/constants/theme';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

interface Props<Value> {
  /** Read out for the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** It switches what the screen shows, instead of answering a question. */
  tabs?: boolean;
  onNavy?: boolean;
}

const LOOKS = {
  onWhite: { track: colors.navyTint, thumb: colors.navy, ink: colors.text, chosenInk: colors.card },
  onNavy: { track: colors.navyRaised, thumb: colors.card, ink: colors.card, chosenInk: colors.navy },
};

export function Segmented<Value>({ label, options, value, onChange, tabs, onNavy }: Props<Value>): ReactNode {
  const look = onNavy ? LOOKS.onNavy : LOOKS.onWhite;
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: look.track }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={String(option.value)}
            {...(tabs ? { role: 'tab', 'aria-selected': chosen } : { role: 'radio', 'aria-checked': chosen })}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              value === undefined && styles.unanswered,
              chosen && { backgroundColor: look.thumb },
            ]}
          >
            <Text variant="label" centered color={chosen ? look.chosenInk : look.ink}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: 3, padding: 3, borderRadius: radii.row },
  segment: { flex: 1, justifyContent: 'center', paddingHorizontal: space.xs, borderRadius: radii.row - 3 },
  unanswered: { backgroundColor: colors.card, boxShadow: shadows.card },
});
