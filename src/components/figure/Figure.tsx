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
import type { BodySide, Movement } from '../../types/movement';

interface Props {
  movement: Movement;
  side: BodySide;
  /** For a movement whose position is `either`. */
  base?: EitherBase;
  /** The time into the movement. 0 is the starting position. */
  seconds: Signal<number>;
  /** It fills its parent unless this sizes it. */
  style?: StyleProp<ViewStyle>;
}

export function Figure({
  movement,
  side,
  base,
  seconds,
  style = StyleSheet.absoluteFill,
}: Props): ReactElement {
  const { id } = movement;
  const reducedMotion = useSignal(useDevice().reducedMotion);
  const { scene, isLoading } = useScene(id);
  const description = useMemo(() => wordsFor(id, { side }).description, [id, side]);
  return (
    <View accessible role="img" aria-label={description} style={style}>
      {scene && !reducedMotion ? (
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
