/** What she is shown once, on choosing a concern. It goes in a Sheet. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConcernAdvice } from './ConcernAdvice';
import { isUnsteady } from '../../services/plan/positions';
import type { Concern } from '../../types/care';
import { PregnantGuideOffer } from '../guide/PregnantGuideOffer';
import { Button, Notice, Text } from '../ui';

interface Props {
  concern: Concern;
  onRead: () => void;
}

export function FirstAdvice({ concern, onRead }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ConcernAdvice concern={concern} />
      {concern === 'pregnant' && <PregnantGuideOffer />}
      {isUnsteady([concern]) && <Notice message={t('care.noFloorOn')} />}
      <Text preset="caption" tone="textSecondary">
        {t('care.generalOnly')}
      </Text>
      <Button label={t('care.understood')} onPress={onRead} />
    </>
  );
}
