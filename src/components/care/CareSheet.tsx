/** Asks what to go easy on, over Today or the Player. Each choice counts at once. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConcernChips } from './ConcernChips';
import { FirstAdvice } from './FirstAdvice';
import { useAppDispatch, useAppSelector } from '../../hooks/store/useStore';
import { selectCareAnswer } from '../../store/selectors/care';
import { careDismissed } from '../../store/slices/careSlice';
import { answerCare } from '../../store/thunks/care';
import type { Concern } from '../../types/care';
import { Button, Sheet, Text } from '../ui';

/** Keep it mounted until `onClose`: her first choice already counts as an answer. */
export function CareSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const answer = useAppSelector(selectCareAnswer);
  const [advised, setAdvised] = useState<Concern | null>(null);
  const closeAdvice = (): void => setAdvised(null);
  const finish = (): void => {
    if (answer) {
      dispatch(answerCare(answer));
    } else {
      dispatch(careDismissed());
    }
    onClose();
  };
  // The advice takes the question's place in the same sheet, and is not stacked over it.
  return advised ? (
    <Sheet title={t(`care.concern.${advised}.name`)} onClose={closeAdvice}>
      <FirstAdvice concern={advised} onRead={closeAdvice} />
    </Sheet>
  ) : (
    <Sheet
      title={t('care.question')}
      onClose={onClose}
      footer={
        <Button
          variant={answer ? 'primary' : 'secondary'}
          label={t(answer ? 'common.done' : 'care.notNow')}
          onPress={finish}
        />
      }
    >
      <Text tone="textSecondary">{t('care.explanation')}</Text>
      <ConcernChips
        onAdd={setAdvised}
        value={answer}
        onChange={(concerns) => dispatch(answerCare(concerns))}
      />
    </Sheet>
  );
}
