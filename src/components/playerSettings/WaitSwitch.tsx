/** Makes the Player wait after the last rep, until she taps "Done". */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreference } from '../../hooks/store/usePreference';
import { SwitchRow } from '../ui';

export function WaitSwitch(): ReactElement {
  const { t } = useTranslation();
  const [waits, setWaits] = usePreference('waitAfterReps');
  return (
    <SwitchRow
      title={t('player.settings.wait')}
      detail={t('player.settings.waitDetail')}
      value={waits}
      onChange={setWaits}
    />
  );
}
