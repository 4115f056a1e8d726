/** Draws shapes inside a Canvas. One that is as it was in the last frame is passed over. */
import compact from 'lodash-es/compact';
import uniqWith from 'lodash-es/uniqWith';
import { memo, type ReactElement, useId } from 'react';
import { Defs, Path } from 'react-native-svg';

import { Glow } from './Glow';
import type { Gradient, Shape } from '../../types/figure';

const KeptPath = memo(Path);

const isSame = (one: Gradient, other: Gradient): boolean =>
  one.stops === other.stops && one.matrix === other.matrix;

export function Shapes({ shapes }: { shapes: Shape[] }): ReactElement {
  const id = useId();
  const gradients = uniqWith(compact(shapes.map(({ gradient }) => gradient)), isSame);
  const fillOf = ({ fill, gradient }: Shape): string =>
    gradient ? `url(#${id}${gradients.findIndex((one) => isSame(one, gradient))})` : fill;
  return (
    <>
      <Defs>
        {gradients.map((gradient, index) => (
          <Glow key={index} id={id + index} {...gradient} />
        ))}
      </Defs>
      {shapes.map((shape, index) => (
        <KeptPath
          key={index}
          d={shape.d}
          fill={fillOf(shape)}
          fillOpacity={shape.opacity}
          {...(shape.stroke && { stroke: shape.stroke, strokeWidth: shape.strokeWidth })}
        />
      ))}
    </>
  );
}
