/** The Player's rows in Settings. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { REST_SECONDS } from '../../services/player/rests';
import { Text, Row, Stepper } from '../ui';
import { SoundChoice } from './SoundChoice';
import { WaitSwitch } from './WaitSwitch';
import { usePreference } from '../../hooks/store/usePreference';

export function PlayerSettings(): ReactElement {
  const { t } = useTranslation();
  const [restSeconds, setRestSeconds] = usePreference('restSeconds');
  return (
    <>
      <Text preset="emphasis">{t('player.settings.sound')}</Text>
      <SoundChoice />
      <WaitSwitch />
      <Row wrap>
        <Text preset="emphasis" style={styles.label}>
          {t('player.settings.rest')}
        </Text>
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
