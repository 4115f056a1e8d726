/** Voice, chimes or silence. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice, useSignal } from '../../hooks/device/useDevice';
import { usePreference } from '../../hooks/store/usePreference';
import { Text, Choice } from '../ui';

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
        <Text preset="caption" tone="textSecondary">
          {t('player.settings.noVoice')}
        </Text>
      )}
    </>
  );
}
