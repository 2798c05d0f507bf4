import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, space, tones, type Tone } from '@/constants/theme';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface Props {
  children: ReactNode;
  tone?: Tone;
  icon?: LucideIcon;
  title?: string;
  action?: { label: string; onPress: () => void };
}

/** A tinted box of guidance, a warning or an error. A bad one is announced. */
export function Callout({ children, tone = 'navy', icon: Icon, title, action }: Props): ReactNode {
  const { ink, wash } = tones[tone];
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.box, { backgroundColor: wash }]}
    >
      <View style={styles.message}>
        {Icon && <Icon size={20} color={ink} />}
        <View style={styles.words}>
          {title ? (
            <Text variant="label" color={ink}>
              {title}
            </Text>
          ) : null}
          <Text color={ink}>{children}</Text>
        </View>
      </View>
      {action && (
        <View style={styles.action}>
          <TextButton {...action} color={ink} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.field,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    flexDirection: 'row',
    gap: space.sm,
  },
  words: { flex: 1 },
  // The touch target extends into the padding.
  action: { marginVertical: -space.md },
});
