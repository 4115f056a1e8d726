/** The moving figure, with the side and what is going on. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useScene } from '../../hooks/useScene';
import { currentPhase, isSwitching, nextMovement } from '../../services/player/display';
import { type PlayerState, turnOf } from '../../services/player/machine';
import { radii, spacing } from '../../theme';
import { Figure } from '../figure/Figure';
import { Stage } from '../ui';
import { Badge } from './Badge';
import { usePlayer, usePlayerValue } from './usePlayer';

function badgeOf(state: PlayerState): 'paused' | 'switch' | 'getReady' | null {
  if (state.paused) {
    return 'paused';
  }
  if (currentPhase(state) !== 'gap') {
    return null;
  }
  return isSwitching(state) ? 'switch' : 'getReady';
}

export function PlayerStage(): ReactElement {
  const { t } = useTranslation();
  const { seconds } = usePlayer();
  const { movement, side, position } = usePlayerValue(turnOf);
  const next = usePlayerValue(nextMovement);
  const badge = usePlayerValue(badgeOf);
  // Loaded ahead, so that the stage is never empty between items.
  useScene((next ?? movement).id);

  return (
    <Stage style={styles.stage}>
      <Figure
        movement={movement}
        side={side ?? 'left'}
        base={position === 'chair' ? 'chair' : 'standing'}
        seconds={seconds}
      />
      <View style={styles.badges}>
        {badge && <Badge label={t(`player.badge.${badge}`)} color="accent" />}
        {side && <Badge label={t(`player.side.${side}`)} color="primary" />}
      </View>
    </Stage>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, borderRadius: radii.lg },
  badges: {
    position: 'absolute',
    alignItems: 'flex-start',
    padding: spacing.sm,
  },
});
