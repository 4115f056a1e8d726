/** An oval gradient. Its stops are not rendered again when it only moves. */
import { memo, type ReactElement, useMemo } from 'react';
import { RadialGradient, Stop } from 'react-native-svg';

import type { Gradient } from '../../types/figure';

export const Glow = memo(
  ({ id, matrix, stops }: Gradient & { id: string }): ReactElement => {
    const children = useMemo(
      () =>
        stops.map(({ offset, colour, opacity }) => (
          <Stop key={offset} offset={offset} stopColor={colour} stopOpacity={opacity} />
        )),
      [stops]
    );
    return (
      <RadialGradient
        id={id}
        gradientUnits="userSpaceOnUse"
        cx={0}
        cy={0}
        r={1}
        gradientTransform={matrix}
      >
        {children}
      </RadialGradient>
    );
  }
);
