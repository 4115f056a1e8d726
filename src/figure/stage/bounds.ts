/** The room that the figure takes up. */
import { ball, type Ball, bulkOf } from '../body/bulk';
import { pointOn, type Skeleton } from '../body/skeleton';
import type { Camera } from '../drawing/camera';
import type { Disc } from '../drawing/outlines';
import { joined } from '../lists';

/** Room for the fullest of the hairstyles. */
export const hairBall = ({ head }: Skeleton): Ball => ball(pointOn(head, 0, 16.5, -6), 8);

function ballsOf(body: Skeleton): Ball[] {
  const joints = [
    ball(body.leftArm.upper.at, 5),
    ball(body.rightArm.upper.at, 5),
    ball(body.leftLeg.upper.at, 9.5),
    ball(body.rightLeg.upper.at, 9.5),
  ];
  return joined(Object.values(bulkOf(body))).concat(joints, [hairBall(body)]);
}

/** The scenery, the arrows and the crop all ask about the same bodies. */
const BALLS = new WeakMap<Skeleton, Ball[]>();

export function allBalls(body: Skeleton): Ball[] {
  const balls = BALLS.get(body) ?? ballsOf(body);
  BALLS.set(body, balls);
  return balls;
}

export function flattened(camera: Camera, balls: Ball[]): Disc[] {
  return balls.map((one) => camera.project(one, one.radius));
}
