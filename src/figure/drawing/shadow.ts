/** The shadow that gathers where the figure touches the floor, the mat or the seat. */
import { lruMemoize } from '@reduxjs/toolkit';

import type { Camera } from './camera';
import { SHADOW } from './colour';
import { heading } from './outlines';
import type { Patch, Posed } from './patches';
import { closed } from './path';
import { type BoneView, viewOf } from './views';
import type { Props } from '../../types/figure';
import { ball, type Ball } from '../body/bulk';
import { CHAIR, chairBone, surfaceUnder } from '../body/furniture';
import { about, unrotate } from '../body/rotation';
import { BALL, HEEL, pointOn } from '../body/skeleton';
import { between, clamp, subtract, vector, type Vector } from '../body/vector';

/** A level surface, which reaches `half` each way from its bone. */
interface Ground {
  view: BoneView;
  half: number;
}

/** A part of the body, as a ball at each end. */
type Caster = [Ball, Ball];
/** A pale wide shadow, and a narrow one over it. */
type Shadow = Record<'wide' | 'narrow', string>;

const down = (length: number, from: number, to: number): Caster => [
  ball(vector(0, 0, 0), from),
  ball(vector(0, -length, 0), to),
];
const across = (x: number, y: number, radius: number): Caster => [
  ball(vector(x, y, -1), radius),
  ball(vector(-x, y, -1), radius),
];

const CASTERS = {
  hips: across(7, 0, 10),
  waist: down(-18, 11, 11.5),
  chest: across(8, 14, 9),
  head: down(-9, 6, 9),
  upperArm: down(28, 4.5, 3),
  forearm: down(24, 3, 2),
  hand: down(13, 2.6, 3.2),
  thigh: down(41, 9, 5),
  shin: down(39, 5, 3.2),
  foot: [ball(HEEL, 3.1), ball(vector(0, BALL.y, 14), 3.8)],
} satisfies Record<string, Caster>;

/** A part that is further above the ground than this casts none. */
const REACH = { wide: 10, narrow: 4 };
const NO_SHADOW: Shadow = { wide: '', narrow: '' };
/** The corners of a rounded end: ahead and aside, in radii. */
const END = [
  [0.3, 1],
  [1.3, 0],
  [0.3, -1],
];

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

/** `low` and `high` give each end's gap above the ground as their y. */
function pool(
  { view, half }: Ground,
  low: Ball,
  high: Ball,
  reach: number,
  margin: number
): string {
  if (low.y >= reach) {
    return '';
  }
  const end =
    high.y > reach ? between(low, high, (reach - low.y) / (high.y - low.y)) : high;
  const { x, y: z } = heading({ x: low.x, y: low.z }, { x: end.x, y: end.z });
  const points = [];
  for (let way = 1; way >= -1; way -= 2) {
    const centre: Vector = way > 0 ? end : low;
    const radius =
      way *
      ((way > 0 ? high : low).radius + margin) *
      Math.sqrt(clamp(1 - centre.y / reach, 0, 1));
    for (let index = 0; index < END.length; index++) {
      const ahead = END[index][0] * radius;
      const aside = END[index][1] * radius;
      points.push(
        view.at(
          clamp(centre.x + x * ahead + z * aside, -half, half),
          0,
          clamp(centre.z + z * ahead - x * aside, -half, half)
        )
      );
    }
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
const KEPT = new WeakMap<BoneView, Shadow & { ground: Ground }>();

function shadowOf(view: BoneView, caster: Caster, ground: Ground): Shadow {
  if (view.bone.at.y - ground.view.bone.at.y > REACH.wide + 46) {
    return NO_SHADOW;
  }
  const kept = KEPT.get(view);
  if (kept?.ground === ground) {
    return kept;
  }
  const from = over(ground, view, caster[0]);
  const to = over(ground, view, caster[1]);
  const low = from.y < to.y ? from : to;
  const high = low === from ? to : from;
  const shadow = {
    wide: pool(ground, low, high, REACH.wide, 3.8),
    narrow: pool(ground, low, high, REACH.narrow, 1.6),
    ground,
  };
  KEPT.set(view, shadow);
  return shadow;
}

export function drawShadow({ body, camera, views, props }: Posed): Patch[] {
  const { floor, seat } = groundsOf(camera, props);
  const underHips = surfaceUnder(body.pelvis.at, props) ? seat : floor;
  const shadows = [
    shadowOf(views.pelvis, CASTERS.hips, underHips),
    shadowOf(views.waist, CASTERS.waist, floor),
    shadowOf(views.chest, CASTERS.chest, floor),
    shadowOf(views.head, CASTERS.head, floor),
  ];
  for (let side = 0; side < 2; side++) {
    const arm = side ? views.leftArm : views.rightArm;
    const leg = side ? views.leftLeg : views.rightLeg;
    shadows.push(
      shadowOf(arm.upper, CASTERS.upperArm, floor),
      shadowOf(arm.lower, CASTERS.forearm, floor),
      shadowOf(arm.end, CASTERS.hand, floor),
      shadowOf(leg.upper, CASTERS.thigh, underHips),
      shadowOf(leg.lower, CASTERS.shin, floor),
      shadowOf(leg.end, CASTERS.foot, floor)
    );
  }
  return [
    {
      d: shadows.map(({ wide }) => wide).join(''),
      fill: SHADOW,
      opacity: 0.07,
      isDetail: true,
    },
    { d: shadows.map(({ narrow }) => narrow).join(''), fill: SHADOW, opacity: 0.11 },
  ];
}
