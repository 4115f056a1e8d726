/** Shown once, during the "get ready" of her first routine. */
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { isOpening } from '../../services/player/display';
import { AppText, Notice } from '../ui';
import { usePlayerValue } from './usePlayer';
import { usePreference } from './usePreference';

export function WellnessNotice({ tight }: { tight: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const [seen, setSeen] = usePreference('wellnessNoticeSeen');
  const opening = usePlayerValue(isOpening);

  useEffect(() => {
    if (!seen && !opening) {
      setSeen(true);
    }
  }, [opening, seen, setSeen]);

  if (seen || !opening) {
    return null;
  }
  return tight ? (
    <AppText variant="label" color="accent" maxScale={1.2}>
      {t('settings.wellness')}
    </AppText>
  ) : (
    <Notice icon="heart-outline" message={t('settings.wellness')} />
  );
}
