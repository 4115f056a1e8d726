/** Draws the trunk: the hips, the top and the neck. */
import { drawBump, onLap } from './bump';
import type { Camera } from './camera';
import { emptyContour, extend, shaded, type Shaded } from './contours';
import { drawHips } from './hips';
import { drawNeck } from './neck';
import { gap, heading, partWay } from './outlines';
import { filled, type Patch, type Posed, shading } from './patches';
import { closed, open, type Point } from './path';
import { corner, edge, nearHalf, ring, type Ring, whole } from './rings';
import { blade, shoulder } from './shoulders';
import { type BoneView, viewOf } from './views';
import { turnBetween } from '../body/rotation';
import type { Bone } from '../body/skeleton';
import { clamp, type Sign } from '../body/vector';

/** A ring at a joint lies half way between the two bones, which keeps a bend smooth. */
function jointView(camera: Camera, below: Bone, above: Bone): BoneView {
  return viewOf(camera, { at: above.at, turn: turnBetween(below.turn, above.turn, 0.5) });
}

/** The sine of the angle by which the chest bends forwards from the pelvis. */
function curlOf({ right, down, near }: BoneView, chest: BoneView): number {
  return chest.right.y * right.z + chest.down.y * down.z + chest.near.y * near.z;
}

/** From the hem up: the belly, the waist, the lowest ribs, the bust and the upper chest. */
function ringsOf({ body, camera, views, guide: { build } }: Posed): Ring[] {
  const { belly: breath, ribs: swell } = body;
  const { hips, waist, ribs, bust, back, isPregnant } = build;
  // The rest of a pregnant belly is a ball of its own.
  const belly = isPregnant ? 3.2 : build.belly;
  // As the spine curls, the hollow of the back fills and the top hangs clear of the ribs.
  const curl = curlOf(views.pelvis, views.chest);
  const drape = clamp(curl * 6, 0, 3.4);
  const filling = back + Math.abs(curl) * 2.6;
  const lowBack = jointView(camera, body.pelvis, body.waist);
  const midBack = jointView(camera, body.waist, body.chest);
  return [
    ring(
      lowBack,
      -0.5,
      14.3 + (hips + waist) / 2,
      -9.1 - back - build.seat * 0.3,
      8.2 + belly * 0.85 + breath * 2.4,
      isPregnant ? 8 - onLap(views) * 5 : 1 + belly * 0.3
    ),
    ring(
      views.waist,
      4,
      12.2 + waist * 1.05 + breath * 0.5,
      -7.7 - back * 0.2 - filling,
      8 + belly * 1.1 + drape * 0.3 + breath * 4.4
    ),
    ring(
      views.waist,
      9.5,
      10.7 + waist * 0.85 + breath + swell * 0.6,
      -7.1 - filling,
      7.5 + belly * 0.9 + drape + breath * 4
    ),
    ring(
      midBack,
      2.5,
      11.8 + ribs * 1.15 + swell * 2.2,
      -8.1 - back,
      8.7 + (build.belly + bust) * 0.42 + drape + breath + swell * 1.8,
      bust * 0.2
    ),
    ring(
      views.chest,
      7,
      12.5 + ribs + swell * 1.5,
      -9 - back,
      11.7 + bust + swell * 1.6,
      0.4 + bust * 0.15
    ),
    ring(
      views.chest,
      11.5,
      12.7 + ribs + swell,
      -9.4 - back,
      11.5 + bust + swell * 1.4,
      0.4
    ),
    ring(
      views.chest,
      19,
      11.8 + ribs / 2,
      -8.8 - back * 0.8,
      8 + bust * 0.5 + swell,
      2.4
    ),
  ];
}

/** Down one side of the top, fading out under the arm. */
function sideShade(points: Point[], hem: Point[], which: Sign, weight: number): string {
  const contour = emptyContour();
  const last = points.length - 1;
  for (let index = 0; index <= last; index++) {
    const { x, y } = heading(
      points[index && index - 1],
      points[index < last ? index + 1 : last]
    );
    const fromTop = which > 0 ? last - index : index;
    const share = fromTop < 2 ? fromTop * 0.5 : weight;
    extend(contour, points[index], y, -x, 9, share);
  }
  // The band ends on the curve of the hem.
  const end = which > 0 ? 0 : last;
  const from = points[end];
  const control = hem[which > 0 ? 3 : 1];
  const to = partWay(control, hem[2], 0.5);
  const share = Math.sqrt(gap(from, contour.inner[end]) / gap(control, to));
  contour.inner[end] = partWay(
    partWay(from, control, share),
    partWay(control, to, share),
    share
  );
  return shaded(contour).shade;
}

/** Seen from its end, a stack's outline is its widest ring. That grows in as the chest turns end on. */
function endOn({ views: { chest }, guide: { build } }: Posed): string {
  const share = Math.min(1, 0.4 + Math.abs(chest.near.y) * 0.7);
  if (share < 0.7) {
    return '';
  }
  const widest = ring(
    chest,
    8,
    (12.4 + build.ribs) * share,
    (-9 - build.back) * share,
    (11 + build.bust) * share
  );
  return closed(whole(widest));
}

function top(posed: Posed, rings: Ring[], neckline: Ring): Shaded {
  const { views, guide } = posed;
  const { build } = guide;
  const left = corner(neckline, 1);
  const right = corner(neckline, -1);
  const underNeck = views.neck.at(0, 3.5, 0);
  const leftEdge = edge(rings, 1);
  const rightEdge = edge(rings, -1);
  const hem = nearHalf(rings[0]);
  let fill =
    open(
      leftEdge.concat([left, left, underNeck, underNeck, right, right], rightEdge, hem)
    ) +
    shoulder(posed, 1) +
    shoulder(posed, -1) +
    endOn(posed);
  // The belly has its own shade, on whichever side it stands out.
  const frontIsLeft = build.isPregnant ? rings[1].rim.y * 4 : 0;
  let shade =
    sideShade(leftEdge, hem, 1, clamp(1 - frontIsLeft, 0, 1)) +
    sideShade(rightEdge, hem, -1, clamp(1 + frontIsLeft, 0, 1)) +
    blade(views, 1) +
    blade(views, -1);
  if (build.isPregnant) {
    const belly = drawBump(posed);
    fill += belly.fill;
    shade += belly.shade;
  }
  return { fill, shade };
}

/** A thigh may lie between `hips` and `top`, and hair between `top` and `neck`. */
export function drawTorso(posed: Posed): Record<'hips' | 'top' | 'neck', Patch[]> {
  const { guide } = posed;
  const rings = ringsOf(posed);
  const neck = drawNeck(posed);
  const hips = drawHips(posed, rings[0], rings[1]);
  const cloth = top(posed, rings, neck.neckline);
  return {
    hips: [
      filled(hips.fill, guide.leggings, 0, 'hips'),
      shading(hips.shade, guide.leggings, 0, true),
    ],
    top: [filled(cloth.fill, guide.top, 0, 'top')],
    neck: [
      filled(neck.fill, guide.skin, 0, 'neck'),
      shading(cloth.shade + neck.shade, guide.skin),
    ],
  };
}
