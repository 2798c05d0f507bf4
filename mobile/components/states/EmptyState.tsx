import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colors, radii, shadows, space, tones, type Tone } from '@/constants/theme';
import { Text } from '../Text';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  body?: string;
  /** The next action. */
  children?: ReactNode;
}

function Drawing({ icon: Icon, tone = 'navy' }: Pick<Props, 'icon' | 'tone'>): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={200} height={136} viewBox="0 0 200 136">
        <Circle cx={100} cy={68} r={66} fill={tones[tone].wash} />
        <Rect x={46} y={24} width={116} height={40} rx={12} fill={colors.card} opacity={0.7} />
        <Rect x={24} y={46} width={152} height={64} rx={16} fill={colors.card} stroke={colors.line} />
        <Path d="M100 70h54M100 86h32" stroke={colors.onNavyMuted} strokeWidth={8} strokeLinecap="round" />
        <Path d="M174 14q2 10 12 12-10 2-12 12-2-10-12-12 10-2 12-12z" fill={colors.money} />
        <Circle cx={20} cy={30} r={4} fill={colors.onNavyMuted} />
        <Circle cx={166} cy={124} r={3} fill={colors.money} />
      </Svg>
      <View style={styles.badge}>
        <Icon size={26} color={colors.money} />
      </View>
    </View>
  );
}

export function EmptyState({ icon, tone, title, body, children }: Props): ReactNode {
  return (
    <View style={styles.state}>
      <Drawing icon={icon} tone={tone} />
      <Text variant="barTitle" centered>
        {title}
      </Text>
      {body ? (
        <Text muted centered>
          {body}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.xxl,
    paddingHorizontal: space.sm,
  },
  badge: {
    position: 'absolute',
    left: 34,
    top: 54,
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.navy,
    boxShadow: shadows.button,
  },
  actions: { alignSelf: 'stretch', gap: space.md, marginTop: space.sm },
});
