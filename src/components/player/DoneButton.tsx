/** "Done", from the first rep on. It grows where it stands once the Player is waiting for it. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from './Pill';
import { usePlayer, usePlayerValue } from '../../hooks/player/usePlayer';
import { isInReps } from '../../services/player/commands';
import { phaseOf } from '../../services/player/progress';

export function DoneButton(): ReactElement | null {
  const { t } = useTranslation();
  const { send } = usePlayer();
  const inReps = usePlayerValue(isInReps);
  const waiting = usePlayerValue(phaseOf) === 'waiting';
  return inReps ? (
    <Pill
      main={waiting}
      icon="check"
      label={t('common.done')}
      onPress={() => send('done')}
    />
  ) : null;
}
