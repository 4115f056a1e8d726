/** That this is general wellness only, and when to stop. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Notice } from '../ui';

export function WellnessNotice({ tight }: { tight: boolean }): ReactElement | null {
  const { t } = useTranslation();
  return tight ? (
    <AppText variant="label" color="accent" maxScale={1.2}>
      {t('settings.wellness')}
    </AppText>
  ) : (
    <Notice icon="heart-outline" message={t('settings.wellness')} />
  );
}
