/** Plays an animation. The figure, the props and the arrows each have their own canvas. */
import type { ReactElement } from 'react';

import { Canvas } from './Canvas';
import { FigureFrame, type FigureFrameProps } from './FigureFrame';
import { Layer } from './Layer';
import { viewBoxOf } from '../../figure/animation';
import { stepAt } from '../../figure/beats';
import { useSignalInTransition } from '../../hooks/device/useSignalInTransition';

export function MovingFigure(props: FigureFrameProps): ReactElement {
  const { animation, timing, seconds } = props;
  const step = useSignalInTransition(seconds, (now) => stepAt(timing, now).step);
  const viewBox = viewBoxOf(animation.box);
  return (
    <>
      <Layer shapes={animation.scenery.behind} viewBox={viewBox} />
      <Canvas viewBox={viewBox}>
        <FigureFrame {...props} />
      </Canvas>
      <Layer shapes={animation.scenery.inFront} viewBox={viewBox} />
      <Layer shapes={animation.arrows[step]} viewBox={viewBox} />
    </>
  );
}
