import { useEffect, type ReactNode } from 'react';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { dismissToast, useToast } from '@/state/toast';
import { ToastBanner } from './ToastBanner';

const TOAST_DURATION_MS = 4500;

/** Announces and expires the current toast, and displays it unless an `Overlay` does. */
export function ToastHost(): ReactNode {
  const { toast, overlayCount } = useToast();
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return overlayCount === 0 ? <ToastBanner /> : null;
}
