/** Opens the question of what to go easy on. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from './Pill';

export function CareButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return <Pill icon="hand-heart-outline" label={t('care.question')} onPress={onPress} />;
}
