/** A segment's movement, shown by the one guide who leads the whole session. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useGuide } from '../../hooks/figure/useGuide';
import { usePlayerValue } from '../../hooks/player/usePlayer';
import { type Segment, variantOf } from '../../services/player/timeline';
import { useScheme } from '../../theme/useTheme';
import type { Signal } from '../../types/device';
import { Figure } from '../figure/Figure';

interface Props {
  segment: Segment;
  /** Without it, the key pose. */
  seconds?: Signal<number>;
}

export function SegmentFigure({ segment, seconds }: Props): ReactElement {
  const timeline = usePlayerValue((state) => state.timeline);
  const guide = useGuide(
    timeline.map(({ movement }) => movement),
    segment.item.place
  );
  return (
    <Figure
      {...variantOf(segment)}
      movement={segment.movement}
      base={segment.position === 'chair' ? 'chair' : 'standing'}
      guide={guide}
      seconds={seconds}
      style={[StyleSheet.absoluteFill, useScheme() === 'night' && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.55 } });
