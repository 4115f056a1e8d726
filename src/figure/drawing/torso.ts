/** Draws her hips, her top and her neck. */
import type { Camera } from './camera';
import { tone } from './colour';
import { THIGH_ROOT } from './leg';
import { beside, disc, heading, hull, partWay } from './outlines';
import type { Patch, Posed } from './patches';
import { closed, open, type Point, straight } from './path';
import { corner, edge, nearHalf, ring, type Ring, scoop, whole } from './rings';
import { girthOf } from './segments';
import { blades, shoulder } from './shoulders';
import { type BoneView, viewOf } from './views';
import { turnBetween } from '../body/rotation';
import type { Bone } from '../body/skeleton';
import { clamp } from '../body/vector';

/** A ring at a joint lies half way between the two bones, which keeps a bend smooth. */
function jointView(camera: Camera, below: Bone, above: Bone): BoneView {
  return viewOf(camera, { at: above.at, turn: turnBetween(below.turn, above.turn, 0.5) });
}

/** One skin from her waistband round the tops of both thighs and her seat. */
function hips({ views, guide }: Posed, waistband: Ring): string {
  const view = views.pelvis;
  const girth = girthOf(guide);
  const left = corner(waistband, 1);
  const right = corner(waistband, -1);
  const { forward, radius } = THIGH_ROOT;
  const discs = [
    disc(left, 0),
    disc(right, 0),
    view.at(6.5, -1, -3.6, 8.7 * girth),
    view.at(-6.5, -1, -3.6, 8.7 * girth),
    views.leftLeg.upper.at(0, 0, forward, radius * girth + 0.1),
    views.rightLeg.upper.at(0, 0, forward, radius * girth + 0.1),
  ];
  const { centre, up } = waistband;
  const down = heading(centre, view.origin);
  // The hull rounds the waistband's corners off, so a panel squares them again.
  const panel = [
    left,
    beside(partWay(left, centre, 0.14), up, 4.5, 0),
    beside(partWay(right, centre, 0.14), up, 4.5, 0),
    right,
    beside(right, down, 6, 0),
    beside(left, down, 6, 0),
  ];
  return closed(hull(discs, down, 16)) + straight(panel) + closed(whole(waistband));
}

/**
 * A sweep of shade down one side of her waist gives her body its roundness.
 * `outer` runs from her bust to her waistband.
 */
function waistShade(outer: Point[], waist: Ring, ribs: Ring): string {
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

function neck({ views, guide }: Posed, neckline: Ring): Patch[] {
  const view = views.neck;
  const radius = 3.7 + guide.build.limbs * 0.5;
  const middle = ring(view, 6.5, radius, -radius, radius, 0.8);
  const top = ring(views.head, 3, radius + 0.3, -radius - 0.8, radius);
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
      fill: tone(guide.skin),
      region: 'neck',
    },
    {
      d: closed(edge(shaded, 1).concat(edge(shaded, -1), nearHalf(underChin))),
      fill: guide.skin.line,
      opacity: 0.38 * clamp(view.near.z + 0.8, 0, 1),
    },
  ];
}

export function drawTorso(posed: Posed): { clothes: Patch[]; neck: Patch[] } {
  const { body, camera, views, guide } = posed;
  const { belly, ribs } = body;
  const more = guide.build.limbs * 2.2;
  const { chest } = views;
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
  const neckline = ring(chest, 24.3, 7.6, -5.8, 6.6 + more / 3, 2.6, 2.8);
  const rings = [
    waistband,
    ring(
      views.waist,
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
  const underNeck = views.neck.at(0, 2.5, 0);
  // Seen from its edge, this ring would only leave a seam across her chest.
  const endOn =
    Math.abs(chest.near.y) > 0.15
      ? closed(whole(ring(chest, 10, 12.4 + more * 0.7, -8.6, 10.6 + more)))
      : '';
  const rightEdge = edge(rings, -1);
  const top =
    closed(
      edge(rings, 1).concat(
        [corner(neckline, 1), underNeck, underNeck, corner(neckline, -1)],
        rightEdge,
        nearHalf(waistband)
      )
    ) +
    endOn +
    shoulder(posed, 1) +
    shoulder(posed, -1);
  return {
    clothes: [
      { d: hips(posed, waistband), fill: tone(guide.leggings), region: 'hips' },
      { d: top, fill: tone(guide.top), region: 'top' },
      {
        d: waistShade(rightEdge.slice(2), rings[1], rings[2]) + blades(views),
        fill: guide.top.line,
        opacity: 0.28,
        region: 'top',
        centre: corner(rings[2], -1),
      },
    ],
    neck: neck(posed, neckline),
  };
}
