import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

/** Moves the screen reader's focus to the referenced pane when `selectedId` changes. */
export function usePaneFocus(selectedId: string | undefined): RefObject<View | null> {
  const paneRef = useRef<View>(null);
  useEffect(() => {
    if (selectedId && paneRef.current) AccessibilityInfo.sendAccessibilityEvent(paneRef.current, 'focus');
  }, [selectedId]);
  return paneRef;
}
