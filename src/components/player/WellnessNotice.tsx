/** Shown once, during the "get ready" of her first routine. */
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { isOpening } from '../../services/player/display';
import { Notice } from '../ui';
import { usePlayerValue } from './usePlayer';
import { usePreference } from './usePreference';

export function WellnessNotice(): ReactElement | null {
  const { t } = useTranslation();
  const [seen, setSeen] = usePreference('wellnessNoticeSeen');
  const opening = usePlayerValue(isOpening);

  useEffect(() => {
    if (!seen && !opening) {
      setSeen(true);
    }
  }, [opening, seen, setSeen]);

  return opening && !seen ? (
    <Notice icon="heart-outline" message={t('settings.wellness')} />
  ) : null;
}
