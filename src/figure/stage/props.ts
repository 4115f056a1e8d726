/** Draws what stands still: the floor, the mat, the wall and the chair. */
import { allBalls } from './bounds';
import { fingersOnRail } from './fingers';
import type { RoomPoint, Props, Shape } from '../../types/figure';
import { ball, type Ball } from '../body/bulk';
import { CHAIR, chairBone, pointOnWall, towardWall, type Wall } from '../body/furniture';
import { unrotate } from '../body/rotation';
import {
  ANKLE_HEIGHT,
  type Limb,
  pointAlong,
  pointOn,
  type Skeleton,
} from '../body/skeleton';
import { add, between, clamp, dot, subtract, vector, type Vector } from '../body/vector';
import type { Camera } from '../drawing/camera';
import { MAT, type Material, ROOM, WOOD } from '../drawing/colour';
import { boxAround, circle, disc, type Disc } from '../drawing/outlines';
import { closed, type Point, straight, UNITS } from '../drawing/path';
import { joined } from '../lists';

export interface Scenery {
  behind: Shape[];
  inFront: Shape[];
  /** What the picture must make room for. */
  extent: Disc[];
}

/** A stroke in its own colour gives a flat piece its thickness and soft corners. */
function slab(d: string, colour: string, thickness: number): Shape {
  return { d, fill: colour, stroke: colour, strokeWidth: thickness * UNITS };
}

const polygon = (points: Point[]): string => `${straight(points)}z`;

function shadow(camera: Camera, balls: Ball[], chairFeet: Disc[] = []): Scenery {
  const footprints = balls
    .filter(({ y }) => y < 8)
    .map(({ x, z }) => camera.project({ x, y: 0, z }));
  const { left, right, top, bottom } = boxAround(chairFeet.concat(footprints));
  const halfWidth = (right - left) * 0.53 + 7;
  const halfHeight = Math.max((bottom - top) * 0.62 + 2, halfWidth * camera.near.y * 0.7);
  const points = circle({ x: 0, y: 0, radius: 1 }).map(({ x, y }) => ({
    x: (left + right) / 2 + x * halfWidth,
    y: (top + bottom) / 2 + y * halfHeight,
  }));
  return {
    behind: [{ d: closed(points), fill: ROOM, opacity: 0.24 }],
    inFront: [],
    extent: points.map((point) => disc(point, -3)),
  };
}

/** How far to the side the toes of a planted foot reach. */
function footing({ end }: Limb): number {
  const isPlanted = pointAlong(end, -ANKLE_HEIGHT).y < 0.5;
  return isPlanted ? Math.abs(pointOn(end, 0, 0, 18).x) : 0;
}

function mat(camera: Camera, balls: Ball[], start: Skeleton, wall?: Wall): Scenery {
  const plan = boxAround(
    [...balls, ball(start.pelvis.at, 20)]
      .filter(({ y }) => y < 36)
      .map(({ x, z, radius }) => ({ x, y: z, radius: radius + 6 }))
  );
  // Sitting wide, she has it across her. Lying along it, only free limbs overhang it.
  const isAcross = plan.bottom - plan.top < Math.min(plan.right - plan.left, 120);
  const stance = Math.max(footing(start.leftLeg), footing(start.rightLeg));
  const widest = isAcross ? Infinity : Math.max(48, stance + 8);
  const left = clamp(plan.left, -widest, -28);
  const right = clamp(plan.right, 28, widest);
  const front = wall?.side === 'front' ? wall.distance - 2 : plan.bottom;
  const corners = [
    vector(left, 0, plan.top),
    vector(right, 0, plan.top),
    vector(right, 0, front),
    vector(left, 0, front),
  ].map((corner) => camera.project(corner));
  const underside = corners.map(({ x, y }) => ({ x, y: y + 1.2 }));
  return {
    behind: [slab(polygon(underside), MAT.edge, 3), slab(polygon(corners), MAT.top, 3)],
    inFront: [],
    extent: corners.map((corner) => disc(corner, -3)),
  };
}

function wallPanel(camera: Camera, wall: Wall, balls: Ball[]): Scenery {
  const toward = towardWall(wall);
  const face = boxAround(
    balls.map(({ x, y, z, radius }) => ({ x: toward.x ? z : x, y, radius }))
  );
  const height = Math.max(face.bottom + 12, 110);
  const ends = [face.left - 18, face.right + 18].map((along) =>
    pointOnWall(wall, along, 0)
  );
  const [far, near] = ends.sort((a, b) => dot(subtract(a, b), camera.near));
  function upright(from: Vector, to: Vector, top: number): Vector[] {
    return [from, to, { ...to, y: top }, { ...from, y: top }].map((corner) =>
      camera.project(corner)
    );
  }
  const panel = upright(far, near, height);
  const end = upright(near, add(near, toward, 5), height);
  return {
    behind: [
      { d: polygon(panel), fill: ROOM, opacity: 0.3 },
      { d: polygon(end) + polygon(upright(far, near, 8)), fill: ROOM, opacity: 0.5 },
    ],
    inFront: [],
    extent: [...panel, ...end].map((corner) => disc(corner, -3)),
  };
}

function chair(
  camera: Camera,
  props: Props,
  balls: Ball[],
  hips: Vector
): Scenery & { feet: Disc[]; hidesHer: boolean } {
  const bone = chairBone(props);
  const { seat, top, backZ } = CHAIR;
  const half = CHAIR.half - 2;
  const at = (...places: RoomPoint[]): Vector[] =>
    places.map((place) => camera.project(pointOn(bone, ...place)));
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
    slab(legs.map(straight).join(''), WOOD.dark, 3),
    slab(polygon(board), WOOD.light, 4),
  ];
  const back = [
    slab(posts.map(straight).join(''), WOOD.dark, 2.75),
    slab(polygon(rail), WOOD.light, 4),
  ];
  // The chair's back hides her only when it stands squarely between her and the viewer.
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
    inFront.push(slab(nearLegs.join(''), WOOD.dark, 3));
  }
  return {
    behind: [...back, ...base].filter((shape) => !inFront.includes(shape)),
    inFront,
    extent: [...legs.flat(), ...rail].map((point) => disc(point, 2)),
    hidesHer: isHidden,
    feet: legs.map(([foot]) => disc(foot, 0)),
  };
}

export function sceneryFor(
  props: Props,
  camera: Camera,
  bodies: Skeleton[],
  skin?: Material
): Scenery {
  const balls = joined(bodies.map(allBalls));
  const hips = bodies[0].pelvis.at;
  const seat = props.chair && chair(camera, props, balls, hips);
  const pieces = [
    ...(props.wall ? [wallPanel(camera, props.wall, balls)] : []),
    props.mat
      ? mat(camera, balls, bodies[0], props.wall)
      : shadow(camera, balls, seat?.feet),
    ...(seat ? [seat] : []),
  ];
  return {
    behind: joined(pieces.map(({ behind }) => behind)),
    inFront: [
      ...joined(pieces.map(({ inFront }) => inFront)),
      ...(skin && seat?.hidesHer ? fingersOnRail(props, camera, bodies, skin) : []),
    ],
    extent: joined(pieces.map(({ extent }) => extent)),
  };
}
