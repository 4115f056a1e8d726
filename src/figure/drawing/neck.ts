/** Draws the neck, and the skin inside the neckline. */
import { type Shaded, stroke } from './contours';
import { partWay } from './outlines';
import type { Posed } from './patches';
import { closed, open, type Point } from './path';
import { corner, edge, nearHalf, onRing, ring, type Ring } from './rings';
import { liftOf } from './shoulders';
import { alignment, type BoneView } from './views';
import { clamp } from '../body/vector';

/** How far the neckline rides up with the shoulders. */
function riseOf({ views }: Posed): number {
  return Math.max(0, liftOf(views, 1) + liftOf(views, -1)) * 0.22;
}

/** With the head between both arms, a patch of nape between the sleeves would look like a tear. */
function tuckOf({ views: { chest, leftArm, rightArm } }: Posed): number {
  const overhead = -Math.max(
    alignment(leftArm.upper, chest),
    alignment(rightArm.upper, chest)
  );
  return (
    clamp(overhead * 3 - 1.3, 0, 1) *
    clamp(1.5 - chest.near.z * 4, 0, 1) *
    clamp(chest.near.z * 4 + 3.6, 0, 1)
  );
}

function necklineOf(posed: Posed, rise: number, tuck: number): Ring {
  const { chest, neck: view } = posed.views;
  const { neck, back, bust } = posed.guide.build;
  const neckline = ring(
    chest,
    25.8 + neck * 0.8 + rise,
    7.2 + neck - rise * 0.6,
    -6.3 - back / 2 + rise * 0.5,
    6.3 + bust * 0.3 - rise / 2 - tuck * 2.5,
    (5.8 + neck) * (1 - tuck),
    -1.2
  );
  neckline.centre.x += view.right.y * tuck * 6;
  neckline.centre.y += view.down.y * tuck * 6;
  return neckline;
}

const QUARTER = Math.PI / 2;
const NECKLINE_CONTROLS = 5;

/**
 * The angle from the front at which the neckline goes out of sight. The chest slopes, so the
 * front shows right up to the far shoulder until the figure is nearly side on.
 */
function lastSeen(angle: number): number {
  const fromFront = Math.atan2(Math.sin(angle), Math.cos(angle));
  const size = Math.abs(fromFront);
  const share = size < QUARTER ? clamp((size - 0.2) * 1.8, 0, 1) : 0;
  return angle + Math.sign(fromFront) * (QUARTER - size) * share;
}

/** It narrows towards the front. `size` is 1 on the line, and more for a control outside it. */
function onNeckline(chest: BoneView, neckline: Ring, angle: number, size: number): Point {
  const front = Math.cos(angle) * size;
  const side = Math.sin(angle) * size * (front > 0 ? 1 - 0.1 * front : 1);
  const { x, y } = onRing(neckline, side, front);
  // From the feet it would rise out of sight behind the chest, so it keeps the dip that it has from level.
  const { right, down, near } = chest;
  const nearness =
    neckline.side.z * side + neckline.front.z * front * (front > 0 ? 1 : 0.8);
  const sag = near.y < 0 ? (nearness * near.y) / (1.1 - near.y * near.y) : 0;
  return { x: x + right.y * sag, y: y + down.y * sag };
}

/** The part that can be seen, from the outline's right edge to its left. */
function visibleNeckline({ views: { chest } }: Posed, neckline: Ring): Point[] {
  const facing = Math.atan2(chest.near.x, chest.near.z);
  const from = lastSeen(facing - QUARTER);
  const to = lastSeen(facing + QUARTER);
  const step = (to - from) / NECKLINE_CONTROLS;
  const points = [onNeckline(chest, neckline, from, 1)];
  for (let index = 0.5; index < NECKLINE_CONTROLS; index++) {
    points.push(onNeckline(chest, neckline, from + step * index, 1 / Math.cos(step / 2)));
  }
  points.push(onNeckline(chest, neckline, to, 1));
  return points;
}

function collarbones(posed: Posed, rise: number): string {
  const { chest } = posed.views;
  const y = 23.2 + rise + posed.guide.build.neck / 2;
  let path = '';
  for (let side = -1; side <= 1; side += 2) {
    const facing = chest.near.z + chest.near.x * side * 0.4 + chest.near.y * 0.5 - 0.65;
    if (facing > 0) {
      path += stroke(
        [
          chest.at(1.1 * side, y - 0.4, 3.6),
          chest.at(2.4 * side, y + 0.5, 3),
          chest.at(5.6 * side, y + 0.8, 1.2),
        ],
        Math.min(facing, 0.22)
      );
    }
  }
  return path;
}

/** It falls on the throat, and not on the nape. */
function chinShadow(neck: BoneView, top: Ring, radius: number): string {
  if (neck.near.z < -0.2) {
    return '';
  }
  const underChin = ring(neck, 7.4, radius - 0.05, -radius, radius - 0.45, 4);
  return open([corner(top, -1)].concat(nearHalf(underChin), corner(top, 1)));
}

export function drawNeck(posed: Posed): Shaded & { neckline: Ring } {
  const rise = riseOf(posed);
  const tuck = tuckOf(posed);
  const neckline = necklineOf(posed, rise, tuck);
  const { views, guide } = posed;
  const view = views.neck;
  const radius = 4.3 + guide.build.neck;
  // Side on, the throat runs down towards the chest, unless the neck has bowed over it.
  const throat =
    3 * view.near.x ** 4 * clamp(alignment(view, views.chest) * 8 - 6.8, 0, 1);
  const base = ring(
    view,
    3.3 + rise * 0.7 + tuck * 4,
    radius + 0.1,
    -radius - 0.2,
    radius - 0.3,
    throat
  );
  const top = ring(views.head, 3, radius, -radius - 0.4, radius - 0.2);
  const rings = [base, ring(view, 8.6, radius, -radius, radius - 0.5, 1), top];
  const scoop = visibleNeckline(posed, neckline);
  // Its corners lie on the outline of level shoulders. Against raised ones they are rounded.
  const rounding = clamp(rise * 0.45 + Math.abs(views.chest.near.y) - 0.2, 0, 0.75);
  const last = scoop.length - 1;
  const left = edge(rings, 1);
  const right = edge(rings, -1);
  const skin = left.concat(
    right,
    partWay(scoop[0], right[2], rounding),
    partWay(scoop[0], scoop[1], rounding),
    scoop.slice(1, last),
    partWay(scoop[last], scoop[last - 1], rounding),
    partWay(scoop[last], left[0], rounding)
  );
  const shade =
    (tuck < 0.4 ? chinShadow(view, top, radius) : '') + collarbones(posed, rise);
  return { fill: closed(skin), shade, neckline };
}
