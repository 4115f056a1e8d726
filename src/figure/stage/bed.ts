/** A bed in place of the mat. The top of its mattress is where the floor would be. */
import range from 'lodash-es/range';

import { PADDING, paddingShapes } from './paddingShapes';
import { SHEET, TIMBER } from './propColours';
import { painterFor, type Scenery, slab } from './scenery';
import type { RoomPoint } from '../../types/figure';
import type { Ball } from '../body/bulk';
import { about } from '../body/rotation';
import { pointOn, type Skeleton } from '../body/skeleton';
import { vector } from '../body/vector';
import type { Camera } from '../drawing/camera';
import { type Box, boxAround, disc } from '../drawing/outlines';
import { straight } from '../drawing/path';

const LEAST_HALF_WIDTH = 42;
const HEIGHTS = { headboard: 27, mattress: -13, frame: -20, floor: -31 };

/** A pillow that the figure does not lie on waits at the head of the bed. */
export function bed(
  camera: Camera,
  balls: Ball[],
  start: Skeleton,
  hasSparePillow: boolean
): Scenery {
  // In the bed's own axes, its head is towards -z.
  const way = start.head.at.z - start.pelvis.at.z > 20 ? -1 : 1;
  const bone = { at: vector(0, 0, 0), turn: about(0, way > 0 ? 0 : 180, 0) };
  const { at, block, near } = painterFor(camera, bone);
  const planOf = (some: Ball[]): Box =>
    boxAround(
      some.map(({ x, z, radius }) => ({ x: x * way, y: z * way, radius: radius + 5 }))
    );
  const plan = planOf(balls);
  // An arm that only sweeps past may overhang the side.
  const resting = planOf(balls.filter(({ y, radius }) => y - radius < 5));
  const left = Math.min(resting.left, -LEAST_HALF_WIDTH);
  const right = Math.max(resting.right, LEAST_HALF_WIDTH);
  const head = plan.top - (hasSparePillow ? 32 : 0);
  const foot = Math.max(plan.bottom, head + 170);

  const corners = (y: number, inset: number): RoomPoint[] =>
    [left + inset, right - inset].flatMap((x) =>
      [head + inset, foot - inset].map((z): RoomPoint => [x, y, z])
    );
  const legs = corners(HEIGHTS.floor, 5).map(([x, y, z]) =>
    straight(at([x, y, z], [x, HEIGHTS.frame, z]))
  );
  const base = [
    slab(legs.join(''), TIMBER.darker, 4.5),
    ...block(
      [left - 1, HEIGHTS.frame, head - 3],
      [right + 1, HEIGHTS.mattress, foot + 2],
      TIMBER,
      2
    ),
    ...block(
      [left + 2, HEIGHTS.mattress + 3, head + 2],
      [right - 2, -1, foot - 2],
      SHEET,
      7
    ),
  ];
  // Seen from its own end, a headboard of full height would hide the figure.
  const isFromHead = near.z < -0.05;
  const height = near.z < -0.3 ? -1 : HEIGHTS.headboard;
  const headboard = block(
    [left - 1, HEIGHTS.frame, head - 5],
    [right + 1, height, head - 3],
    TIMBER,
    3
  );
  const { thickness } = PADDING.pillow;
  const pillow = hasSparePillow
    ? paddingShapes('pillow', camera, {
        bone: { ...bone, at: pointOn(bone, 0, thickness / 2, head + 18) },
        thickness,
      })
    : [];
  // A close-up shows only one end, and must still take in the full width there.
  const alongSides = [...range(head, foot, 20), foot].flatMap((z) =>
    [left, right].flatMap((x): RoomPoint[] => [
      [x, 0, z],
      [x, HEIGHTS.frame, z],
    ])
  );
  return {
    behind: isFromHead
      ? [...base, ...pillow, ...headboard]
      : [...headboard, ...base, ...pillow],
    inFront: [],
    extent: at(
      ...corners(HEIGHTS.floor, 5),
      ...alongSides,
      [left, height, head - 5],
      [right, height, head - 5]
    ).map((corner) => disc(corner, -2)),
  };
}
