import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, shadows, sizes, space } from '@/constants/theme';
import { dismissToast, useToast } from '@/state/toast';
import { Callout } from '../Callout';

const ICONS = { good: CircleCheck, bad: CircleAlert, info: BellRing };

export function ToastBanner(): ReactNode {
  const toast = useToast((state) => state.toast);
  const { top } = useSafeAreaInsets();
  if (!toast) return null;

  const { tone, message, action } = toast;
  function handleActionPress(): void {
    dismissToast();
    action?.onPress();
  }
  return (
    <View style={[styles.toast, { top: top + sizes.tabBar + space.sm }, !action && styles.passive]}>
      <Callout
        tone={tone}
        icon={ICONS[tone]}
        action={action && { label: action.label, onPress: handleActionPress }}
      >
        {message}
      </Callout>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    width: '92%',
    maxWidth: 440,
    borderRadius: radii.field,
    boxShadow: shadows.overlay,
  },
  passive: { pointerEvents: 'none' },
});
