/** Voice, chimes or silence. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice, useSignal } from '../../hooks/useDevice';
import { AppText, Choice } from '../ui';
import { usePreference } from './usePreference';

const MODES = ['voice', 'chimes', 'silent'] as const;

export function SoundChoice(): ReactElement {
  const { t } = useTranslation();
  const [sound, setSound] = usePreference('sound');
  const canSpeak = useSignal(useDevice().speech.available);
  return (
    <>
      <Choice
        label={t('player.settings.sound')}
        options={MODES.map((value) => ({
          value,
          label: t(`player.settings.mode.${value}`),
        }))}
        value={sound}
        onChange={setSound}
      />
      {sound === 'voice' && !canSpeak && (
        <AppText variant="caption" color="textSecondary">
          {t('player.settings.noVoice')}
        </AppText>
      )}
    </>
  );
}
