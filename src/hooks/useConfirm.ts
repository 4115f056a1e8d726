/** Asks a yes-or-no question in the system's dialog. */
import { createContext, useContext } from 'react';

import type { ConfirmDialogProps } from '../types/device';

export type Question = Pick<
  ConfirmDialogProps,
  'title' | 'message' | 'confirmLabel' | 'destructive'
> & { cancelLabel?: string };
export type Confirm = (question: Question) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm needs a ConfirmProvider above it');
  }
  return confirm;
}
