/** Plays a scene. The woman, the props and the arrows each have their own canvas. */
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Canvas } from './Canvas';
import { Layer } from './Layer';
import { Woman } from './Woman';
import { animationFor, isMirrored, viewBoxOf } from '../../figure/animation';
import { stepAt, type Timing } from '../../figure/beats';
import { useSignalInTransition } from '../../hooks/device/useSignalInTransition';
import type { Signal } from '../../types/device';
import type { EitherBase, Scene } from '../../types/figure';
import type { BodySide } from '../../types/movement';

interface Props {
  scene: Scene;
  timing: Timing;
  side: BodySide;
  base?: EitherBase;
  seconds: Signal<number>;
}

export function MovingFigure({
  scene,
  timing,
  side,
  base,
  seconds,
}: Props): ReactElement {
  const animation = useMemo(() => animationFor(scene, { base }), [scene, base]);
  const step = useSignalInTransition(seconds, (now) => stepAt(timing, now).step);
  const viewBox = viewBoxOf(animation.box);
  return (
    <View
      style={[StyleSheet.absoluteFill, isMirrored(animation, side) && styles.mirrored]}
    >
      <Layer shapes={animation.scenery.behind} viewBox={viewBox} />
      <Canvas viewBox={viewBox}>
        <Woman animation={animation} timing={timing} seconds={seconds} />
      </Canvas>
      <Layer shapes={animation.scenery.inFront} viewBox={viewBox} />
      <Layer shapes={animation.arrows[step]} viewBox={viewBox} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
