/** The figure's stage, with the side and what is going on. */
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type PlayerState } from '../../services/player/machine';
import { phaseOf } from '../../services/player/progress';
import { isSwitching } from '../../services/player/progress';
import { segmentOf } from '../../services/player/progress';
import { radii, spacing } from '../../theme';
import { Stage } from '../ui';
import { Badge } from './Badge';
import { usePlayerValue } from '../../hooks/player/usePlayer';

function badgeOf(state: PlayerState): 'paused' | 'switch' | 'getReady' | null {
  if (state.paused) {
    return 'paused';
  }
  if (phaseOf(state) !== 'gap') {
    return null;
  }
  return isSwitching(state) ? 'switch' : 'getReady';
}

export function PlayerStage({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const side = usePlayerValue((state) => segmentOf(state).side);
  const badge = usePlayerValue(badgeOf);
  return (
    <Stage style={styles.stage}>
      {children}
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
