import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';

/** One line of chips that scrolls sideways, out to the edges of the screen. */
export function Strip({ children, ref }: { children: ReactNode; ref?: Ref<ScrollView> }): ReactNode {
  // A mouse can't swipe, so a wide screen shows the scroll bar.
  const { wide } = useLayout();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={wide}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  content: { gap: space.sm, paddingHorizontal: space.lg },
});
