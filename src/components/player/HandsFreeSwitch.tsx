/** Lets reps move on without a tap on "Done". */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../ui';
import { usePreference } from './usePreference';

export function HandsFreeSwitch(): ReactElement {
  const { t } = useTranslation();
  const [handsFree, setHandsFree] = usePreference('handsFree');
  return (
    <SwitchRow
      title={t('player.settings.handsFree')}
      detail={t('player.settings.handsFreeDetail')}
      value={handsFree}
      onChange={setHandsFree}
    />
  );
}
