/** Draws shapes inside a Canvas. One that is as it was in the last frame is passed over. */
import { memo, type ReactElement, useId } from 'react';
import { Defs, Path } from 'react-native-svg';

import type { Shape } from '../../types/figure';
import { Glow } from './Glow';

const KeptPath = memo(Path);

export function Shapes({ shapes }: { shapes: Shape[] }): ReactElement {
  const id = useId();
  return (
    <>
      <Defs>
        {shapes.map(
          ({ gradient }, index) =>
            gradient && <Glow key={index} id={id + index} {...gradient} />
        )}
      </Defs>
      {shapes.map(({ d, fill, gradient, opacity, stroke, strokeWidth }, index) => (
        <KeptPath
          key={index}
          d={d}
          fill={gradient ? `url(#${id}${index})` : fill}
          fillOpacity={opacity}
          stroke={stroke}
          strokeWidth={strokeWidth}
        />
      ))}
    </>
  );
}
