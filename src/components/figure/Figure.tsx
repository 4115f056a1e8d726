/** Shows how a movement is done: moving, or as its still when motion is unwanted. */
import { type ReactElement, useMemo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MovingFigure } from './MovingFigure';
import { Still } from './Still';
import { wordsFor } from '../../catalog/movements';
import { useDevice, useSignal } from '../../hooks/device/useDevice';
import { useScene } from '../../hooks/figure/useScene';
import type { Signal } from '../../types/device';
import type { EitherBase } from '../../types/figure';
import type { Movement, Variant } from '../../types/movement';

interface Props extends Variant {
  movement: Movement;
  /** For a movement whose position is `either`. */
  base?: EitherBase;
  /** The time into the movement. 0 is the starting position. Without it, the key pose. */
  seconds?: Signal<number>;
  /** It fills its parent unless this sizes it. */
  style?: StyleProp<ViewStyle>;
}

export function Figure({
  movement,
  side = 'left',
  gentler,
  place,
  base,
  seconds,
  style = StyleSheet.absoluteFill,
}: Props): ReactElement {
  const { id } = movement;
  const reducedMotion = useSignal(useDevice().reducedMotion);
  const { scene, isLoading } = useScene(id);
  const description = useMemo(
    () => wordsFor(id, { side, gentler, place }).description,
    [id, side, gentler, place]
  );
  return (
    <View accessible role="img" aria-label={description} style={style}>
      {scene && seconds && !reducedMotion ? (
        <MovingFigure
          scene={scene}
          timing={movement}
          side={side}
          base={base}
          seconds={seconds}
        />
      ) : (
        (reducedMotion || !isLoading) && <Still movementId={id} side={side} />
      )}
    </View>
  );
}
