/** What is next, and what she may do about the pace right now. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EXTRA_SECONDS } from '../../services/player/commands';
import { Row } from '../ui';
import { NextUp } from './NextUp';
import { Pill } from './Pill';
import { SwapButton } from './SwapButton';
import { usePlayer, usePlayerValue } from '../../hooks/player/usePlayer';
import { isCountingReps } from '../../services/player/display';
import { phaseOf } from '../../services/player/progress';

export function PaceStrip({ narrow }: { narrow: boolean }): ReactElement {
  const { t } = useTranslation();
  const { send } = usePlayer();
  const paused = usePlayerValue((state) => state.paused);
  const phase = usePlayerValue(phaseOf);
  const reps = usePlayerValue(isCountingReps);

  const moreTime = (grow: boolean): ReactElement => (
    <Pill
      grow={grow}
      icon="plus"
      label={t('player.moreTime', { count: EXTRA_SECONDS })}
      shortLabel={
        grow && !narrow ? undefined : t('common.seconds', { count: EXTRA_SECONDS })
      }
      onPress={() => send('extend')}
    />
  );

  if (paused) {
    return <SwapButton />;
  }
  if (phase === 'gap') {
    return (
      <Row>
        <Pill
          grow
          icon="play"
          label={t('player.startNow')}
          onPress={() => send('startNow')}
        />
        {moreTime(true)}
      </Row>
    );
  }
  // "Done" grows where it stands: she may be reaching for it as the last rep ends.
  const waiting = phase === 'waiting';
  return (
    <Row>
      {!waiting && <NextUp narrow={narrow} />}
      {reps ? (
        <Pill
          grow={waiting}
          main={waiting}
          icon="check"
          label={t('common.done')}
          onPress={() => send('done')}
        />
      ) : (
        moreTime(false)
      )}
    </Row>
  );
}
