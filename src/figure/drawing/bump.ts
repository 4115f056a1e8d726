/** Draws a pregnant belly, as part of the top. */
import { emptyContour, extend, type Shaded } from './contours';
import { capsule, disc } from './outlines';
import type { Posed } from './patches';
import { closed } from './path';
import { clamp } from '../body/vector';

const SIDES = 12;
const ROUND = Array.from({ length: SIDES }, (_, index) => ({
  x: Math.cos((index * 2 * Math.PI) / SIDES),
  y: Math.sin((index * 2 * Math.PI) / SIDES),
}));

export function drawBump({ body, views: { waist, chest } }: Posed): Shaded {
  const { right, down, near } = waist;
  // From behind it draws up, so that it never lies over the hips.
  const hidden = clamp((-near.z - 0.25) * 2, 0, 1);
  const ball = waist.at(0, 3.6 + hidden * 6, 8 + body.belly * 2, 13 - hidden * 2);
  const reach = ball.radius / Math.cos(Math.PI / SIDES);
  const faceOn = clamp(near.z * 2 - 0.8, 0, 1);
  const contour = emptyContour();
  for (const { x, y } of ROUND) {
    const forward = x * right.z + y * down.z;
    const upward = x * right.y + y * down.y;
    const weight = clamp(forward * 2 - Math.max(upward, 0) * 2 + faceOn * 1.3, 0, 1);
    extend(
      contour,
      { x: ball.x + x * reach, y: ball.y + y * reach },
      x,
      y,
      10,
      weight * (1 - hidden)
    );
  }
  const round = closed(contour.edge);
  return {
    fill: round + closed(capsule(chest.at(0, 1, 5, 9.5), disc(ball, ball.radius - 0.1))),
    shade: round + closed(contour.inner.reverse()),
  };
}
