/** Shown in place of a check-in that has been deleted. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackButton, EmptyState, Screen } from '../ui';

export function CheckinGone(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen bar={<BackButton />}>
      <EmptyState
        icon="image-off-outline"
        title={t('posture.gone.title')}
        message={t('posture.gone.message')}
      />
    </Screen>
  );
}
