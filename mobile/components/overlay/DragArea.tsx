import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { sizes, space } from '@/constants/theme';

interface Props {
  /** Both callbacks receive the downward distance from the start of the drag, in points. */
  onDrag: (distance: number) => void;
  onRelease: (distance: number) => void;
}

/** Covers a bottom sheet's handle and title, except for the close button, and reports downward drags. */
export function DragArea({ onDrag, onRelease }: Props): ReactNode {
  const startY = useRef(0);

  function handleGrant(event: GestureResponderEvent): void {
    startY.current = event.nativeEvent.pageY;
  }

  function getDistance(event: GestureResponderEvent): number {
    return Math.max(0, event.nativeEvent.pageY - startY.current);
  }

  return (
    <View
      testID="sheet-drag-area"
      style={styles.area}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleGrant}
      onResponderMove={(event) => onDrag(getDistance(event))}
      onResponderRelease={(event) => onRelease(getDistance(event))}
      onResponderTerminate={() => onRelease(0)}
    />
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: sizes.target + space.xl,
    height: 64,
    userSelect: 'none',
  },
});
