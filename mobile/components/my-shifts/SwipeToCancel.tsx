import CalendarX from 'lucide-react-native/icons/calendar-x';
import { Fragment, useState, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors, radii, space } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Text } from '../Text';

const ACTIVATION_DISTANCE = 16;
const TRIGGER_DISTANCE = 88;
const MAX_DISTANCE = 120;

interface Props {
  enabled: boolean;
  onSwipe: () => void;
  children: ReactNode;
}

/** Calls `onSwipe` after a left swipe. It is a shortcut only: `children` must also offer a Cancel button. */
export function SwipeToCancel({ enabled, onSwipe, children }: Props): ReactNode {
  const { t } = useText();
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);
  // Remounts `children` after a swipe. Otherwise releasing a mouse button also presses the card under it.
  const [swipeCount, setSwipeCount] = useState(0);

  function resetPosition(): void {
    const animation = Animated.spring(translateX, {
      toValue: 0,
      overshootClamping: true,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start(({ finished }) => {
      if (finished) setIsSwiping(false);
    });
  }

  const panGesture = Gesture.Pan()
    .withTestId('swipe-to-cancel')
    .runOnJS(true)
    .enabled(enabled)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => setIsSwiping(true))
    .onUpdate(({ translationX }) => translateX.setValue(Math.max(-MAX_DISTANCE, Math.min(0, translationX))))
    .onEnd(({ translationX }, isCompleted) => {
      setSwipeCount((count) => count + 1);
      resetPosition();
      if (isCompleted && translationX <= -TRIGGER_DISTANCE) onSwipe();
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false}>
        {isSwiping && (
          <View aria-hidden style={styles.background}>
            <View style={styles.label}>
              <CalendarX size={24} color={colors.card} />
              <Text variant="label" color={colors.card}>
                {t('common.cancel')}
              </Text>
            </View>
          </View>
        )}
        <Animated.View style={[isSwiping && styles.swiping, { transform: [{ translateX }] }]}>
          <Fragment key={swipeCount}>{children}</Fragment>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: radii.row,
    backgroundColor: colors.danger,
  },
  label: { width: MAX_DISTANCE, alignItems: 'center', gap: space.xs },
  swiping: { pointerEvents: 'none' },
});
