/** Shapes on a sheet of their own. Android redraws a whole Svg when any part of it changes. */
import { memo, type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import type { Gradient, Shape } from '../../types/figure';

interface Props {
  shapes: Shape[];
  viewBox: string;
}

function radialGradient({ x, y, radius, stops }: Gradient, id: string): ReactElement {
  return (
    <RadialGradient
      key={id}
      id={id}
      gradientUnits="userSpaceOnUse"
      cx={x}
      cy={y}
      r={radius}
    >
      {stops.map(({ offset, colour, opacity }) => (
        <Stop key={offset} offset={offset} stopColor={colour} stopOpacity={opacity} />
      ))}
    </RadialGradient>
  );
}

export const Layer = memo(({ shapes, viewBox }: Props): ReactElement | null => {
  const id = useId();
  if (!shapes.length) {
    return null;
  }
  return (
    <Svg width="100%" height="100%" viewBox={viewBox} style={StyleSheet.absoluteFill}>
      <Defs>
        {shapes.map(
          ({ gradient }, index) => gradient && radialGradient(gradient, id + index)
        )}
      </Defs>
      <G strokeLinecap="round" strokeLinejoin="round">
        {shapes.map(({ d, fill, gradient, opacity, stroke, strokeWidth }, index) => (
          <Path
            key={index}
            d={d}
            fill={gradient ? `url(#${id}${index})` : fill}
            fillOpacity={opacity}
            stroke={stroke}
            strokeWidth={strokeWidth}
          />
        ))}
      </G>
    </Svg>
  );
});
