/** The shape to stand in, with the spots that she will mark. It fills its parent. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { ink } from './ink';
import { dotsOf, OUTLINE_FRAME, OUTLINE_LANDMARKS } from '../../services/posture/dots';
import { useColors } from '../../theme/useTheme';
import type { PostureView } from '../../types/posture';

// In these paths x is measured from her middle.
const FRONT_HALF = `M0 14C6 14 10 20 7 27C14 30 18 37 18 48C18 59 14 67 9 71V80
  C14 86 28 88 35 92C42 97 43 110 45 126C47 142 51 156 53 172C54 182 56 192 57 200
  C61 207 61 218 56 222C51 222 48 212 48 202C44 188 40 176 38 162C35 148 32 136 29 124
  C28 136 24 148 24 158C24 172 34 184 34 204C34 230 28 256 26 278C28 300 23 330 19 358
  C21 366 27 372 24 376H8C5 372 7 364 7 358C6 330 4 304 6 280C5 258 3 236 0 218`;
const SIDE = `M2 26C14 26 21 34 21 46L25 55L21 57C21 64 20 71 15 72H9L8 82
  C13 92 25 108 25 120C25 128 20 132 19 140C18 156 21 172 20 190C21 220 16 252 12 278
  C10 304 6 334 5 358C12 366 28 370 28 376H-10C-13 372-9 364-9 356C-11 332-18 310-12 280
  C-13 258-17 236-18 218C-28 206-27 186-19 172C-14 162-14 152-17 138C-21 118-20 98-10 84
  L-9 70C-17 63-20 54-18 41C-30 40-28 21-16 24C-13 25-12 27-11 30C-8 27-3 26 2 26Z`;
const SIDE_ARM = `M-9 112C-9 132-8 150-6 164C-4 180-2 192-1 202C-3 212 0 222 4 222
  C9 220 10 210 8 202C9 186 9 174 8 160C9 142 10 126 10 112`;

const STROKES: Record<PostureView, { path: string; flip: number }[]> = {
  front: [1, -1].map((flip) => ({ path: FRONT_HALF, flip })),
  side: [SIDE, SIDE_ARM].map((path) => ({ path, flip: 1 })),
};

interface Props {
  view: PostureView;
  /** A bare line that shows against any room. */
  overCamera?: boolean;
}

export function BodyOutline({ view, overCamera }: Props): ReactElement {
  const colors = useColors();
  const { width, height } = OUTLINE_FRAME;
  const coats = overCamera
    ? [
        { fill: 'none', stroke: ink.edge, strokeWidth: 4 },
        { fill: 'none', stroke: ink.mark, strokeWidth: 2 },
      ]
    : [{ fill: colors.primarySoft, stroke: colors.primary, strokeWidth: 3 }];

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {coats.map((coat) => (
          <G key={coat.stroke} strokeLinejoin="round" strokeLinecap="round" {...coat}>
            {STROKES[view].map(({ path, flip }, index) => (
              <Path
                key={index}
                d={path}
                transform={`matrix(${flip} 0 0 1 ${width / 2} 0)`}
              />
            ))}
          </G>
        ))}
        {!overCamera &&
          dotsOf(view).map((dot) => {
            const { x, y } = OUTLINE_LANDMARKS[dot];
            return <Circle key={dot} cx={x} cy={y} r={8} fill={colors.accent} />;
          })}
      </Svg>
    </View>
  );
}
