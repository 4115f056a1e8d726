/** While paused: puts another movement in this one's place, for this session. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from './Pill';
import { usePlayer, usePlayerValue } from '../../hooks/player/usePlayer';
import { useAppDispatch } from '../../hooks/store/useStore';
import { segmentOf } from '../../services/player/progress';
import { leaveOut } from '../../store/thunks/adjustments';
import { revisePlayer } from '../../store/thunks/revisePlayer';
import { SwapSheet } from '../routine/SwapSheet';

export function SwapButton(): ReactElement {
  const { t } = useTranslation();
  const player = usePlayer();
  const { item } = usePlayerValue(segmentOf);
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pill
        icon="swap-horizontal"
        label={t('player.help.swap')}
        aria-label={t('player.help.swapLabel')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <SwapSheet
          plan={player.plan()}
          item={item}
          onSwap={(movementId) =>
            dispatch(revisePlayer(player, { seen: item, movementId }))
          }
          onLeaveOut={() => dispatch(leaveOut(item.movementId))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
