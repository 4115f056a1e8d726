/** The shadow that gathers where the figure touches the floor, the mat or the seat. */
import { lruMemoize } from '@reduxjs/toolkit';
import memoize from 'lodash-es/memoize';

import type { Camera } from './camera';
import { SHADOW } from './colour';
import { circle, disc, gap, heading } from './outlines';
import type { Patch, Posed } from './patches';
import { closed, type Point, UNITS } from './path';
import { type BoneView, viewOf } from './views';
import type { Gradient, Props } from '../../types/figure';
import { ball, type Ball } from '../body/bulk';
import { CHAIR, chairBone, surfaceUnder } from '../body/furniture';
import { about, unrotate } from '../body/rotation';
import { BALL, HEEL, pointOn, type Skeleton } from '../body/skeleton';
import { between, clamp, subtract, vector } from '../body/vector';

/** A level surface, which reaches `half` each way from its bone. */
interface Ground {
  view: BoneView;
  half: number;
}

/** A part of the body, as a ball at each end. */
type Caster = [Ball, Ball];

const along = (length: number, from: number, to: number): Caster => [
  ball(vector(0, 0, 0), from),
  ball(vector(0, -length, 0), to),
];

const CASTERS = {
  hips: [ball(vector(7, 0, -1), 10), ball(vector(-7, 0, -1), 10)],
  back: along(-18, 11, 11.5),
  chest: along(-15, 11, 12),
  head: along(-9, 6, 9),
  forearm: along(24, 3, 2),
  hand: along(13, 2.6, 3.2),
  thigh: along(41, 9, 5),
  shin: along(39, 5, 3.2),
  foot: [ball(HEEL, 3.1), ball(vector(0, BALL.y, 14), 3.8)],
} satisfies Record<string, Caster>;

/** A part that is further above the ground than this has no shadow of its own. */
const TOUCHING = 2.5;
const RIM = 1.3;
const ROUND_END = [
  { ahead: 0.3, aside: 1 },
  { ahead: 1, aside: 0.5 },
  { ahead: 1, aside: -0.5 },
  { ahead: 0.3, aside: -1 },
];
/** The trunk's soft shadow has faded away once the hips are this high. */
const SOFT_REACH = 70;
const SOFT_LEVELS = 12;

const softStops = memoize((level: number): Gradient['stops'] =>
  [
    { offset: 0.3, opacity: 0.2 },
    { offset: 0.7, opacity: 0.08 },
    { offset: 1, opacity: 0 },
  ].map(({ offset, opacity }) => ({
    offset,
    colour: SHADOW,
    opacity: (opacity * level) / SOFT_LEVELS,
  }))
);

const groundsOf = lruMemoize((camera: Camera, props: Props) => {
  const floor = {
    view: viewOf(camera, { at: vector(0, 0, 0), turn: about(0, 0, 0) }),
    half: Infinity,
  };
  const chair = props.chair && chairBone(props);
  const top = chair && { at: pointOn(chair, 0, CHAIR.seat - 1, 0), turn: chair.turn };
  return {
    floor,
    seat: top ? { view: viewOf(camera, top), half: CHAIR.half - 1.5 } : floor,
  };
});

/** The radius at which just a rim of shadow shows below a part. More would make it seem to hover. */
function spread(radius: number, { near, down }: BoneView): number {
  return Math.min(radius + 2.5, (RIM + radius * (1 + down.y)) / Math.max(near.y, 0.01));
}

/** `low` and `high` give each end's gap above the ground as their y. */
function contactOf({ view, half }: Ground, low: Ball, high: Ball): string {
  const end =
    high.y > TOUCHING
      ? between(low, high, ((TOUCHING - low.y) / (high.y - low.y)) ** 1.5)
      : high;
  const { x, y: z } = heading({ x: low.x, y: low.z }, { x: end.x, y: end.z });
  // It shrinks away as the part lifts.
  const size = Math.min(1, (TOUCHING - low.y) / 1.5);
  const far = spread(high.radius, view) * size;
  const near = -spread(low.radius, view) * size;
  const points = new Array<Point>(2 * ROUND_END.length);
  for (let index = 0; index < points.length; index++) {
    const isFar = index < ROUND_END.length;
    const { ahead, aside } = ROUND_END[index % ROUND_END.length];
    const centre = isFar ? end : low;
    const radius = isFar ? far : near;
    const atX = centre.x + (x * ahead + z * aside) * radius;
    const atZ = centre.z + (z * ahead - x * aside) * radius;
    points[index] =
      half === Infinity
        ? view.at(atX, 0, atZ)
        : view.at(clamp(atX, -half, half), 0, clamp(atZ, -half, half));
  }
  return closed(points);
}

