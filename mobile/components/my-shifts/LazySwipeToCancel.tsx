import type { ComponentProps, ReactNode } from 'react';
import { useLazyModule } from '@/hooks/useLazyModule';
import type * as SwipeModule from './SwipeToCancel';

export function useSwipeModule(): typeof SwipeModule | undefined {
  return useLazyModule('swipe', () => import('./SwipeToCancel'));
}

/** Renders `children` without the swipe shortcut until the gesture library has loaded. */
export function LazySwipeToCancel(props: ComponentProps<typeof SwipeModule.SwipeToCancel>): ReactNode {
  const swipeModule = useSwipeModule();
  return swipeModule ? <swipeModule.SwipeToCancel {...props} /> : props.children;
}
