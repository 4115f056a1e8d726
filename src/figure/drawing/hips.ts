/** Draws the leggings from the hem of the top, round the seat, to the tops of the thighs. */
import { emptyContour, extend, type Shaded } from './contours';
import { thighRoot } from './leg';
import { disc, heading, hull, partWay } from './outlines';
import type { Posed } from './patches';
import { closed } from './path';
import { courseOf } from './profiles';
import { corner, type Ring } from './rings';
import { alignment } from './views';
import { clamp } from '../body/vector';

const SIDES = 16;
const STEP = (2 * Math.PI) / SIDES;
/** Which way each corner of the hull faces, from the way that the hull starts. */
const TURNS = Array.from({ length: SIDES }, (_, index) => ({
  cos: Math.cos((index + 0.5) * STEP),
  sin: Math.sin((index + 0.5) * STEP),
}));

/** They carry on up under the top, as far as the ring of the `belly`. */
export function drawHips(
  { views, guide: { build } }: Posed,
  hem: Ring,
  belly: Ring
): Shaded {
  const view = views.pelvis;
  // Face on, it stops above the place where the thighs part, which leaves no square gap there.
  const faceOn = view.near.z * view.near.z;
  const nearSide = view.near.x > 0 ? 1 : -1;
  const nearThigh = (nearSide > 0 ? views.leftLeg : views.rightLeg).upper;
  const farThigh = (nearSide > 0 ? views.rightLeg : views.leftLeg).upper;
  const straight = Math.max(0, alignment(nearThigh, view));
  const upright = straight * (1 - faceOn);
  const parting = faceOn * straight * 2.6;
  const seat = 8.4 + build.seat * 0.7 + upright * 1.4;
  const seatX = 6.3 + build.hips * 0.45;
  const seatY = -0.8 + build.seat * 0.2 + parting * 0.77 - upright * 1.3;
  const seatZ = -3.5 - build.seat * 0.3 + upright * 1.5;
  const crest = 7.2 + (build.hips + build.waist) / 2;
  // From the side, the seat runs on down into the back of the thigh.
  const sideOn = view.near.x * view.near.x;
  const discs = [
    nearThigh.at(0, -11 * sideOn, -4.4, 4.8 + build.legs),
    disc(partWay(corner(hem, 1), hem.centre, 0.055), 0.4),
    disc(partWay(corner(hem, -1), hem.centre, 0.055), 0.4),
    disc(partWay(corner(belly, 1), belly.centre, 0.3), 1),
    disc(partWay(corner(belly, -1), belly.centre, 0.3), 1),
    view.at(crest, 5, -1, 8),
    view.at(-crest, 5, -1, 8),
    view.at(0, 7.5, 1 + (build.isPregnant ? 3 : build.belly) * 0.85, 6.9),
    view.at(seatX, seatY, seatZ, seat),
    view.at(-seatX, seatY, seatZ, seat),
    thighRoot(nearThigh, build, nearSide, parting),
    // Side on, the far thigh is darker, and the hips would be a pale patch on it.
    thighRoot(farThigh, build, nearSide > 0 ? -1 : 1, parting + sideOn * sideOn * 6),
  ];
  const down = heading(hem.centre, view.origin);
  const left = courseOf(views.leftLeg.upper);
  const right = courseOf(views.rightLeg.upper);
  const contour = emptyContour();
  hull(discs, down, SIDES).forEach((point, index) => {
    const { cos, sin } = TURNS[index];
    const x = down.x * cos - down.y * sin;
    const y = down.x * sin + down.y * cos;
    // No shade crosses a thigh where it leaves the hips.
    const toThigh = Math.max(x * left.x + y * left.y, x * right.x + y * right.y);
    extend(contour, point, x, y, seat, clamp(0.85 - toThigh * 4.5, 0, 1));
  });
  const fill = closed(contour.edge);
  return {
    fill,
    shade: fill + closed(contour.inner.reverse()),
  };
}
