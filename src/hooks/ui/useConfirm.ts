/** Asks a yes-or-no question in a dialog. */
import { createContext, useCallback, useContext, useEffect, useId } from 'react';

import type { ConfirmDialogProps } from '../../types/device';

export type Question = Pick<
  ConfirmDialogProps,
  'title' | 'message' | 'confirmLabel' | 'destructive'
> & { cancelLabel?: string };
type Confirm = (question: Question) => Promise<boolean>;

export interface Dialogs {
  ask: (question: Question, asker: string) => Promise<boolean>;
  /** Closes this asker's question, if it is showing, with a no. */
  withdraw: (asker: string) => void;
}

export const ConfirmContext = createContext<Dialogs | null>(null);

export function useConfirm(): Confirm {
  const dialogs = useContext(ConfirmContext);
  if (!dialogs) {
    throw new Error('useConfirm needs a ConfirmProvider above it');
  }
  const asker = useId();
  // A reminder's tap can close the screen under its question.
  useEffect(() => () => dialogs.withdraw(asker), [dialogs, asker]);
  return useCallback((question) => dialogs.ask(question, asker), [dialogs, asker]);
}
