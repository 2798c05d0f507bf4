import { create } from 'zustand';

interface Toast {
  message: string;
  tone: 'good' | 'bad' | 'info';
  action?: { label: string; onPress: () => void };
}

export const useToast = create<{ toast: Toast | null; overlayCount: number }>(() => ({
  toast: null,
  overlayCount: 0,
}));

export function showToast(message: string, tone: Toast['tone'] = 'good', action?: Toast['action']): void {
  useToast.setState({ toast: { message, tone, action } });
}

export function dismissToast(): void {
  useToast.setState({ toast: null });
}

/** A Modal covers the root view, so an open overlay displays the toast itself. Returns the cleanup function. */
export function registerOverlay(): () => void {
  // The previous action's success toast would cover the new overlay's fields.
  if (useToast.getState().toast?.tone === 'good') dismissToast();
  useToast.setState(({ overlayCount }) => ({ overlayCount: overlayCount + 1 }));
  return () => useToast.setState(({ overlayCount }) => ({ overlayCount: overlayCount - 1 }));
}
