/** While paused: puts another movement in this one's place, for this session. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from './Pill';
import { usePlayer, usePlayerValue } from '../../hooks/player/usePlayer';
import { turnOf } from '../../services/player/machine';
import { swappedItem } from '../../services/routine/targets';
import { SwapSheet } from '../routine/SwapSheet';

export function SwapButton(): ReactElement {
  const { t } = useTranslation();
  const player = usePlayer();
  const { item, itemIndex } = usePlayerValue(turnOf);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Pill
        icon="swap-horizontal"
        label={t('player.help.swap')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <SwapSheet
          items={player.routine().items}
          index={itemIndex}
          onSwap={(movement) => player.swap(swappedItem(item, movement))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
