/** Which side of its dot each label goes, so that labels stay in view and cover nothing. */
import minBy from 'lodash-es/minBy';
import sum from 'lodash-es/sum';
import sumBy from 'lodash-es/sumBy';

import type { Point, Size } from '../../types/posture';

export const DOT_SIZE = 18;
export const STALK_LENGTH = 16;
export const LABEL_SIZE: Size = { width: 76, height: 44 };

export type LabelSide = 'left' | 'right' | 'above' | 'below';

/** `x` and `y` are its middle. */
type Box = Point & Size;

const DIRECTIONS: Record<LabelSide, Point> = {
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
  above: { x: 0, y: -1 },
  below: { x: 0, y: 1 },
};

export function labelBox(dot: Point, side: LabelSide): Box {
  const gap = DOT_SIZE / 2 + STALK_LENGTH;
  return {
    ...LABEL_SIZE,
    x: dot.x + DIRECTIONS[side].x * (gap + LABEL_SIZE.width / 2),
    y: dot.y + DIRECTIONS[side].y * (gap + LABEL_SIZE.height / 2),
  };
}

function sharedArea(a: Box, b: Box): number {
  const along = (axis: keyof Point, size: keyof Size): number =>
    Math.max(
      0,
      Math.min(a[size], b[size], (a[size] + b[size]) / 2 - Math.abs(a[axis] - b[axis]))
    );
  return along('x', 'width') * along('y', 'height');
}

/** `dots` are on the stage, with the two of each measure next to each other. */
export function labelSides(dots: Point[], stage: Size): LabelSide[] {
  const stageBox = { ...stage, x: stage.width / 2, y: stage.height / 2 };
  const dotBoxes = dots.map((dot) => ({ ...dot, width: DOT_SIZE, height: DOT_SIZE }));
  // Away from its partner is best, and towards it is worst.
  const bestFirst = dots.map((dot, index): LabelSide[] => {
    const isLeftmost =
      index % 2 === 0 ? dot.x <= dots[index + 1].x : dot.x < dots[index - 1].x;
    return isLeftmost
      ? ['left', 'above', 'below', 'right']
      : ['right', 'above', 'below', 'left'];
  });

  function cost(sides: LabelSide[]): number {
    const labels = sides.map((side, index) => labelBox(dots[index], side));
    return sum(
      labels.map((label, index) => {
        const cutOff = label.width * label.height - sharedArea(label, stageBox);
        const covered = sumBy([...labels.slice(index + 1), ...dotBoxes], (box) =>
          sharedArea(label, box)
        );
        // Covering something is worst, then being cut off. The order of sides breaks a tie.
        return 1000 * covered + 10 * cutOff + bestFirst[index].indexOf(sides[index]);
      })
    );
  }

  const layouts = bestFirst.reduce<LabelSide[][]>(
    (started, sides) =>
      started.flatMap((layout) => sides.map((side) => [...layout, side])),
    [[]]
  );
  return minBy(layouts, cost) ?? [];
}
