/** Draws a bare ankle and foot. */
import { BALL, HEEL, type Limb, toesOf } from '../body/skeleton';
import type { Sign } from '../body/vector';
import { type BoneView, type Camera, seen, viewOf } from './camera';
import { asideOf, beside, disc, heading, partWay, strand } from './outlines';
import { closed, open, type Point } from './path';
import type { Sitter } from './sitter';

type Toe = Record<'out' | 'length' | 'radius', number>;

/** From the big toe outwards. */
const TOES: Toe[] = [
  { out: -2.5, length: 4.9, radius: 1.25 },
  { out: -0.4, length: 5.1, radius: 0.88 },
  { out: 1.2, length: 4.4, radius: 0.82 },
  { out: 2.55, length: 3.4, radius: 0.78 },
  { out: 3.7, length: 2.1, radius: 0.74 },
];
// prettier-ignore
const SCALLOPS = [
  [-1.8, -1], [-1.3, 5.5], [0.5, 5.4], [0.4, 3.9], [1.8, 5.4], [1.9, 3.2], [3.2, 4.8], [3.2, 2], [4.5, 3.5], [4.2, -1],
];
/** The underside of the toes, from the joint that they bend at. */
const TOE_PADS = -1.9;

/** Her foot from the side: instep, ball, arch, heel and the tendon above it. */
function profile(shin: BoneView, foot: BoneView): string {
  // Edge on it adds nothing, and could cross itself and cut a hole.
  if (foot.near.x * shin.near.x < 0.04) {
    return '';
  }
  // The sine of the angle by which the foot is flexed, which moves both creases.
  const flexed =
    foot.right.z * shin.right.y + foot.down.z * shin.down.y + foot.near.z * shin.near.y;
  const points = [
    seen(shin, 0, -32, 2.5),
    seen(shin, 0, -37.8 + flexed * 2, 2.2),
    seen(foot, 0, -1.3, 5.6),
    seen(foot, 0, -3.9, 15),
    seen(foot, 0, -7.3, 12.5),
    seen(foot, 0, -5.8, 4.5),
    seen(foot, 0, -7.1, 0),
    seen(foot, 0, -7, -5.2),
    seen(foot, 0, -2.8, -5.6),
    seen(shin, 0, -38 - flexed * 4, -2.4),
    seen(shin, 0, -30, -2.8),
  ];
  return open(foot.near.x > 0 ? points : points.reverse());
}

/** Round at the top too, where it shows when her leg points at the viewer. */
function ankle(shin: BoneView, foot: BoneView): Point[] {
  const top = disc(seen(shin, 0, -29.5, 0), 2.9);
  const narrowest = disc(seen(shin, 0, -37, 0), 2.25);
  return strand([
    disc(beside(top, heading(top, narrowest), -top.radius, 0), top.radius + 0.3),
    narrowest,
    disc(seen(foot, 0, HEEL.y, -1.7), 2.9),
  ]);
}

/** Her foot from above: a wedge that widens from the ankle to the ball. */
function breadth(foot: BoneView, side: Sign): Point[] {
  const root = disc(seen(foot, 0, -2.6, -0.5), 2.55);
  const inner = disc(seen(foot, -2 * side, BALL.y, BALL.z), 1.95);
  const outer = disc(seen(foot, 2.7 * side, BALL.y - 0.3, BALL.z - 0.6), 1.6);
  const along = heading(root, partWay(inner, outer, 0.5));
  const [left, right] =
    asideOf(outer, along, inner) > 0 ? [inner, outer] : [outer, inner];
  return [
    beside(root, along, 0, root.radius),
    beside(left, along, -left.radius, left.radius),
    beside(left, along, left.radius, left.radius),
    beside(right, along, right.radius, -right.radius),
    beside(right, along, -right.radius, -right.radius),
    beside(root, along, 0, -root.radius),
  ];
}

function toe(toes: BoneView, { out, length, radius }: Toe, side: Sign): string {
  return open(
    strand([
      disc(seen(toes, out * side * 0.9, TOE_PADS + radius + 0.5, -0.3), radius + 0.35),
      disc(seen(toes, out * side, TOE_PADS + radius, length), radius * 1.1),
    ])
  );
}

/** From afar, one flat scalloped piece does for the four small toes, at half the cost. */
function smallToes(toes: BoneView, side: Sign): string {
  // Edge on, only its line would show.
  if (Math.abs(toes.near.y) < 0.12) {
    return '';
  }
  const points = SCALLOPS.map(([out, ahead]) => seen(toes, out * side, -0.9, ahead));
  return open(toes.near.y * side > 0 ? points : points.reverse());
}

export function footPath(
  { camera, showsToes }: Sitter,
  leg: Limb,
  shin: BoneView,
  side: Sign
): string {
  const foot = viewOf(camera, leg.end);
  const toes = viewOf(camera, toesOf(leg));
  return (
    profile(shin, foot) +
    closed(ankle(shin, foot)) +
    open(breadth(foot, side)) +
    (showsToes
      ? TOES.map((one) => toe(toes, one, side)).join('')
      : toe(toes, TOES[0], side) + smallToes(toes, side))
  );
}

/** Each toe's edge, where it lies over the next one away from the viewer. */
function toeLines(toes: BoneView, side: Sign): string {
  const outerness = toes.near.x * side;
  // From the inside her big toe hides the rest, and from behind her foot does.
  if (outerness < -0.96 || toes.near.z < -0.6) {
    return '';
  }
  const along = heading(toes.origin, seen(toes, 0, 0, 1));
  const tips = TOES.map(({ out, length, radius }) =>
    disc(seen(toes, out * side, TOE_PADS + radius, length), radius)
  );
  if (outerness > 0) {
    tips.reverse();
  }
  const cleft = 2 * Math.hypot(toes.right.z, toes.down.z);
  let path = '';
  for (let index = 1; index < tips.length; index++) {
    const tip = tips[index - 1];
    const next = tips[index];
    const aside = asideOf(tip, along, next);
    const edge = Math.sign(aside) * tip.radius;
    if (Math.abs(aside) + next.radius > tip.radius) {
      path += open([
        beside(tip, along, -cleft, edge),
        beside(tip, along, tip.radius * 0.8, edge),
        beside(tip, along, tip.radius * 0.9, 0),
      ]);
    }
  }
  return path;
}

/** The fine lines of a close-up: her toes, and the ankle bone that faces the viewer. */
export function footLines(camera: Camera, leg: Limb, shin: BoneView, side: Sign): string {
  const x = Math.sign(shin.near.x) * 1.5;
  const bone = [
    seen(shin, x, -38.6, -1.3),
    seen(shin, x, -40.6, -1.3),
    seen(shin, x, -40.4, 0.6),
  ];
  return (
    toeLines(viewOf(camera, toesOf(leg)), side) +
    (Math.abs(shin.near.x) > 0.6 ? open(bone) : '')
  );
}
