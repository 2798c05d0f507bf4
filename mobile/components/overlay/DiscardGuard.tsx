import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { DiscardDialog } from './DiscardDialog';

/** Receives `unsaved` for an ancestor that can unmount the form without navigating. */
export const UnsavedInputListener = createContext<((hasUnsavedInput: boolean) => void) | undefined>(
  undefined,
);

/** Asks before leaving a screen that holds unsaved input. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }): ReactNode {
  const navigation = useNavigation();
  const notifyListener = use(UnsavedInputListener);
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setPendingAction(data.action));
  useEffect(() => {
    notifyListener?.(unsaved);
    return () => notifyListener?.(false);
  }, [notifyListener, unsaved]);

  if (!pendingAction) return null;
  return (
    <DiscardDialog
      onDiscard={() => navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(undefined)}
    />
  );
}
