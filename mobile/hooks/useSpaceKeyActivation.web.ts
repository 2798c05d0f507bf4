import { useEffect } from 'react';

const CONTROL_SELECTOR = 'div:is([role="checkbox"], [role="radio"], [role="switch"], [role="tab"])';

function handleKeyDown(event: KeyboardEvent): void {
  const { target } = event;
  if (event.key !== ' ' || !(target instanceof HTMLElement) || !target.matches(CONTROL_SELECTOR)) return;
  event.preventDefault();
  if (!event.repeat) target.click();
}

/** react-native-web activates only buttons on Space, while ARIA expects it of these controls too. */
export function useSpaceKeyActivation(): void {
  useEffect(() => {
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, []);
}
