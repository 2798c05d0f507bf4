import { useImperativeHandle, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/theme';
import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { column } from './column';

export interface BodyHandle {
  scrollToOffset: (y: number) => void;
  scrollToEnd: () => void;
}

interface Props {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<BodyHandle>;
}

/** A screen's scrolling column. */
export function Body({ children, onRefresh, ref }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const focusedInputScrollProps = useFocusedInputScroll();
  useImperativeHandle(ref, () => ({
    scrollToOffset: (y) => focusedInputScrollProps.ref.current?.scrollTo({ y }),
    scrollToEnd: () => focusedInputScrollProps.ref.current?.scrollToEnd(),
  }));
  return (
    <ScrollView
      {...focusedInputScrollProps}
      // Focusable, so that a page with no control in it can still be scrolled by keyboard.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={[styles.content, { paddingBottom: space.xxl + bottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...column, flexGrow: 1, paddingTop: space.lg, gap: space.md },
});
