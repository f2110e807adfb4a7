import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

interface Confirmation {
  ask: () => void;
  /** Spread into a Dialog, beside its words. */
  dialog: {
    visible: boolean;
    destructive: true;
    needsNetwork: true;
    busy: boolean;
    error: Error | null;
    onConfirm: () => void;
    onCancel: () => void;
  };
}

/** Asks before a write that cannot be undone. Success closes the dialog, or calls `onDone` in place of that. */
export function useConfirmation<Result>(
  write: UseMutationResult<Result, Error, void>,
  onDone?: () => void,
): Confirmation {
  const [visible, setVisible] = useState(false);

  function close(): void {
    setVisible(false);
    write.reset();
  }

  return {
    ask: () => setVisible(true),
    dialog: {
      visible,
      destructive: true,
      needsNetwork: true,
      busy: write.isPending,
      error: write.error,
      onConfirm: () => write.mutate(undefined, { onSuccess: onDone ?? close }),
      onCancel: close,
    },
  };
}
