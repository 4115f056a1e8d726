/** The top bar of a new check-in: a step back, how far she is, and the way out. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../../hooks/navigation/useAppNavigation';
import { stepNumber, STEPS } from '../../../services/posture/draft';
import { Text, StepBackButton, IconButton } from '../../ui';

interface Props {
  /** An index into STEPS. */
  step: number;
  onBack: () => void;
}

export function StepBar({ step, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <StepBackButton onPress={onBack} />
      <Text preset="caption" tone="textSecondary" maxScale={1.2}>
        {t('posture.step', {
          step: stepNumber(step),
          total: stepNumber(STEPS.length - 1),
        })}
      </Text>
      <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
    </>
  );
}
