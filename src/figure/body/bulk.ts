/** The figure as a few balls: enough to tell what overlaps, touches or leaves the picture. */
import {
  HEEL,
  KNEE_RADIUS,
  type Limb,
  type LimbName,
  pointAlong,
  pointOn,
  type Skeleton,
  toesOf,
} from './skeleton';
import { between, type Vector } from './vector';

export interface Ball extends Vector {
  radius: number;
}

export type PartName = 'trunk' | 'head' | `${LimbName}.${'upper' | 'lower'}`;

/** Written out, because a name that is put together in each frame is slow to look up. */
export const LIMB_PARTS: Record<LimbName, Record<'upper' | 'lower', PartName>> = {
  leftLeg: { upper: 'leftLeg.upper', lower: 'leftLeg.lower' },
  rightLeg: { upper: 'rightLeg.upper', lower: 'rightLeg.lower' },
  leftArm: { upper: 'leftArm.upper', lower: 'leftArm.lower' },
  rightArm: { upper: 'rightArm.upper', lower: 'rightArm.lower' },
};

export const ball = ({ x, y, z }: Vector, radius: number): Ball => ({ x, y, z, radius });

type BallMaker = typeof ball;

function upperArm({ upper, lower }: Limb, ballAt: BallMaker): Ball[] {
  return [
    ballAt(between(upper.at, lower.at, 0.25), 4.5),
    ballAt(between(upper.at, lower.at, 0.6), 4),
    ballAt(lower.at, 3.2),
  ];
}

function forearm({ lower, end, curl }: Limb, ballAt: BallMaker): Ball[] {
  return [
    ballAt(between(lower.at, end.at, 0.3), 3.3),
    ballAt(between(lower.at, end.at, 0.65), 2.7),
    ballAt(end.at, 2),
    ballAt(pointAlong(end, -7), 1.9),
    ballAt(pointAlong(end, curl / 15 - 14), 1.5),
  ];
}

function thigh({ upper, lower }: Limb, ballAt: BallMaker): Ball[] {
  return [
    ballAt(between(upper.at, lower.at, 0.3), 7.5),
    ballAt(between(upper.at, lower.at, 0.65), 6.3),
    ballAt(lower.at, KNEE_RADIUS),
  ];
}

function shin(leg: Limb, ballAt: BallMaker): Ball[] {
  const toes = toesOf(leg);
  return [
    ballAt(between(leg.lower.at, leg.end.at, 0.33), 5),
    ballAt(between(leg.lower.at, leg.end.at, 0.7), 3.8),
    ballAt(pointOn(leg.end, HEEL.x, HEEL.y, HEEL.z), 3.1),
    ballAt(toes.at, 2),
    ballAt(pointOn(toes, 0, -1, 5), 1),
  ];
}

/** In the room, or in the picture if `ballAt` is a camera's `project`. */
export function bulkOf(body: Skeleton, ballAt = ball): Record<PartName, Ball[]> {
  // Flesh gives, so only the belly grows with the build.
  const { belly } = body.build;
  return {
    'rightLeg.upper': thigh(body.rightLeg, ballAt),
    'rightLeg.lower': shin(body.rightLeg, ballAt),
    'leftLeg.upper': thigh(body.leftLeg, ballAt),
    'leftLeg.lower': shin(body.leftLeg, ballAt),
    trunk: [
      ballAt(body.pelvis.at, 10),
      ballAt(pointOn(body.waist, 0, 5, belly * 0.65), 9 + belly * 0.25),
      ballAt(pointAlong(body.chest, 4), 9.5),
      ballAt(pointAlong(body.chest, 16), 9),
    ],
    head: [
      ballAt(pointOn(body.head, 0, 8, 0.5), 9.3),
      ballAt(pointOn(body.head, 0, 1, 4), 4),
    ],
    'rightArm.upper': upperArm(body.rightArm, ballAt),
    'rightArm.lower': forearm(body.rightArm, ballAt),
    'leftArm.upper': upperArm(body.leftArm, ballAt),
    'leftArm.lower': forearm(body.leftArm, ballAt),
  };
}
