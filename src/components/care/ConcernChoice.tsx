/** The concerns, on a screen. Choosing one shows its advice in a sheet. */
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConcernChips } from './ConcernChips';
import { FirstAdvice } from './FirstAdvice';
import type { Concern } from '../../types/care';
import { Sheet } from '../ui';

export function ConcernChoice(
  props: Omit<ComponentProps<typeof ConcernChips>, 'onAdd'>
): ReactElement {
  const { t } = useTranslation();
  const [advised, setAdvised] = useState<Concern | null>(null);
  const closeAdvice = (): void => setAdvised(null);
  return (
    <>
      <ConcernChips {...props} onAdd={setAdvised} />
      {advised && (
        <Sheet title={t(`care.concern.${advised}.name`)} onClose={closeAdvice}>
          <FirstAdvice concern={advised} onRead={closeAdvice} />
        </Sheet>
      )}
    </>
  );
}
