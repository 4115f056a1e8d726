/** What the Posture tab shows before her first check-in. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Card } from '../ui';
import { OutlinePair } from './OutlinePair';

export function PostureIntro(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <OutlinePair />
      <AppText role="heading" variant="heading">
        {t('posture.intro.title')}
      </AppText>
      <AppText color="textSecondary">{t('posture.intro.message')}</AppText>
    </Card>
  );
}
