import { useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';
import { space } from '@/constants/theme';

/** Leaves room for the error or hint under the input. */
const BOTTOM_MARGIN = space.xxxl;

type ScrollProps = Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'scrollEventThrottle'> & {
  ref: RefObject<ScrollView | null>;
};

/** Returns ScrollView props that keep the focused input visible when the keyboard shrinks the viewport. */
export function useFocusedInputScroll(): ScrollProps {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  function scrollToFocusedInput(): void {
    if (!Keyboard.isVisible()) return;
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
  }

  return {
    ref: scrollViewRef,
    onLayout: scrollToFocusedInput,
    scrollEventThrottle: 16,
    onScroll({ nativeEvent }) {
      scrollOffset.current = nativeEvent.contentOffset.y;
    },
  };
}
