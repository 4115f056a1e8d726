/** That this is general wellness only, and when to stop. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text, Notice } from '../ui';

export function WellnessNotice({ tight }: { tight: boolean }): ReactElement | null {
  const { t } = useTranslation();
  return tight ? (
    <Text preset="label" tone="accent" maxScale={1.2}>
      {t('settings.wellness')}
    </Text>
  ) : (
    <Notice icon="heart-outline" message={t('settings.wellness')} />
  );
}
