/** The chair. Its back and its near legs go in front of the figure where they overlap it. */
import { TIMBER } from './propColours';
import { painterFor, polygon, type Scenery, slab } from './scenery';
import type { Props } from '../../types/figure';
import type { Ball } from '../body/bulk';
import { CHAIR, chairBone } from '../body/furniture';
import { unrotate } from '../body/rotation';
import { between, subtract, type Vector } from '../body/vector';
import type { Camera } from '../drawing/camera';
import { disc, type Disc } from '../drawing/outlines';
import { straight } from '../drawing/path';

export function chair(
  camera: Camera,
  props: Props,
  balls: Ball[],
  hips: Vector
): Scenery & { feet: Disc[]; hidesHer: boolean } {
  const bone = chairBone(props);
  const { seat, top, backZ } = CHAIR;
  const half = CHAIR.half - 2;
  const { at } = painterFor(camera, bone);
  const sides = [half, -half];
  const legs = sides.flatMap((x) =>
    sides.map((z) => at([x * 1.05, 1, z * 1.12], [x * 0.94, seat - 3, z * 0.94]))
  );
  const posts = sides.map((x) =>
    at([x * 0.94, seat - 2, -half], [x * 0.94, top - 4, backZ])
  );
  const board = at(
    [half, seat - 2, half],
    [-half, seat - 2, half],
    [-half, seat - 2, -half],
    [half, seat - 2, -half]
  );
  const rail = at(
    [half, top - 2, backZ],
    [-half, top - 2, backZ],
    [-half, top - 12, backZ + 1.3],
    [half, top - 12, backZ + 1.3]
  );

  const base = [
    slab(legs.map(straight).join(''), TIMBER.darker, 3),
    slab(polygon(board), TIMBER.light, 4),
  ];
  const back = [
    slab(posts.map(straight).join(''), TIMBER.darker, 2.75),
    slab(polygon(rail), TIMBER.light, 4),
  ];
  // The chair's back hides the figure only when it stands squarely between figure and viewer.
  const isBehindChair = unrotate(bone.turn, subtract(hips, bone.at)).z < backZ;
  const isHidden = unrotate(bone.turn, camera.near).z * (isBehindChair ? 1 : -1) > 0.55;
  const inFront = isHidden ? [...back, ...(isBehindChair ? base : base.slice(0, 1))] : [];
  const tuckedFoot = balls
    .filter(({ y }) => y < seat / 2)
    .find((one) => {
      const { x, z } = unrotate(bone.turn, subtract(one, bone.at));
      return Math.max(Math.abs(x), Math.abs(z)) < half;
    });
  if (tuckedFoot && !isHidden) {
    // They stop short of the seat, where a hand may lie over them.
    const nearLegs = legs
      .filter(([foot]) => foot.z > camera.project(tuckedFoot).z)
      .map(([foot, head]) => straight([foot, between(foot, head, 0.8)]));
    inFront.push(slab(nearLegs.join(''), TIMBER.darker, 3));
  }
  return {
    behind: [...back, ...base].filter((shape) => !inFront.includes(shape)),
    inFront,
    extent: [...legs.flat(), ...rail].map((point) => disc(point, 2)),
    hidesHer: isHidden,
    feet: legs.map(([foot]) => disc(foot, 0)),
  };
}
