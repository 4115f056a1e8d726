/** Draws the parts of the top that move with the shoulders. */
import { SLEEVE_ROOT, sleeveRadius } from './arm';
import { stroke } from './contours';
import { asideOf, beside, capsule, type Disc, heading } from './outlines';
import type { Posed } from './patches';
import { closed, open, type Point } from './path';
import { courseOf } from './profiles';
import { alignment, type BoneView, type Views } from './views';
import { SHOULDER } from '../body/trunk';
import { clamp, type Sign } from '../body/vector';

function armOn({ leftArm, rightArm }: Views, side: Sign): BoneView {
  return (side > 0 ? leftArm : rightArm).upper;
}

/** How far a shoulder is above its place at rest. */
export function liftOf(views: Views, side: Sign): number {
  const { origin, right, down, near } = views.chest;
  const { x, y, z } = armOn(views, side).origin;
  return (
    (x - origin.x) * right.y +
    (y - origin.y) * down.y +
    (z - origin.z) * near.y -
    SHOULDER.y
  );
}

/** How much larger than the arm the ball of a shoulder is, while that arm hangs. */
const ROUNDING = 3.8;

/** It touches the sleeve's outer edge from inside, so the two share one long curve. */
function shoulderBall(chest: BoneView, arm: BoneView, radius: number, side: Sign): Disc {
  const out =
    -side *
    (arm.right.y * chest.right.x + arm.down.y * chest.down.x + arm.near.y * chest.near.x);
  const level = Math.sqrt(Math.max(0, 1 - out * out));
  const hanging = alignment(arm, chest);
  const faceOn = Math.hypot(chest.right.x, chest.down.x);
  const extra = ROUNDING * level * clamp(1 + hanging * 2, 0, 1) * clamp(1 + out, 0, 1);
  const onArm = arm.at(0, -SLEEVE_ROOT - extra * faceOn * 0.35, 0);
  const drop = Math.max(0, out) + level - Math.max(0, hanging);
  const inset = chest.at(-extra * level * side, -extra * faceOn * Math.min(drop, 1), 0);
  return {
    x: onArm.x + inset.x - chest.origin.x,
    y: onArm.y + inset.y - chest.origin.y,
    radius: radius + extra * faceOn,
  };
}

/** Fills the corner between the trunk at `from` and one edge of a raised sleeve. */
function hollow(
  from: Point,
  arm: BoneView,
  radius: number,
  edge: number,
  length: number
): string {
  const along = courseOf(arm);
  const root = arm.at(0, -SLEEVE_ROOT, 0);
  const corner = beside(root, along, 0, radius * edge);
  const { x, y } = heading(from, corner);
  const openness = clamp((x * along.x + y * along.y) * 2 + 1.2, 0, 1);
  if (!openness || asideOf(corner, along, from) * edge < 0) {
    return '';
  }
  const end = arm.at(0, -SLEEVE_ROOT - length * openness, 0);
  const onSleeve = beside(end, along, 0, radius * edge);
  const points = [from, corner, onSleeve, onSleeve, end, root];
  return open(edge > 0 ? points : points.reverse());
}

/** The slope from the neck and the flank from the ribs, which both run on into the sleeve. */
export function shoulder({ views, guide: { build } }: Posed, side: Sign): string {
  const { chest } = views;
  const arm = armOn(views, side);
  const radius = sleeveRadius(build);
  const rise = liftOf(views, side) * 0.5 + build.neck * 0.8;
  const neck = chest.at((4.4 + build.neck) * side, 22.7 + rise, -2.2 - build.back / 2, 4);
  const ribs = chest.at((7 + build.ribs) * side, 6, -1, 5.2);
  const path =
    closed(capsule(neck, shoulderBall(chest, arm, radius, side))) +
    closed(capsule(ribs, arm.at(0, -SLEEVE_ROOT, 0, radius - 0.1)));
  const faceOn = Math.abs(chest.near.z) - 0.35;
  if (faceOn < 0) {
    return path;
  }
  const up = heading(chest.origin, views.neck.origin);
  const upperEdge = Math.sign(chest.near.z) * -side;
  const length = Math.min(faceOn * 25, 8);
  return (
    path +
    hollow(beside(neck, up, 3.7, -1.5 * upperEdge), arm, radius, upperEdge, length) +
    hollow(beside(ribs, up, 0, -ribs.radius * upperEdge), arm, radius, -upperEdge, length)
  );
}

/** The shoulder blades go with the shoulders, and show that this is the figure's back. */
export function blade(views: Views, side: Sign): string {
  const { chest } = views;
  const facing = chest.near.x * side * 0.5 - chest.near.z - 0.55;
  if (facing < 0) {
    return '';
  }
  const joint = armOn(views, side).origin;
  const rest = chest.at(SHOULDER.x * side, SHOULDER.y, SHOULDER.z);
  const points = [
    chest.at(5.4 * side, 19, -7),
    chest.at(3.4 * side, 11.5, -8),
    chest.at(8.2 * side, 9, -7),
  ];
  return stroke(
    points.map(({ x, y }) => ({
      x: x + joint.x - rest.x,
      y: y + (joint.y - rest.y) / 2,
    })),
    Math.min(facing * 3, 0.6)
  );
}
