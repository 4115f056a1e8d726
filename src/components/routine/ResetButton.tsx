/** Takes away her changes to a routine, and then offers to put them back. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../hooks/store/useStore';
import { selectResettable } from '../../store/selectors/adjustments';
import { type ResetChanges, resetUndone } from '../../store/slices/adjustmentsSlice';
import { resetRoutine } from '../../store/thunks/adjustments';
import type { RoutineRef } from '../../types/plan';
import { Button } from '../ui';

export function ResetButton({ routine }: { routine: RoutineRef }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isChanged = useAppSelector((state) => selectResettable(state, routine) !== null);
  const [reset, setReset] = useState<ResetChanges | null>(null);
  if (isChanged) {
    return (
      <Button
        variant="text"
        label={t('routine.reset')}
        onPress={() => setReset(dispatch(resetRoutine(routine)))}
      />
    );
  }
  return (
    reset && (
      <Button
        variant="text"
        label={t('routine.undoReset')}
        onPress={() => dispatch(resetUndone(reset))}
      />
    )
  );
}
