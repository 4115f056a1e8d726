/** Voice, chimes or silence, and how much the voice says. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice, useSignal } from '../../hooks/device/useDevice';
import { usePreference } from '../../hooks/store/usePreference';
import { Text, Choice } from '../ui';

const MODES = ['voice', 'chimes', 'silent'] as const;
const DETAILS = ['full', 'brief'] as const;

export function SoundChoice(): ReactElement {
  const { t } = useTranslation();
  const [sound, setSound] = usePreference('sound');
  const [detail, setDetail] = usePreference('voiceDetail');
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
      {sound === 'voice' && (
        <>
          <Text preset="emphasis">{t('player.settings.detail.title')}</Text>
          <Choice
            label={t('player.settings.detail.title')}
            options={DETAILS.map((value) => ({
              value,
              label: t(`player.settings.detail.${value}`),
            }))}
            value={detail}
            onChange={setDetail}
          />
          <Text preset="caption" tone="textSecondary">
            {t(canSpeak ? `player.settings.says.${detail}` : 'player.settings.noVoice')}
          </Text>
        </>
      )}
    </>
  );
}
