import { useRef } from 'react';

/** Defers an action until the sheet has closed, so that the action can open a picker, a screen or a sheet. */
export function useDeferredAction(onClose: () => void): {
  closeAndRun: (action: () => void) => void;
  runDeferred: () => void;
} {
  const deferredAction = useRef<(() => void) | null>(null);
  return {
    closeAndRun: (action) => {
      deferredAction.current = action;
      onClose();
    },
    runDeferred: () => {
      deferredAction.current?.();
      deferredAction.current = null;
    },
  };
}
