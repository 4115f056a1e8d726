/** Draws her hips, her top and her neck. */
import { turnBetween } from '../body/rotation';
import type { Bone } from '../body/skeleton';
import { clamp } from '../body/vector';
import { type BoneView, type Camera, seen, viewOf } from './camera';
import { tone } from './colour';
import { THIGH_ROOT } from './leg';
import { beside, disc, heading, hull, partWay } from './outlines';
import { closed, open, straight } from './path';
import { edge, nearHalf, ring, type Ring, scoop, whole } from './rings';
import { girthOf } from './segments';
import { blades, shoulder } from './shoulders';
import { type Patch, type Sitter } from './sitter';

/** A ring at a joint lies half way between the two bones, which keeps a bend smooth. */
function jointView(camera: Camera, below: Bone, above: Bone): BoneView {
  return viewOf(camera, { at: above.at, turn: turnBetween(below.turn, above.turn, 0.5) });
}

/** One skin from her waistband round the tops of both thighs and her seat. */
function hips({ body, camera, woman }: Sitter, waistband: Ring): string {
  const view = viewOf(camera, body.pelvis);
  const girth = girthOf(woman);
  const [left] = edge([waistband], 1);
  const [right] = edge([waistband], -1);
  const discs = [
    disc(left, 0),
    disc(right, 0),
    disc(seen(view, 6.5, -1, -3.6), 8.7 * girth),
    disc(seen(view, -6.5, -1, -3.6), 8.7 * girth),
    ...[body.leftLeg, body.rightLeg].map(({ upper }) =>
      disc(
        seen(viewOf(camera, upper), 0, 0, THIGH_ROOT.forward),
        THIGH_ROOT.radius * girth + 0.1
      )
    ),
  ];
  const down = heading(waistband.centre, view.origin);
  // The hull rounds the waistband's corners off, so a panel squares them again.
  const above = [left, right].map((corner) =>
    beside(partWay(corner, waistband.centre, 0.14), waistband.up, 4.5, 0)
  );
  const below = [right, left].map(({ x, y }) => ({
    x: x + down.x * 6,
    y: y + down.y * 6,
  }));
  return (
    closed(hull(discs, down, 16)) +
    straight([left, ...above, right, ...below]) +
    closed(whole(waistband))
  );
}

/** A sweep of shade down one side of her waist gives her body its roundness. */
function waistShade([waistband, waist, ribs, bust]: Ring[]): string {
  const outer = edge([waistband, waist, ribs, bust], -1);
  const start = partWay(outer[0], outer[1], 0.5);
  return open([
    start,
    outer[1],
    outer[2],
    outer[3],
    outer[3],
    partWay(outer[2], waist.centre, 0.3),
    partWay(outer[1], ribs.centre, 0.5),
    start,
  ]);
}

function neck({ body, camera, woman }: Sitter, neckline: Ring): Patch[] {
  const view = viewOf(camera, body.neck);
  const head = viewOf(camera, body.head);
  const radius = 3.7 + woman.build * 0.5;
  const middle = ring(view, 6.5, radius, -radius, radius, 0.8);
  const top = ring(head, 3, radius + 0.3, -radius - 0.8, radius);
  const rings = [
    neckline,
    ring(view, 1.8, radius + 0.4, -radius - 0.2, radius + 0.2, 1.6),
    middle,
    top,
  ];
  const underChin = ring(
    view,
    6,
    radius,
    -radius,
    radius,
    2.8 * clamp(view.near.z + 1, 0, 1)
  );
  const shaded = [underChin, middle, top];
  return [
    {
      d: closed(edge(rings, 1).concat(edge(rings, -1), scoop(neckline))),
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
    9,
    13.2 + more * 0.7 + ribs * 1.2,
    -9.2 - more / 3,
    12.6 + more + ribs * 1.6
  );
  const neckline = { ...ring(chest, 24.3, 7.6, -5.8, 6.6 + more / 3, 2.6), sag: 2.8 };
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
    ring(chest, 17.5, 12.6, -9, 9.4 + more / 2 + ribs, 2.4),
    neckline,
  ];
  const underNeck = seen(viewOf(camera, body.neck), 0, 2.5, 0);
  // Seen from its edge, this ring would only leave a seam across her chest.
  const endOn =
    Math.abs(chest.near.y) > 0.15
      ? closed(whole(ring(chest, 10, 12.4 + more * 0.7, -8.6, 10.6 + more)))
      : '';
  const top =
    closed(
      edge(rings, 1).concat(
        edge([neckline], 1),
        underNeck,
        underNeck,
        edge([neckline], -1),
        edge(rings, -1),
        nearHalf(waistband)
      )
    ) +
    endOn +
    shoulder(sitter, chest, body.leftArm, 1) +
    shoulder(sitter, chest, body.rightArm, -1);
  return {
    clothes: [
      { d: hips(sitter, waistband), fill: tone(woman.leggings), region: 'hips' },
      { d: top, fill: tone(woman.top), region: 'top' },
      {
        d: waistShade(rings) + blades(sitter, chest),
        fill: woman.top.line,
        opacity: 0.28,
        region: 'top',
        centre: edge([rings[2]], -1)[0],
      },
    ],
    neck: neck(sitter, neckline),
  };
}
