/** Boxes round parts of the picture. */
import { ball, type Ball, bulkOf } from '../body/bulk';
import { pointOn, type Skeleton } from '../body/skeleton';
import { type Camera, project } from '../drawing/camera';
import { disc, type Disc } from '../drawing/outlines';

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function boxAround(discs: Disc[]): Box {
  return {
    left: Math.min(...discs.map(({ x, radius }) => x - radius)),
    top: Math.min(...discs.map(({ y, radius }) => y - radius)),
    right: Math.max(...discs.map(({ x, radius }) => x + radius)),
    bottom: Math.max(...discs.map(({ y, radius }) => y + radius)),
  };
}

/** Room for the fullest of the hairstyles. */
export const hairBall = ({ head }: Skeleton): Ball => ball(pointOn(head, 0, 16.5, -6), 8);

export function allBalls(body: Skeleton): Ball[] {
  const joints = [
    ...[body.leftArm, body.rightArm].map(({ upper }) => ball(upper.at, 5)),
    ...[body.leftLeg, body.rightLeg].map(({ upper }) => ball(upper.at, 9.5)),
  ];
  return [...Object.values(bulkOf(body)).flat(), ...joints, hairBall(body)];
}

export function flattened(camera: Camera, balls: Ball[]): Disc[] {
  return balls.map((one) => disc(project(camera, one), one.radius));
}
