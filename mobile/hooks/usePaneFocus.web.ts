import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/**
 * Focuses the referenced pane when `selectedId` changes, because the list before it in the tab order has no
 * fixed end. Escape returns the focus to the selected row.
 */
export function usePaneFocus(selectedId: string | undefined): RefObject<View | null> {
  const paneRef = useRef<View & HTMLElement>(null);
  useEffect(() => {
    const pane = paneRef.current;
    if (!selectedId || !pane) return undefined;
    const list = pane.previousElementSibling;

    function handleKeyDown(event: KeyboardEvent): void {
      if (event.key !== 'Escape' || !list) return;
      // The selected row is absent after a decision removes it from its queue.
      const selectedRow = list.querySelector<HTMLElement>('[aria-current="true"]');
      const target = selectedRow ?? list.querySelector<HTMLElement>('[tabindex="0"]');
      target?.focus();
    }

    pane.tabIndex = -1;
    pane.focus();
    pane.addEventListener('keydown', handleKeyDown);
    return () => pane.removeEventListener('keydown', handleKeyDown);
  }, [selectedId]);
  return paneRef;
}
