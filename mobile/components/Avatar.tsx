import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { Text } from './Text';

function initialsOf(name: string): string {
  const [first, ...others] = name.split(/\s+/).map((word) => [...word][0]);
  return `${first ?? ''}${others.at(-1) ?? ''}`.toUpperCase();
}

export function Avatar({ name, tinted }: { name: string | null; tinted?: boolean }): ReactNode {
  const ink = tinted ? colors.navy : colors.card;
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: tinted ? colors.navyTint : colors.navy }]}>
      {name ? (
        <Text variant="label" color={ink} allowFontScaling={false}>
          {initialsOf(name)}
        </Text>
      ) : (
        <UserRound size={20} color={ink} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 42, height: 42, borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
});
