/** Puts cushions, pillows and towels where the figure rests on them, at the right depth. */
import castArray from 'lodash-es/castArray';

import { PADDING, type PaddingBox, paddingShapes } from './paddingShapes';
import type {
  NamedPlacement,
  Padding,
  Placement,
  Props,
  Shape,
} from '../../types/figure';
import { type Ball, bulkOf, LIMB_PARTS, type PartName } from '../body/bulk';
import { surfaceUnder } from '../body/furniture';
import { boneUnder, landmarkAt, landmarkFacing, SITES } from '../body/landmarks';
import {
  about,
  compose,
  fromAxes,
  relative,
  rotate,
  turned,
  unrotate,
} from '../body/rotation';
import { type Bone, pointOn, type Skeleton } from '../body/skeleton';
import { add, fromPlace, scale, squareTo, subtract, type Vector } from '../body/vector';
import type { Camera } from '../drawing/camera';
import type { Insert } from '../drawing/patches';

export interface PlacedPadding extends PaddingBox {
  item: Padding['item'];
  /** The room between the floor or seat and the part of the figure above it. */
  gap?: number;
  /** For one that moves with the figure. */
  boneOn?: (body: Skeleton) => Bone;
  shapes: Shape[];
  /** The parts that are drawn over it. Without this, all of them are. */
  beneath?: PartName[];
  /** The parts of the limb that carries it, where it hides them. */
  above?: PartName[];
}

const NAMED: Record<NamedPlacement, Placement> = {
  underHead: { under: ['crown', 'leftTemple', 'rightTemple'] },
  underNeck: { under: 'nape' },
  underHips: { under: ['leftButtock', 'rightButtock', 'pelvicFloor'] },
  underKnees: { under: ['leftKnee', 'rightKnee', 'leftShin', 'rightShin'] },
  underHands: { under: ['leftWrist', 'rightWrist'] },
  betweenKnees: {
    on: 'rightInnerThigh',
    along: -16,
    offset: [5, 0, 0],
    turn: 20,
    size: 0.68,
  },
  behindBack: { against: 'lowerBack', along: 4 },
};

const LEAST_THICKNESS = { cushion: 8, pillow: 11, foldedTowel: 3, rolledTowel: 5 };

const within = ({ at, turn }: Bone, point: Vector): Vector =>
  unrotate(turn, subtract(point, at));

function middleOf(body: Skeleton, { under, against, on, offset }: Placement): Vector {
  const points = castArray(under ?? against ?? on ?? []).map((name) =>
    landmarkAt(body, name)
  );
  const middle = scale(
    points.reduce((sum, point) => add(sum, point)),
    1 / points.length
  );
  return offset ? add(middle, fromPlace(offset)) : middle;
}

type Fit = Pick<PlacedPadding, keyof PaddingBox | 'gap' | 'boneOn'>;

/** On the floor or the seat, and as thick as it must be to reach the figure. */
function fitUnder(
  item: Padding['item'],
  placement: Placement,
  body: Skeleton,
  props: Props
): Fit {
  const middle = middleOf(body, placement);
  const ground = surfaceUnder(middle, props);
  const turn = about(0, placement.turn ?? 0, 0);
  const undersides = castArray(placement.under ?? []).map((name) => {
    const point = landmarkAt(body, name);
    const reach = (one: Ball): number =>
      Math.hypot(one.x - point.x, one.y - point.y, one.z - point.z) - one.radius;
    const nearest = Object.values(bulkOf(body))
      .flat()
      .reduce((best, one) => (reach(one) < reach(best) ? one : best));
    return nearest.y - nearest.radius;
  });
  const gap = Math.max(0, Math.min(...undersides) - ground);
  const top = placement.height ?? gap + PADDING[item].give;
  const thickness = Math.max(top, LEAST_THICKNESS[item]);
  // One that is pressed flat is drawn a little low, so that the figure is still on top of it.
  const y = ground + top / 2 + (thickness - top) / 4;
  return {
    bone: { at: { ...middle, y }, turn },
    thickness,
    gap: placement.height ? undefined : gap,
  };
}

