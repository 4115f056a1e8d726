/** Shows the questions that `useConfirm` asks, one at a time. */
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice, useSignal } from '../../hooks/device/useDevice';
import { ConfirmContext, type Dialogs, type Question } from '../../hooks/ui/useConfirm';
import { createSignal } from '../../services/signal';
import type { Signal } from '../../types/device';

interface Asked {
  question: Question;
  asker: string;
  /** The question outlasts its answer, so that a dialog keeps its words as it closes. */
  visible: boolean;
  answer: (confirmed: boolean) => void;
}

function createDialogs(): Dialogs & { last: Signal<Asked | null> } {
  const last = createSignal<Asked | null>(null);
  return {
    last,
    ask: (question, asker) =>
      new Promise((resolve) => {
        const answer = (confirmed: boolean): void => {
          last.set({ question, asker, answer, visible: false });
          resolve(confirmed);
        };
        last.get()?.answer(false);
        last.set({ question, asker, answer, visible: true });
      }),
    withdraw(asker) {
      if (last.get()?.asker === asker) {
        last.get()?.answer(false);
      }
    },
  };
}

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { ConfirmDialog } = useDevice();
  const [dialogs] = useState(createDialogs);
  const asked = useSignal(dialogs.last);
  return (
    <ConfirmContext value={dialogs}>
      {children}
      {asked && (
        <ConfirmDialog
          cancelLabel={t('common.cancel')}
          {...asked.question}
          visible={asked.visible}
          onConfirm={() => asked.answer(true)}
          onCancel={() => asked.answer(false)}
        />
      )}
    </ConfirmContext>
  );
}
