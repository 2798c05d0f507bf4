import { useEffect, useState, type ReactNode } from 'react';
import {
  Animated,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, shadows, space } from '@/constants/theme';
import { registerOverlay } from '@/state/toast';
import { ToastBanner } from './ToastBanner';

interface Props {
  label: string;
  onClose: () => void;
  atBottom?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

const RISE_PX = 40;

/** The scrim and spring under sheets and dialogs. It shows while mounted; Back, Escape and the scrim close it. */
export function Overlay({ label, onClose, atBottom, style, children }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  const [rise] = useState(() => new Animated.Value(RISE_PX));
  useEffect(() => {
    const spring = Animated.spring(rise, {
      toValue: 0,
      speed: 24,
      overshootClamping: true,
      useNativeDriver: Platform.OS !== 'web',
    });
    spring.start();
    return () => spring.stop();
  }, [rise]);
  useEffect(() => registerOverlay(), []);
  // KeyboardAvoidingView ignores a keyboard that was open before it mounted. iOS closes that keyboard itself.
  useEffect(() => {
    if (Platform.OS === 'android') Keyboard.dismiss();
  }, []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <View
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, atBottom && styles.atBottom, { paddingTop: top + space.xxl }]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.panel, style, { transform: [{ translateY: rise }] }]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastBanner />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  atBottom: { justifyContent: 'flex-end' },
  panel: { flexShrink: 1, overflow: 'hidden', backgroundColor: colors.card, boxShadow: shadows.overlay },
});
