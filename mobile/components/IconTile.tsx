import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tones, type Tone } from '@/constants/theme';

export function IconTile({
  icon: Icon,
  tone = 'navy',
  size = 48,
}: {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const { ink, wash } = tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor: wash }]}>
      <Icon size={size / 2} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
