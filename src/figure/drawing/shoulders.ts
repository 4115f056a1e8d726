/** Draws the parts of the top that move with the shoulders. */
import { sleeveRoot } from './arm';
import { stroke } from './contours';
import {
  asideOf,
  beside,
  capsule,
  disc,
  type Disc,
  gap,
  heading,
  partWay,
} from './outlines';
import type { Posed } from './patches';
import { closed, open, type Point } from './path';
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

/** How far an arm points out to its own side, from -1 to 1. */
function outOf({ right, down, near }: BoneView, arm: BoneView, side: Sign): number {
  return -side * (arm.right.y * right.x + arm.down.y * down.x + arm.near.y * near.x);
}

/** How much larger than the arm the ball of a shoulder is, while that arm hangs. */
const ROUNDING = 3.8;

/** It touches the sleeve's outer edge from inside, so the two share one long curve. */
function shoulderBall(
  chest: BoneView,
  arm: BoneView,
  root: Disc,
  side: Sign,
  lift: number
): Disc {
  const { right, down } = chest;
  const out = outOf(chest, arm, side);
  const hanging = alignment(arm, chest);
  // Under an arm that is seen out to the side, the ball would be a lump in the armpit.
  const seemsOut = -side * (arm.right.y * right.x + arm.down.y * down.x);
  const extra =
    ROUNDING *
    clamp(1.3 - Math.max(Math.abs(out) * 1.7, seemsOut * (4 - 2.3 * hanging)), 0, 1) *
    clamp(0.55 + hanging * 0.5 - Math.max(0, lift) * 0.09, 0, 1);
  const seen = extra * Math.hypot(right.x, down.x);
  // The sine and cosine of how far above the side of the sleeve the two touch.
  const below = clamp(out + 0.7 * (1 - hanging), 0, 0.8);
  const inward = Math.sqrt(1 - below * below) * extra * side;
  return {
    x: root.x - right.x * inward - right.y * below * seen,
    y: root.y - down.x * inward - down.y * below * seen,
    radius: root.radius + seen,
  };
}

/** One edge of a sleeve: 1 is its left as it runs in the picture. */
interface SleeveEdge {
  root: Disc;
  hem: Disc;
  edge: number;
}

/** Rounds the corner between the trunk at `from` and a sleeve, which meet `ahead` of its root. */
function hollow(from: Point, { root, hem, edge }: SleeveEdge, ahead: number): string {
  const along = heading(root, hem);
  const corner = beside(root, along, ahead, root.radius * edge);
  const { x, y } = heading(from, corner);
  const openness =
    clamp((x * along.x + y * along.y) * 1.4 + 1, 0, 1) *
    clamp(gap(root, hem) / 2 - 1.3, 0, 1);
  const to = partWay(corner, beside(hem, along, 0, hem.radius * edge), openness);
  if (!openness || asideOf(corner, heading(corner, to), from) * edge < 0) {
    return '';
  }
  const inside = beside(corner, heading(from, to), 0, -2 * edge);
  const points = [from, corner, to, to, inside];
  return open(edge > 0 ? points : points.reverse());
}

/** The slope from the neck and the flank from the ribs, which both run on into the sleeve. */
export function shoulder({ views, guide: { build } }: Posed, side: Sign): string {
  const { chest } = views;
  const arm = armOn(views, side);
  const root = sleeveRoot(arm, chest, build, side);
  const lift = liftOf(views, side);
  const rise = lift * 0.42 + build.neck * 0.8;
  const neck = chest.at(
    (5.1 + build.neck * 1.7 - rise * 0.9) * side,
    22.2 + rise,
    -1.9 - build.back / 2,
    4
  );
  const ribs = chest.at((7.2 + build.ribs) * side, 7.5, 1.2 + build.bust * 0.4, 5.1);
  const hanging = alignment(arm, chest);
  const ball = shoulderBall(chest, arm, root, side, lift);
  const raised = clamp(0.35 - hanging, 0.35, 1);
  // Under an arm that is out to the side, the flank narrows and leaves an armpit.
  const fullness = clamp(1 - outOf(chest, arm, side) * 1.6, raised, 1);
  const flank = disc(
    partWay(arm.origin, ball, fullness * fullness),
    ball.radius * fullness
  );
  const path =
    closed(capsule(neck, ball)) + (hanging > 0.93 ? '' : closed(capsule(ribs, flank)));
  const faceOn = Math.abs(chest.near.z) - 0.4;
  if (faceOn < 0) {
    return path;
  }
  const up = heading(chest.origin, views.neck.origin);
  const edge = Math.sign(chest.near.z) * -side;
  const hem = arm.at(0, -2 - Math.min(faceOn * 25, 7), 0, 4 + build.arms);
  return (
    path +
    hollow(
      beside(neck, up, 3.8, -edge),
      { root, hem, edge },
      raised * raised * 3.4 + 0.35
    ) +
    hollow(beside(ribs, up, 0, -ribs.radius * edge), { root, hem, edge: -edge }, -1.5)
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
