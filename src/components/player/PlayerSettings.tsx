/** The Player's rows in Settings. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { REST_SECONDS } from '../../services/player/rests';
import { AppText, Row, Stepper } from '../ui';
import { HandsFreeSwitch } from './HandsFreeSwitch';
import { SoundChoice } from './SoundChoice';
import { usePreference } from './usePreference';

export function PlayerSettings(): ReactElement {
  const { t } = useTranslation();
  const [restSeconds, setRestSeconds] = usePreference('restSeconds');
  return (
    <>
      <AppText variant="bodyStrong">{t('player.settings.sound')}</AppText>
      <SoundChoice />
      <HandsFreeSwitch />
      <Row wrap>
        <AppText variant="bodyStrong" style={styles.label}>
          {t('player.settings.rest')}
        </AppText>
        <Stepper
          label={t('player.settings.rest')}
          value={restSeconds}
          limits={REST_SECONDS}
          format={(count) => t('common.seconds', { count })}
          onChange={setRestSeconds}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ label: { flexGrow: 1, flexBasis: 130 } });
