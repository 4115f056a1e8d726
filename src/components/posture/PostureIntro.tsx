/** What the Posture tab shows before her first check-in. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text, Card } from '../ui';
import { OutlinePair } from './OutlinePair';

export function PostureIntro(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <OutlinePair />
      <Text role="heading" preset="heading">
        {t('posture.intro.title')}
      </Text>
      <Text tone="textSecondary">{t('posture.intro.message')}</Text>
    </Card>
  );
}
