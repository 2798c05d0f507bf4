import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState, type ReactNode } from 'react';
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
import { DoubleTapGuard } from '../DoubleTapGuard';
import { DragArea } from './DragArea';
import { ToastBanner } from './ToastBanner';

interface Props {
  label: string;
  onClose: () => void;
  atBottom?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

const INITIAL_OFFSET = 40;
const DISMISS_DISTANCE = 80;

function animateToOrigin(translateY: Animated.Value): void {
  Animated.spring(translateY, {
    toValue: 0,
    speed: 24,
    overshootClamping: true,
    useNativeDriver: Platform.OS !== 'web',
  }).start();
}

/** The scrim and panel of sheets and dialogs, visible while mounted. Back, Escape and the scrim call `onClose`. */
export function Overlay({ label, onClose, atBottom, style, children }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(INITIAL_OFFSET));
  useEffect(() => {
    animateToOrigin(translateY);
    return () => translateY.stopAnimation();
  }, [translateY]);
  useEffect(() => registerOverlay(), []);
  // A Modal would otherwise stay above the screen that a link or the browser's history navigates to.
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);
  // KeyboardAvoidingView ignores a keyboard that was open before it mounted. iOS closes that keyboard itself.
  useEffect(() => {
    if (Platform.OS === 'android') Keyboard.dismiss();
  }, []);

  function handleDragRelease(distance: number): void {
    // `onClose` can ask for confirmation and keep the panel mounted.
    animateToOrigin(translateY);
    if (distance >= DISMISS_DISTANCE) onClose();
  }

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
          style={[styles.panel, style, { transform: [{ translateY }] }]}
        >
          {children}
          {atBottom && (
            <DragArea onDrag={(distance) => translateY.setValue(distance)} onRelease={handleDragRelease} />
          )}
        </Animated.View>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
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
