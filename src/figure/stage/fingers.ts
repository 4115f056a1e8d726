/** A chair in front of the figure would hide its grip, so the fingers are drawn over the rail. */
import type { Props, Shape } from '../../types/figure';
import { CHAIR, chairBone } from '../body/furniture';
import { unrotate } from '../body/rotation';
import { pointAlong, type Skeleton } from '../body/skeleton';
import { distance, subtract, vector } from '../body/vector';
import type { Camera } from '../drawing/camera';
import type { Material } from '../drawing/colour';
import { strand } from '../drawing/outlines';
import { edged } from '../drawing/patches';
import { open } from '../drawing/path';
import { viewOf } from '../drawing/views';

const FINGERS = [
  { across: -2.7, drop: 2.6 },
  { across: -0.9, drop: 3.8 },
  { across: 0.9, drop: 3.8 },
  { across: 2.7, drop: 2.6 },
];
/** A palm holds the rail if it never strays further than this from one place on it. */
const GRIP_RANGE = 5;

export function fingersOnRail(
  props: Props,
  camera: Camera,
  bodies: Skeleton[],
  skin: Material
): Shape[] {
  const chair = chairBone(props);
  const view = viewOf(camera, chair);
  return (['leftArm', 'rightArm'] as const).flatMap((name) => {
    const palms = bodies.map((body) =>
      unrotate(chair.turn, subtract(pointAlong(body[name].end, -5.5), chair.at))
    );
    const grip = vector(palms[0].x, CHAIR.top, CHAIR.backZ);
    if (palms.some((palm) => distance(palm, grip) > GRIP_RANGE)) {
      return [];
    }
    const fingers = FINGERS.map(({ across, drop }) =>
      open(
        strand(
          [1.5, -drop].map((up) => view.at(grip.x + across, grip.y + up, grip.z + 3, 0.9))
        )
      )
    );
    return edged(fingers.join(''), skin, 0);
  });
}
