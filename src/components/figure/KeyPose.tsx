/** An animation's key pose, framed by itself and drawn once. */
import { memo, type ReactElement } from 'react';

import { Layer } from './Layer';
import {
  type Animation,
  keyBox,
  keyMoment,
  pictureAt,
  viewBoxOf,
} from '../../figure/animation';

export const KeyPose = memo(({ animation }: { animation: Animation }): ReactElement => (
  <Layer
    shapes={pictureAt(animation, keyMoment(animation.form))}
    viewBox={viewBoxOf(keyBox(animation))}
  />
));
