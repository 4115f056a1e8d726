/** Shows the sound mode, and opens her choices without stopping the routine. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlayer, usePlayerValue } from '../../hooks/player/usePlayer';
import { usePreference } from '../../hooks/store/usePreference';
import { isEnding } from '../../services/player/display';
import type { SoundMode } from '../../types/player';
import { SoundChoice } from '../playerSettings/SoundChoice';
import { WaitSwitch } from '../playerSettings/WaitSwitch';
import { IconButton, type IconName, Sheet } from '../ui';

const ICONS: Record<SoundMode, IconName> = {
  voice: 'volume-high',
  chimes: 'bell-ring-outline',
  silent: 'volume-off',
};

export function SoundButton(): ReactElement {
  const { t } = useTranslation();
  const { night } = usePlayer();
  const [sound] = usePreference('sound');
  const [open, setOpen] = useState(false);
  const ending = usePlayerValue(isEnding);
  return (
    <>
      <IconButton
        icon={ICONS[sound]}
        label={t('player.settings.soundButton', {
          mode: t(`player.settings.mode.${sound}`),
        })}
        onPress={() => setOpen(true)}
      />
      {open && !ending && (
        <Sheet title={t('player.settings.title')} onClose={() => setOpen(false)}>
          <SoundChoice />
          {!night && <WaitSwitch />}
        </Sheet>
      )}
    </>
  );
}
