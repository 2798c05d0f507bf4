import { useEffect } from 'react';

const CONTROL_SELECTOR = 'div:is([role="checkbox"], [role="radio"], [role="switch"], [role="tab"])';
const LIST_SELECTOR = ':has(> [data-list-index])';

/** react-native-web activates only buttons on Space, while ARIA expects it of `CONTROL_SELECTOR` too. */
function activateControl(event: KeyboardEvent): void {
  const { target } = event;
  if (!(target instanceof HTMLElement) || !target.matches(CONTROL_SELECTOR)) return;
  event.preventDefault();
  if (!event.repeat) target.click();
}

/** The tab order follows the DOM, where a recycled cell keeps its original position. */
function sortListCells(list: Element): void {
  const cells = Array.from(list.querySelectorAll<HTMLElement>(':scope > [data-list-index]'));
  cells.sort((first, second) => Number(first.dataset.listIndex) - Number(second.dataset.listIndex));
  const focusedCell = cells.find((cell) => cell.contains(document.activeElement));
  if (!focusedCell) {
    list.append(...cells);
    return;
  }
  // Moving the focused cell would blur it.
  const focusedIndex = cells.indexOf(focusedCell);
  focusedCell.before(...cells.slice(0, focusedIndex));
  focusedCell.after(...cells.slice(focusedIndex + 1));
}

function handleKeyDown(event: KeyboardEvent): void {
  if (event.key === ' ') activateControl(event);
  if (event.key === 'Tab') document.querySelectorAll(LIST_SELECTOR).forEach(sortListCells);
}

export function useKeyboardSupport(): void {
  useEffect(() => {
    // The capture phase, because text inputs stop the event's propagation.
    document.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, []);
}
