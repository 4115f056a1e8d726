/** A palm on a wall that faces the viewer would seem to wave, were it not for its shadow. */
import type { Shape } from '../../types/figure';
import { towardWall, type Wall } from '../body/furniture';
import { LIMBS, pointAlong, type Skeleton } from '../body/skeleton';
import { add, distance, dot, vector } from '../body/vector';
import type { Camera } from '../drawing/camera';
import { SHADOW } from '../drawing/colour';
import { drawHand } from '../drawing/hand';
import { viewOf } from '../drawing/views';

/** The middle of a palm that rests on the wall is within this of it. */
const TOUCHING = 3;
const FALL = vector(0, -1.6, 1.2);

export function palmShadows(camera: Camera, wall: Wall, bodies: Skeleton[]): Shape[] {
  const toward = towardWall(wall);
  if (dot(toward, camera.near) > -0.5) {
    return [];
  }
  return (['leftArm', 'rightArm'] as const).flatMap((name) => {
    const { end, curl } = bodies[0][name];
    const touches = wall.distance - dot(pointAlong(end, -5.5), toward) < TOUCHING;
    if (!touches || bodies.some((body) => distance(body[name].end.at, end.at) > 1)) {
      return [];
    }
    const view = viewOf(camera, { at: add(end.at, FALL), turn: end.turn });
    const { fill } = drawHand(view, curl, LIMBS[name].side, 0, true);
    return { d: fill, fill: SHADOW, opacity: 0.2 };
  });
}
