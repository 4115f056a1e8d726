/** Draws a pregnant belly, as part of the top. */
import { emptyContour, extend, type Shaded } from './contours';
import { capsule, disc } from './outlines';
import type { Posed } from './patches';
import { closed } from './path';
import { alignment, type Views } from './views';
import { clamp } from '../body/vector';

const SIDES = 12;
const ROUND = Array.from({ length: SIDES }, (_, index) => ({
  x: Math.cos((index * 2 * Math.PI) / SIDES),
  y: Math.sin((index * 2 * Math.PI) / SIDES),
}));

/** From 0, standing, to 1, when the belly rests on the thighs. */
export function onLap({ waist, leftLeg, rightLeg }: Views): number {
  return clamp(
    1 - (alignment(leftLeg.upper, waist) + alignment(rightLeg.upper, waist)) / 2,
    0,
    1
  );
}

export function drawBump({ body, views }: Posed): Shaded {
  const { waist, chest } = views;
  const lap = onLap(views);
  const { right, down, near } = waist;
  // From behind it draws up, so that it never lies over the hips.
  const hidden = clamp((-near.z - 0.25) * 2, 0, 1);
  const ball = waist.at(
    0,
    3.6 + Math.max(hidden * 6, lap * 3.6),
    8 + lap * 1.2 + body.belly * 2,
    13 - Math.max(hidden * 2, lap * 1.2)
  );
  const reach = ball.radius / Math.cos(Math.PI / SIDES);
  const faceOn = clamp(near.z * 2 - 0.8, 0, 1);
  const contour = emptyContour();
  for (const { x, y } of ROUND) {
    const forward = x * right.z + y * down.z;
    const upward = x * right.y + y * down.y;
    const weight = clamp(
      forward * 2 - Math.max(upward, 0) * 2 + faceOn * (x * 0.7 - upward * 0.5),
      0,
      1
    );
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
