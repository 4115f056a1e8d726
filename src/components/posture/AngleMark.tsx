/** One angle on a photo: its two dots, their line, the dashed line it is measured from. */
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { ink } from './ink';
import type { Point, PostureView } from '../../types/posture';

/** Lines run on past their dots by this share of their length, so a small angle shows. */
const OVERRUN = 0.4;

interface Props {
  view: PostureView;
  /** On the side photo, the ear. */
  from: Point;
  to: Point;
}

export function AngleMark({ view, from, to }: Props): ReactElement {
  const extraX = (to.x - from.x) * OVERRUN;
  const extraY = (to.y - from.y) * OVERRUN;
  const start = { x: from.x - extraX, y: from.y - extraY };
  const end = view === 'front' ? { x: to.x + extraX, y: to.y + extraY } : to;
  const line = `M${start.x} ${start.y}L${end.x} ${end.y}`;
  const reference =
    view === 'front'
      ? `M${start.x} ${(from.y + to.y) / 2}H${end.x}`
      : `M${end.x} ${end.y}V${start.y}`;

  return (
    <G fill="none" stroke={ink.edge} strokeLinecap="round">
      <Path d={reference} strokeWidth={2.5} strokeDasharray="2 4" />
      <Path d={reference} strokeWidth={1} strokeDasharray="2 4" stroke={ink.mark} />
      <Path d={line} strokeWidth={4} />
      <Path d={line} strokeWidth={2} stroke={ink.highlight} />
      <Circle cx={from.x} cy={from.y} r={3.5} fill={ink.mark} />
      <Circle cx={to.x} cy={to.y} r={3.5} fill={ink.mark} />
    </G>
  );
}
