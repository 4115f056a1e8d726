/** Shapes on a canvas of their own, drawn again only when they change. */
import { memo, type ReactElement } from 'react';

import { Canvas } from './Canvas';
import { Shapes } from './Shapes';
import type { Shape } from '../../types/figure';

interface Props {
  shapes: Shape[];
  viewBox: string;
}

export const Layer = memo(({ shapes, viewBox }: Props): ReactElement | null =>
  shapes.length ? (
    <Canvas viewBox={viewBox}>
      <Shapes shapes={shapes} />
    </Canvas>
  ) : null
);
