import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';
import { space } from '@/constants/theme';

/** Leaves room for the error or hint under the input. */
const BOTTOM_MARGIN = space.xxxl;

interface ScrollProps extends ScrollViewProps {
  ref: RefObject<ScrollView | null>;
}

/** Returns ScrollView props that keep its focused input visible when the keyboard shrinks the viewport. */
export function useFocusedInputScroll(): ScrollProps {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const containsFocus = useRef(false);

  const scrollToFocusedInput = useCallback(() => {
    if (!containsFocus.current || !Keyboard.isVisible()) return;
    const scrollView = scrollViewRef.current;
    const input = TextInput.State.currentlyFocusedInput();
    if (!scrollView || !input) return;
    scrollView
      .getNativeScrollRef()
      ?.measureInWindow((_viewportX, viewportY, _viewportWidth, viewportHeight) => {
        input.measureInWindow((_inputX, inputY, _inputWidth, inputHeight) => {
          const overflow = inputY + inputHeight + BOTTOM_MARGIN - (viewportY + viewportHeight);
          if (overflow > 0) scrollView.scrollTo({ y: scrollOffset.current + overflow });
        });
      });
  }, []);

  // The viewport shrinks before `keyboardDidShow` on iOS, and after it on Android, where `onLayout` scrolls.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  return {
    ref: scrollViewRef,
    onLayout: scrollToFocusedInput,
    onFocus(event) {
      // Focus events bubble through a Modal, so they would also reach the scroll view behind a sheet.
      event.stopPropagation();
      containsFocus.current = true;
      scrollToFocusedInput();
    },
    onBlur() {
      containsFocus.current = false;
    },
    scrollEventThrottle: 16,
    onScroll({ nativeEvent }) {
      scrollOffset.current = nativeEvent.contentOffset.y;
    },
  };
}