function over({ view, half }: Ground, { bone }: BoneView, end: Ball): Ball {
  const point = pointOn(bone, end.x, end.y, end.z);
  const { x, y, z } =
    half === Infinity ? point : unrotate(view.bone.turn, subtract(point, view.bone.at));
  return { x, y: y - end.radius, z, radius: end.radius };
}

/** A bone that keeps still keeps its view, and so its shadow. */
const KEPT = new WeakMap<BoneView, { ground: Ground; path: string }>();

function shadowOf(view: BoneView, caster: Caster, ground: Ground): string {
  const kept = KEPT.get(view);
  if (kept?.ground === ground) {
    return kept.path;
  }
  const from = over(ground, view, caster[0]);
  const to = over(ground, view, caster[1]);
  if (from.y > TOUCHING && to.y > TOUCHING) {
    return '';
  }
  const path = from.y < to.y ? contactOf(ground, from, to) : contactOf(ground, to, from);
  KEPT.set(view, { ground, path });
  return path;
}

/** A blurred oval on the floor, under the trunk from the hips to the neck. */
function softShadow({ pelvis, neck }: Skeleton, { view }: Ground): Patch {
  const middle = between(pelvis.at, neck.at, 0.45);
  const from = { x: pelvis.at.x, y: pelvis.at.z };
  const to = { x: neck.at.x, y: neck.at.z };
  const { x, y: z } = heading(from, to);
  const long = Math.max(30, 21 + gap(from, to) / 2);
  const centre = view.at(middle.x, 0, middle.z);
  const ahead = view.at(x * long, 0, z * long);
  const aside = view.at(z * 30, 0, -x * 30);
  const matrix = [ahead.x, ahead.y, aside.x, aside.y, centre.x, centre.y].map((length) =>
    Math.round(length * UNITS)
  ) as Gradient['matrix'];
  const level = Math.round(
    clamp(1.2 * (1 - pelvis.at.y / SOFT_REACH), 0, 1) * SOFT_LEVELS
  );
  return {
    d: closed(circle(disc(centre, long))),
    fill: SHADOW,
    gradient: { matrix, stops: softStops(level) },
  };
}

export function drawShadow({ body, camera, views, props }: Posed): Patch[] {
  const { floor, seat } = groundsOf(camera, props);
  const underHips = surfaceUnder(body.pelvis.at, props) ? seat : floor;
  const isLow = body.pelvis.at.y < SOFT_REACH;
  const isDown = body.pelvis.at.y < (props.chair ? CHAIR.seat : SOFT_REACH);
  let d = isLow ? shadowOf(views.pelvis, CASTERS.hips, underHips) : '';
  if (isDown) {
    d +=
      shadowOf(views.waist, CASTERS.back, floor) +
      shadowOf(views.chest, CASTERS.chest, floor) +
      shadowOf(views.head, CASTERS.head, floor);
  }
  for (let side = 0; side < 2; side++) {
    const arm = side ? views.leftArm : views.rightArm;
    const leg = side ? views.leftLeg : views.rightLeg;
    d += shadowOf(leg.end, CASTERS.foot, floor);
    d += isLow ? shadowOf(leg.upper, CASTERS.thigh, underHips) : '';
    if (isDown) {
      d +=
        shadowOf(leg.lower, CASTERS.shin, floor) +
        shadowOf(arm.lower, CASTERS.forearm, floor) +
        shadowOf(arm.end, CASTERS.hand, floor);
    }
  }
  const contact = { d, fill: SHADOW, opacity: 0.11, isDetail: true };
  return isDown && camera.near.y > 0 ? [softShadow(body, floor), contact] : [contact];
}
