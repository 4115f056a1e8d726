/** Draws what stands still: the floor, mat or bed, the wall, and the furniture. */
import compact from 'lodash-es/compact';

import { bed } from './bed';
import { allBalls, flattened } from './bounds';
import { chair } from './chair';
import { fingersOnRail } from './fingers';
import { cornersOf, isScenery, type PlacedPadding } from './padding';
import { palmShadows } from './palmShadows';
import { polygon, type Scenery, slab } from './scenery';
import { support } from './support';
import type { Props } from '../../types/figure';
import { ball, type Ball } from '../body/bulk';
import { pointOnWall, towardWall, type Wall } from '../body/furniture';
import {
  ANKLE_HEIGHT,
  type Limb,
  pointAlong,
  pointOn,
  type Skeleton,
} from '../body/skeleton';
import { add, clamp, dot, subtract, vector, type Vector } from '../body/vector';
import type { Camera } from '../drawing/camera';
import { MAT, type Material, ROOM } from '../drawing/colour';
import { boxAround, circle, disc, type Disc } from '../drawing/outlines';
import { closed } from '../drawing/path';
import { joined } from '../lists';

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
  // The mat lies crosswise under a figure that sits wide. Otherwise only free limbs overhang it.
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

function wallPanel(
  camera: Camera,
  wall: Wall,
  balls: Ball[],
  bodies: Skeleton[]
): Scenery {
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
      ...palmShadows(camera, wall, bodies),
    ],
    inFront: [],
    extent: [...panel, ...end].map((corner) => disc(corner, -3)),
  };
}

interface Extras {
  /** For fingers that show over the chair's rail. */
  skin?: Material;
  padding?: PlacedPadding[];
  hasSparePillow?: boolean;
}

export function sceneryFor(
  props: Props,
  camera: Camera,
  bodies: Skeleton[],
  { skin, padding = [], hasSparePillow = false }: Extras = {}
): Scenery {
  const corners = joined(padding.map(cornersOf));
  const balls = joined(bodies.map(allBalls)).concat(corners);
  const [start] = bodies;
  const seat =
    props.chair && !props.support
      ? chair(camera, props, balls, start.pelvis.at)
      : undefined;
  const furniture = props.support ? support(camera, props) : seat;
  function ground(): Scenery {
    if (props.bed) {
      return bed(camera, balls, start, hasSparePillow);
    }
    return props.mat
      ? mat(camera, balls, start, props.wall)
      : shadow(camera, balls, furniture?.feet);
  }
  const pieces: Scenery[] = compact([
    props.wall && wallPanel(camera, props.wall, balls, bodies),
    props.mat && furniture && shadow(camera, [], furniture.feet),
    ground(),
    furniture,
    {
      behind: joined(padding.filter(isScenery).map(({ shapes }) => shapes)),
      inFront: skin && seat?.hidesHer ? fingersOnRail(props, camera, bodies, skin) : [],
      extent: flattened(camera, corners),
    },
  ]);
  return {
    behind: joined(pieces.map(({ behind }) => behind)),
    inFront: joined(pieces.map(({ inFront }) => inFront)),
    extent: joined(pieces.map(({ extent }) => extent)),
  };
}
