/** Back, Pause or Resume, and Skip. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePlayer, usePlayerValue } from '../../hooks/player/usePlayer';
import { phaseOf } from '../../services/player/progress';
import { touch } from '../../theme';
import { useTextScale } from '../../theme/useTheme';
import { Text, Button, Icon, Row, Touchable } from '../ui';

const LOOKS = {
  back: { icon: 'skip-previous', label: 'common.back' },
  skip: { icon: 'skip-next', label: 'player.skip' },
  pause: { icon: 'pause', label: 'player.pause' },
  resume: { icon: 'play', label: 'player.resume' },
} as const;

export function Controls(): ReactElement {
  const { t } = useTranslation();
  const { send } = usePlayer();
  const main = usePlayerValue((state) => (state.paused ? 'resume' : 'pause'));
  const waiting = usePlayerValue(phaseOf) === 'waiting';
  const largeText = useTextScale() > 1.1;

  const [back, skip] = (['back', 'skip'] as const).map((command) => (
    <Touchable
      aria-label={t(LOOKS[command].label)}
      onPress={() => send(command)}
      style={styles.side}
    >
      <Icon name={LOOKS[command].icon} size={32} color="primary" />
      <Text preset="small" tone="primary" maxScale={1.3}>
        {t(LOOKS[command].label)}
      </Text>
    </Touchable>
  ));

  return (
    <Row>
      {back}
      <Button
        variant={waiting && main === 'pause' ? 'secondary' : 'primary'}
        icon={largeText ? undefined : LOOKS[main].icon}
        label={t(LOOKS[main].label)}
        onPress={() => send(main)}
        style={styles.main}
      />
      {skip}
    </Row>
  );
}

const styles = StyleSheet.create({
  side: {
    flexGrow: 1,
    flexBasis: touch.min,
    minHeight: touch.main,
    alignItems: 'center',
    justifyContent: 'center',
  },
  main: { flexGrow: 1.5, flexBasis: 150 },
});
