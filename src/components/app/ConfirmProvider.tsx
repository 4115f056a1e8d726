/** Shows the questions that `useConfirm` asks, one at a time. */
import { type ReactElement, type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Confirm, ConfirmContext, type Question } from '../../hooks/useConfirm';
import { useDevice } from '../../hooks/useDevice';

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { ConfirmDialog } = useDevice();
  // The question outlasts its answer, so that the dialog keeps its words as it fades.
  const [shown, setShown] = useState<(Question & { visible: boolean }) | null>(null);
  const waiting = useRef<((confirmed: boolean) => void) | null>(null);

  const confirm = useCallback<Confirm>((question) => {
    waiting.current?.(false);
    setShown({ ...question, visible: true });
    return new Promise((resolve) => {
      waiting.current = resolve;
    });
  }, []);

  const answer = (confirmed: boolean): void => {
    waiting.current?.(confirmed);
    setShown(shown && { ...shown, visible: false });
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {shown && (
        <ConfirmDialog
          {...shown}
          cancelLabel={shown.cancelLabel ?? t('common.cancel')}
          onConfirm={() => answer(true)}
          onCancel={() => answer(false)}
        />
      )}
    </ConfirmContext>
  );
}
