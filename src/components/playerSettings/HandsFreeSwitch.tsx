/** Lets reps move on without a tap on "Done". */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreference } from '../../hooks/store/usePreference';
import { SwitchRow } from '../ui';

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
