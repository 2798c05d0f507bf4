import { useState, type ReactNode } from 'react';
import { DiscardPrompt } from './DiscardPrompt';

interface CloseGuard {
  requestClose: () => void;
  /** Replaces the overlay's actions. Null unless a close request is waiting for confirmation. */
  discardPrompt: ReactNode;
}

/** Asks for confirmation before `onClose` while `hasUnsavedInput` is true. A second request dismisses the prompt. */
export function useCloseGuard(onClose: () => void, hasUnsavedInput = false): CloseGuard {
  const [isPromptOpen, setIsPromptOpen] = useState(false);

  function requestClose(): void {
    if (hasUnsavedInput) setIsPromptOpen(!isPromptOpen);
    else onClose();
  }

  return {
    requestClose,
    discardPrompt: isPromptOpen ? (
      <DiscardPrompt onDiscard={onClose} onClose={() => setIsPromptOpen(false)} />
    ) : null,
  };
}