/** Flat against the skin, with its length across the bone. */
function fitAgainst(item: Padding['item'], placement: Placement, body: Skeleton): Fit {
  const [name] = castArray(placement.against ?? placement.on ?? []);
  const thickness = placement.height ?? PADDING[item].thickness;
  const carrier = boneUnder(body, name);
  const facing = landmarkFacing(body, name);
  const along = squareTo(rotate(carrier.turn, 0, 1, 0), facing);
  const skin = add(middleOf(body, placement), along, placement.along ?? 0);
  const bone = {
    at: add(skin, facing, thickness / 2 - PADDING[item].give),
    turn: turned(fromAxes(along, facing), 0, 90 + (placement.turn ?? 0), 0),
  };
  const { x, y, z } = within(carrier, bone.at);
  const turn = relative(carrier.turn, bone.turn);
  function boneOn(moved: Skeleton): Bone {
    const now = boneUnder(moved, name);
    return { at: pointOn(now, x, y, z), turn: compose(now.turn, turn) };
  }
  return { bone, thickness, boneOn: placement.on && boneOn };
}

/**
 * A part covers the padding if it lies on the face that the viewer sees, or is beside it and
 * nearer. Only where they overlap in the picture does it count either way.
 */
function partsOver(
  item: Padding['item'],
  { bone, thickness }: Fit,
  body: Skeleton,
  camera: Camera
): PartName[] | undefined {
  const { halfWidth, halfDepth } = PADDING[item];
  const near = unrotate(bone.turn, camera.near);
  function frontness(one: Ball): number {
    // Scaled so that the padding, swollen by the ball, is a sphere of radius 1.
    const squashed = ({ x, y, z }: Vector): number[] => [
      x / (halfWidth + one.radius),
      y / (thickness / 2 + one.radius),
      z / (halfDepth + one.radius),
    ];
    const local = within(bone, one);
    const place = squashed(local);
    const sight = squashed(near);
    const depth =
      place.reduce((sum, length, axis) => sum + length * sight[axis], 0) /
      Math.hypot(...sight);
    const overlaps = Math.hypot(...place) ** 2 - depth ** 2 < 1.3;
    const isOnFace =
      Math.abs(local.y) > thickness / 4 &&
      Math.abs(local.x) < halfWidth &&
      Math.abs(local.z) < halfDepth + one.radius;
    return overlaps ? Math.sign(isOnFace ? local.y * near.y : depth) : 0;
  }
  const parts = Object.entries(bulkOf(body)).map(([name, balls]) => ({
    name: name as PartName,
    votes: balls.map(frontness),
  }));
  const over = parts.filter(({ votes }) => votes.includes(1));
  const hidesAny = parts.some((part) => part.votes.includes(-1) && !over.includes(part));
  return hidesAny ? over.map(({ name }) => name) : undefined;
}

/** `bodyAfter` gives the figure at the end of a written step. */
export function placePadding(
  { item, placement: written }: Padding,
  bodyAfter: (step: number) => Skeleton,
  camera: Camera,
  props: Props
): PlacedPadding {
  const placement = typeof written === 'string' ? NAMED[written] : written;
  const body = bodyAfter(placement.step ?? 1);
  const fit = {
    ...(placement.under
      ? fitUnder(item, placement, body, props)
      : fitAgainst(item, placement, body)),
    size: placement.size,
  };
  const over = partsOver(item, fit, body, camera);
  const carrier = placement.on && SITES[castArray(placement.on)[0]].limb;
  return {
    item,
    ...fit,
    shapes: paddingShapes(item, camera, fit),
    // The neck and the hair behind it are drawn with the trunk.
    beneath: over?.includes('head') ? [...over, 'trunk'] : over,
    above:
      over &&
      carrier &&
      Object.values(LIMB_PARTS[carrier]).filter((name) => !over.includes(name)),
  };
}

/** One that stays put behind the whole figure is drawn once, with the scenery. */
export const isScenery = ({ beneath, boneOn }: PlacedPadding): boolean =>
  !beneath && !boneOn;

export function paddingInsert(
  padding: PlacedPadding,
  body: Skeleton,
  camera: Camera
): Insert {
  const { item, thickness, size, boneOn, beneath, above, shapes } = padding;
  return {
    beneath,
    above,
    shapes: boneOn
      ? paddingShapes(item, camera, { bone: boneOn(body), thickness, size })
      : shapes,
  };
}

export function cornersOf({ item, bone, thickness, size = 1 }: PlacedPadding): Ball[] {
  const { halfWidth, halfDepth } = PADDING[item];
  const radius = Math.min(thickness / 2, 3);
  return [1, -1].flatMap((x) =>
    [1, -1].map((z) => ({
      ...pointOn(
        bone,
        x * (halfWidth * size - radius),
        0,
        z * (halfDepth * size - radius)
      ),
      radius,
    }))
  );
}
