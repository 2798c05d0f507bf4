import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, space, tones } from '@/constants/theme';
import { dismissToast, useToast } from '@/state/toast';
import { Text } from '../Text';
import { TextButton } from '../TextButton';

const ICONS = { good: CircleCheck, bad: CircleAlert, info: BellRing };
/** Clears the tab bar, and a footer with a button and its note. */
const BOTTOM_OFFSET = 120;

export function ToastBanner(): ReactNode {
  const toast = useToast((state) => state.toast);
  const { bottom } = useSafeAreaInsets();
  if (!toast) return null;

  const { tone, message, action } = toast;
  const Icon = ICONS[tone];
  function handleActionPress(): void {
    dismissToast();
    action?.onPress();
  }
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      aria-live="polite"
      style={[
        styles.toast,
        tone === 'bad' && styles.error,
        { bottom: bottom + BOTTOM_OFFSET },
        !action && styles.passive,
      ]}
    >
      <Icon size={22} color={tones[tone].wash} />
      <Text variant="label" color={colors.card} style={styles.message}>
        {message}
      </Text>
      {action && <TextButton label={action.label} color={colors.money} onPress={handleActionPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    width: '92%',
    maxWidth: 440,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radii.row,
    backgroundColor: colors.text,
    boxShadow: shadows.overlay,
  },
  error: { backgroundColor: tones.bad.ink },
  message: { flex: 1, paddingVertical: space.lg },
  passive: { pointerEvents: 'none' },
});
