/** Draws her hips, her top and her neck. */
import { turnBetween } from '../body/rotation';
import type { Bone, Limb } from '../body/skeleton';
import { clamp, type Sign } from '../body/vector';
import { SHOULDER_RADIUS } from './arm';
import { type BoneView, type Camera, project, seen, viewOf } from './camera';
import { tone } from './colour';
import { capsule, circle } from './outlines';
import { closed, open } from './path';
import { edge, nearHalf, ring, type Ring, whole } from './rings';
import { girthOf } from './segments';
import { type Patch, type Sitter } from './sitter';

/** A ring at a joint lies half way between the two bones, which keeps a bend smooth. */
function jointView(camera: Camera, below: Bone, above: Bone): BoneView {
  return viewOf(camera, { at: above.at, turn: turnBetween(below.turn, above.turn, 0.5) });
}

function hips({ body, camera, woman }: Sitter, waistband: Ring): string {
  const view = viewOf(camera, body.pelvis);
  const more = woman.build * 1.6;
  const rings = [
    ring(view, -9.5, 6, -6, 2),
    ring(view, -7, 16 + more, -11.5 - more, 6),
    ring(view, 1.5, 17 + more, -12.6 - more, 8.2 + more),
    waistband,
  ];
  const band = edge([waistband], 1).concat(edge([waistband], -1));
  return (
    closed(edge(rings, 1).concat(band, edge(rings, -1))) +
    closed(whole(waistband)) +
    closed(circle(seen(view, 7, -1.2, -2.2), 8.7 + more * 0.7)) +
    closed(circle(seen(view, -7, -1.2, -2.2), 8.7 + more * 0.7))
  );
}

function shoulder(
  { camera, woman }: Sitter,
  chest: BoneView,
  arm: Limb,
  side: Sign
): string {
  const joint = project(camera, arm.upper.at);
  return closed(
    capsule(
      seen(chest, 4.5 * side, 19.4, -1),
      6.6,
      joint,
      SHOULDER_RADIUS * girthOf(woman)
    )
  );
}

/** Soft creases under her bust and along her shoulder blades show which way she faces. */
function creases({ body, camera, woman }: Sitter, chest: BoneView): string {
  const { near } = chest;
  const front = 9.4 + woman.build * 2 + body.ribs;
  let path = '';
  for (let side = -1; side <= 1; side += 2) {
    if (near.z + near.x * side * 0.7 > 0.35) {
      const inner = seen(chest, 2.6 * side, 7.4, front);
      const outer = seen(chest, 11 * side, 8.2, front - 4);
      path += open([
        inner,
        seen(chest, 7.4 * side, 4.6, front - 1),
        outer,
        outer,
        seen(chest, 7.4 * side, 2.8, front - 1.4),
        inner,
      ]);
    } else if (near.x * side * 0.5 - near.z > 0.5) {
      // A blade goes most of the way with its shoulder.
      const joint = project(camera, (side > 0 ? body.leftArm : body.rightArm).upper.at);
      const rest = seen(chest, 14.8 * side, 19.5, -1);
      const { x, y, z } = chest.origin;
      const blade = {
        ...chest,
        origin: { x: x + joint.x - rest.x, y: y + (joint.y - rest.y) / 2, z },
      };
      const top = seen(blade, 5.4 * side, 18.5, -7);
      const tip = seen(blade, 8.6 * side, 8.5, -7);
      path += open([
        top,
        seen(blade, 3.4 * side, 10, -8),
        tip,
        tip,
        seen(blade, 5.4 * side, 11, -8),
        top,
      ]);
    }
  }
  return path;
}

function neck({ body, camera, woman }: Sitter, neckline: Ring): Patch[] {
  const view = viewOf(camera, body.neck);
  const head = viewOf(camera, body.head);
  const radius = 3.9 + woman.build * 0.5;
  const middle = ring(view, 6, radius, -radius, radius, 0.8);
  const top = ring(head, 3, radius + 0.3, -radius - 0.8, radius);
  const rings = [
    neckline,
    ring(view, 1.6, radius + 0.2, -radius - 0.2, radius + 0.4, 1.6),
    middle,
    top,
  ];
  const underChin = ring(
    view,
    5,
    radius,
    -radius,
    radius,
    2.6 * clamp(view.near.z + 1, 0, 1)
  );
  const shaded = [underChin, middle, top];
  return [
    {
      d: closed(edge(rings, 1).concat(edge(rings, -1), nearHalf(neckline))),
      fill: tone(woman.skin),
      region: 'neck',
    },
    {
      d: closed(edge(shaded, 1).concat(edge(shaded, -1), nearHalf(underChin))),
      fill: woman.skin.line,
      opacity: 0.38 * clamp(view.near.z + 0.8, 0, 1),
    },
  ];
}

export function drawTorso(sitter: Sitter): { clothes: Patch[]; neck: Patch[] } {
  const { body, camera, woman } = sitter;
  const { belly, ribs } = body;
  const more = woman.build * 2.2;
  const chest = viewOf(camera, body.chest);
  const waistband = ring(
    jointView(camera, body.pelvis, body.waist),
    1,
    13.2 + more,
    -8.2 - more / 2,
    7.8 + more + belly * 2.4
  );
  const bust = ring(
    chest,
    10,
    13.4 + more * 0.7 + ribs * 1.2,
    -9.2 - more / 3,
    12.6 + more + ribs * 1.6
  );
  const neckline = ring(chest, 22.9, 7, -5.8, 6.2 + more / 4, 3.6);
  const rings = [
    waistband,
    ring(
      viewOf(camera, body.waist),
      8.5,
      10.6 + more + belly + ribs * 0.6,
      -6.6 - more / 2,
      7.4 + more + belly * 5
    ),
    ring(
      jointView(camera, body.waist, body.chest),
      2.5,
      12 + more + ribs * 2.2,
      -8.2 - more / 2,
      8 + more + belly + ribs * 1.8
    ),
    bust,
    ring(chest, 17.5, 13.4, -8.8, 8.8 + more / 2 + ribs, 1.6),
    neckline,
  ];
  const top =
    closed(
      edge(rings, 1).concat(
        edge([neckline], 1),
        edge([neckline], -1),
        edge(rings, -1),
        nearHalf(waistband)
      )
    ) +
    closed(whole(ring(chest, 10, 12.8 + more * 0.7, -8.6, 11 + more))) +
    shoulder(sitter, chest, body.leftArm, 1) +
    shoulder(sitter, chest, body.rightArm, -1);
  return {
    clothes: [
      { d: hips(sitter, waistband), fill: tone(woman.leggings), region: 'hips' },
      { d: top, fill: tone(woman.top), region: 'top' },
      { d: creases(sitter, chest), fill: woman.top.line, opacity: 0.5 },
    ],
    neck: neck(sitter, neckline),
  };
}
