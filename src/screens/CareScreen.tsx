/** What to go easy on, from Settings: her choices, and the advice for each. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConcernAdvice } from '../components/care/ConcernAdvice';
import { ConcernChoice } from '../components/care/ConcernChoice';
import { BackButton, Screen, Section, Text } from '../components/ui';
import { useAppDispatch, useAppSelector } from '../hooks/store/useStore';
import { selectCareAnswer } from '../store/selectors/care';
import { answerCare } from '../store/thunks/care';

export function CareScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const answer = useAppSelector(selectCareAnswer);
  return (
    <Screen bar={<BackButton />} title={t('care.title')} subtitle={t('care.explanation')}>
      <ConcernChoice
        value={answer}
        onChange={(concerns) => dispatch(answerCare(concerns))}
      />
      {answer?.map((concern) => (
        <Section key={concern} title={t(`care.concern.${concern}.name`)}>
          <ConcernAdvice concern={concern} />
        </Section>
      ))}
      {!!answer?.length && (
        <Text preset="caption" tone="textSecondary">
          {t('care.generalOnly')}
        </Text>
      )}
    </Screen>
  );
}
