/** A concern's advice: whom to ask first, and the signs to stop for. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Concern } from '../../types/care';
import { Text } from '../ui';

export function ConcernAdvice({ concern }: { concern: Concern }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text>{t(`care.concern.${concern}.advice`)}</Text>
      <Text preset="emphasis">{t(`care.concern.${concern}.stop`)}</Text>
    </>
  );
}
