/** How a hand lies on what it touches: the angle of its wrist, and how far its fingers close. */
import type { Landmark } from '../../types/figure';
import { boneUnder, placeOf, SITES } from '../body/landmarks';
import { fromAxes, rotate, type Rotation, turned, unrotate } from '../body/rotation';
import type { PartSkeleton } from '../body/skeleton';
import {
  angleBetween,
  clamp,
  cross,
  dot,
  RADIANS,
  scale,
  type Sign,
  squareTo,
  unit,
  vector,
  type Vector,
} from '../body/vector';

/** From 0, flat, to 1, a fist. */
export const GRIPS = { relaxed: 0.15, interlaced: 0.12, clasped: 0.8 };

/** The degrees that a wrist bends with no weight on it. */
const EASY_WRIST = { back: 55, forward: 35, sideways: 24 };

export function handTurn(fingers: Vector, palm: Vector, side: Sign): Rotation {
  return fromAxes(scale(squareTo(palm, fingers), -side), scale(fingers, -1));
}

/** Tips a hand towards the line of its forearm, by as little as leaves the wrist at ease. */
export function withEasyWrist(hand: Rotation, forearm: Vector, side: Sign): Rotation {
  const actual = unrotate(hand, forearm);
  const { back, forward, sideways } = EASY_WRIST;
  const bend = clamp(
    Math.atan2(actual.x * side, -actual.y),
    -back * RADIANS,
    forward * RADIANS
  );
  const lean = clamp(
    Math.asin(clamp(actual.z, -1, 1)),
    -sideways * RADIANS,
    sideways * RADIANS
  );
  const easy = vector(
    Math.sin(bend) * Math.cos(lean) * side,
    -Math.cos(bend) * Math.cos(lean),
    Math.sin(lean)
  );
  const { x, y, z } = scale(unit(cross(easy, actual)), angleBetween(easy, actual));
  return turned(hand, x, y, z);
}

/** The grip that wraps the fingers round something of radius 1 cm, if they could. */
const WRAP = 1.9;
/** These are round every way, with this radius. Any other landmark is round about its bone. */
const BALLS: Partial<Record<string, number>> = {
  crown: 10,
  forehead: 10,
  backOfHead: 10,
  Temple: 13,
  chin: 12,
  Shoulder: 6.5,
  Elbow: 5,
  Knee: 7,
  Heel: 5,
  Toes: 4,
};

/** Fingers lie flat along a limb, and close round it as far as they point across it. */
export function gripOn(landmark: Landmark, body: PartSkeleton, hand: Rotation): number {
  const site = SITES[landmark];
  const ball = BALLS[site.name];
  if (ball) {
    return WRAP / ball;
  }
  const { turn } = boneUnder(body, landmark);
  const isFoot = site.bone === 'end' && site.limb?.endsWith('Leg');
  const { x, z } = placeOf(site, body.build);
  const radius = isFoot ? 4.5 : Math.max(3.2, Math.hypot(x, z)) * (site.limb ? 1 : 1.6);
  const along = dot(
    rotate(hand, 0, 1, 0),
    isFoot ? rotate(turn, 0, 0, 1) : rotate(turn, 0, 1, 0)
  );
  return Math.max(0.06, (WRAP / radius) * (1 - along * along));
}
