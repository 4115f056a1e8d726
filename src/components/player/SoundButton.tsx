/** Shows the sound mode, and opens the choice of it without stopping the routine. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlayerValue } from '../../hooks/player/usePlayer';
import { usePreference } from '../../hooks/store/usePreference';
import type { SoundMode } from '../../types/player';
import { SoundChoice } from '../playerSettings/SoundChoice';
import { IconButton, type IconName, Sheet } from '../ui';

const ICONS: Record<SoundMode, IconName> = {
  voice: 'volume-high',
  chimes: 'bell-ring-outline',
  silent: 'volume-off',
};

export function SoundButton(): ReactElement {
  const { t } = useTranslation();
  const [sound] = usePreference('sound');
  const [open, setOpen] = useState(false);
  // iOS shows neither a dialog nor the next screen over a sheet.
  const ending = usePlayerValue((state) => state.confirming || state.outcome !== null);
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
        <Sheet title={t('player.settings.sound')} onClose={() => setOpen(false)}>
          <SoundChoice />
        </Sheet>
      )}
    </>
  );
}
