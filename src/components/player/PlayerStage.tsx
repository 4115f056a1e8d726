/** The figure's stage, with the side, what is going on, and one action for the moment. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from './Badge';
import { Pill } from './Pill';
import { PlayerFigure } from './PlayerFigure';
import { SwapButton } from './SwapButton';
import { usePlayer, usePlayerValue } from '../../hooks/player/usePlayer';
import { statusOf } from '../../services/player/display';
import { isResting, segmentOf } from '../../services/player/progress';
import { corners, spacing } from '../../theme';
import { Row, Stage } from '../ui';

interface Props {
  narrow: boolean;
  hidden: boolean;
}

export function PlayerStage({ narrow, hidden }: Props): ReactElement {
  const { t } = useTranslation();
  const { send } = usePlayer();
  const side = usePlayerValue((state) => segmentOf(state).side);
  const status = usePlayerValue(statusOf);
  const resting = usePlayerValue(isResting);
  return (
    <Stage style={[styles.stage, hidden && styles.hidden]}>
      <PlayerFigure />
      <Row spread style={styles.top}>
        <View style={styles.badges}>
          {side && (
            <Badge small={narrow} label={t(`player.side.${side}`)} color="primary" />
          )}
          {status && (
            <Badge small={narrow} label={t(`player.status.${status}`)} color="accent" />
          )}
        </View>
        {status === 'paused'
          ? !hidden && <SwapButton />
          : resting && (
              <Pill
                icon="play"
                label={t(narrow ? 'player.start' : 'player.startNow')}
                aria-label={t('player.startNow')}
                onPress={() => send('startNow')}
              />
            )}
      </Row>
    </Stage>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, borderRadius: corners.lg },
  hidden: { display: 'none' },
  top: { alignItems: 'flex-start', padding: spacing.sm },
  badges: { alignItems: 'flex-start' },
});
