/** Plays a scene. Only her own layer is redrawn, and only while she moves. */
import { type ReactElement, useMemo, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  animationFor,
  drawnSeconds,
  frameAt,
  isMirrored,
  viewBoxOf,
} from '../../services/figure/animation';
import { stepAt, type Timing } from '../../services/figure/beats';
import type { Signal } from '../../types/device';
import type { EitherBase, Scene } from '../../types/figure';
import type { BodySide } from '../../types/movement';
import { Layer } from './Layer';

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
  const animation = useMemo(() => animationFor(scene, base), [scene, base]);
  const time = useSyncExternalStore(seconds.subscribe, () =>
    drawnSeconds(animation, timing, seconds.get())
  );
  const moment = useMemo(() => stepAt(timing, time), [timing, time]);
  const woman = useMemo(() => frameAt(animation, moment), [animation, moment]);
  const viewBox = viewBoxOf(animation.box);
  return (
    <View
      style={[StyleSheet.absoluteFill, isMirrored(animation, side) && styles.mirrored]}
    >
      <Layer shapes={animation.scenery.behind} viewBox={viewBox} />
      <Layer shapes={woman} viewBox={viewBox} />
      <Layer shapes={animation.scenery.inFront} viewBox={viewBox} />
      <Layer shapes={animation.arrows[moment.step]} viewBox={viewBox} />
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
