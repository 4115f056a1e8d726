/** Her guide shows a movement: moving, or in its key pose. */
import { type ReactElement, useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { KeyPose } from './KeyPose';
import { MovingFigure } from './MovingFigure';
import { wordsFor } from '../../catalog/movements';
import { specialPlace } from '../../catalog/movements/needs';
import { sceneOf } from '../../catalog/poses';
import { animationFor, isMirrored } from '../../figure/animation';
import { useDevice, useSignal } from '../../hooks/device/useDevice';
import { useGuide } from '../../hooks/figure/useGuide';
import type { Signal } from '../../types/device';
import type { EitherBase, GuideId } from '../../types/figure';
import type { Movement, Variant } from '../../types/movement';

interface Props extends Variant {
  movement: Movement;
  /** For a movement whose position is `either`. */
  base?: EitherBase;
  /** The one who leads the whole session, from `useGuide`. Her chosen guide by default. */
  guide?: GuideId;
  /** The time into the movement. 0 is the starting position. Without it, the key pose. */
  seconds?: Signal<number>;
  /** It fills its parent unless this sizes it. */
  style?: StyleProp<ViewStyle>;
}

export function Figure({
  movement,
  side = 'left',
  gentler,
  base,
  seconds,
  style = StyleSheet.absoluteFill,
  ...wanted
}: Props): ReactElement {
  const reducedMotion = useSignal(useDevice().reducedMotion);
  const place = specialPlace(movement, wanted.place);
  const guide = useGuide([movement], place, wanted.guide);
  const animation = useMemo(
    () => animationFor(sceneOf(movement.id), { gentler, place, base, guide }),
    [movement, gentler, place, base, guide]
  );
  const variant = { side, gentler, place };
  return (
    <View
      accessible
      role="img"
      aria-label={wordsFor(movement.id, variant).description}
      style={style}
    >
      <View
        style={[StyleSheet.absoluteFill, isMirrored(animation, side) && styles.mirrored]}
      >
        {seconds && !reducedMotion ? (
          <MovingFigure animation={animation} timing={movement} seconds={seconds} />
        ) : (
          <KeyPose animation={animation} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
