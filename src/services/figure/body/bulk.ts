/** Her body as a few balls: enough to tell what overlaps, touches or leaves the picture. */
import {
  HEEL,
  KNEE_RADIUS,
  type Limb,
  type LimbName,
  pointOn,
  type Skeleton,
  toesOf,
} from './skeleton';
import { between, type Vector } from './vector';

export interface Ball extends Vector {
  radius: number;
}

export type PartName = 'trunk' | 'head' | `${LimbName}.${'upper' | 'lower'}`;

export const ball = ({ x, y, z }: Vector, radius: number): Ball => ({ x, y, z, radius });

function upperArm({ upper, lower }: Limb): Ball[] {
  return [
    ball(between(upper.at, lower.at, 0.25), 4.5),
    ball(between(upper.at, lower.at, 0.6), 4),
    ball(lower.at, 3.2),
  ];
}

function forearm({ lower, end }: Limb): Ball[] {
  return [
    ball(between(lower.at, end.at, 0.3), 3.3),
    ball(between(lower.at, end.at, 0.65), 2.7),
    ball(end.at, 2),
    ball(pointOn(end, 0, -7, 0), 1.9),
    ball(pointOn(end, 0, -14, 0), 1.5),
  ];
}

function thigh({ upper, lower }: Limb): Ball[] {
  return [
    ball(between(upper.at, lower.at, 0.3), 7.5),
    ball(between(upper.at, lower.at, 0.65), 6.3),
    ball(lower.at, KNEE_RADIUS),
  ];
}

function shin(leg: Limb): Ball[] {
  const toes = toesOf(leg);
  return [
    ball(between(leg.lower.at, leg.end.at, 0.33), 5),
    ball(between(leg.lower.at, leg.end.at, 0.7), 3.8),
    ball(pointOn(leg.end, HEEL.x, HEEL.y, HEEL.z), 3.1),
    ball(toes.at, 2),
    ball(pointOn(toes, 0, -1, 5), 1),
  ];
}

export function bulkOf(body: Skeleton): Record<PartName, Ball[]> {
  return {
    'rightLeg.upper': thigh(body.rightLeg),
    'rightLeg.lower': shin(body.rightLeg),
    'leftLeg.upper': thigh(body.leftLeg),
    'leftLeg.lower': shin(body.leftLeg),
    trunk: [
      ball(body.pelvis.at, 10),
      ball(pointOn(body.waist, 0, 5, 0), 9),
      ball(pointOn(body.chest, 0, 4, 0), 9.5),
      ball(pointOn(body.chest, 0, 16, 0), 9),
    ],
    head: [
      ball(pointOn(body.head, 0, 8, 0.5), 9.3),
      ball(pointOn(body.head, 0, 1, 4), 4),
    ],
    'rightArm.upper': upperArm(body.rightArm),
    'rightArm.lower': forearm(body.rightArm),
    'leftArm.upper': upperArm(body.leftArm),
    'leftArm.lower': forearm(body.leftArm),
  };
}
