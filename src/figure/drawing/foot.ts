/** Draws a bare ankle and foot. */
import type { Camera } from './camera';
import { asideOf, beside, disc, heading, partWay, strand } from './outlines';
import type { Posed } from './patches';
import { closed, open, type Point } from './path';
import { type BoneView, keptWhileStill, viewOf } from './views';
import { BALL, HEEL, type LimbName, LIMBS, toesOf } from '../body/skeleton';
import type { Sign } from '../body/vector';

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
].map(([out, ahead]) => ({ out, ahead }));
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
    shin.at(0, -32, 2.5),
    shin.at(0, -37.8 + flexed * 2, 2.2),
    foot.at(0, -1.3, 5.6),
    foot.at(0, -3.9, 15),
    foot.at(0, -7.3, 12.5),
    foot.at(0, -5.8, 4.5),
    foot.at(0, -7.1, 0),
    foot.at(0, -7, -5.2),
    foot.at(0, -2.8, -5.6),
    shin.at(0, -38 - flexed * 4, -2.4),
    shin.at(0, -30, -2.8),
  ];
  return open(foot.near.x > 0 ? points : points.reverse());
}

/** Round at the top too, where it shows when her leg points at the viewer. */
function ankle(shin: BoneView, foot: BoneView): Point[] {
  const top = shin.at(0, -29.5, 0, 2.9);
  const narrowest = shin.at(0, -37, 0, 2.25);
  return strand([
    disc(beside(top, heading(top, narrowest), -top.radius, 0), top.radius + 0.3),
    narrowest,
    foot.at(0, HEEL.y, -1.7, 2.9),
  ]);
}

/** Her foot from above: a wedge that widens from the ankle to the ball. */
function breadth(foot: BoneView, side: Sign): Point[] {
  const root = foot.at(0, -2.6, -0.5, 2.55);
  const inner = foot.at(-2 * side, BALL.y, BALL.z, 1.95);
  const outer = foot.at(2.7 * side, BALL.y - 0.3, BALL.z - 0.6, 1.6);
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
      toes.at(out * side * 0.9, TOE_PADS + radius + 0.5, -0.3, radius + 0.35),
      toes.at(out * side, TOE_PADS + radius, length, radius * 1.1),
    ])
  );
}

/** From afar, one flat scalloped piece does for the four small toes, at half the cost. */
function smallToes(toes: BoneView, side: Sign): string {
  // Edge on, only its line would show.
  if (Math.abs(toes.near.y) < 0.12) {
    return '';
  }
  const points = SCALLOPS.map(({ out, ahead }) => toes.at(out * side, -0.9, ahead));
  return open(toes.near.y * side > 0 ? points : points.reverse());
}

/** Each toe's edge, where it lies over the next one away from the viewer. */
function toeLines(toes: BoneView, side: Sign): string {
  const outerness = toes.near.x * side;
  // From the inside her big toe hides the rest, and from behind her foot does.
  if (outerness < -0.96 || toes.near.z < -0.6) {
    return '';
  }
  const along = heading(toes.origin, toes.at(0, 0, 1));
  const tips = TOES.map(({ out, length, radius }) =>
    toes.at(out * side, TOE_PADS + radius, length, radius)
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

/** The line of the ankle bone that faces the viewer. */
function ankleBone(shin: BoneView): string {
  const x = Math.sign(shin.near.x) * 1.5;
  return Math.abs(shin.near.x) > 0.6
    ? open([shin.at(x, -38.6, -1.3), shin.at(x, -40.6, -1.3), shin.at(x, -40.4, 0.6)])
    : '';
}

/** Only a close-up has fine lines. */
type FootPaths = Record<'outline' | 'lines', string>;

const hindfoot = keptWhileStill(
  (shin: BoneView, foot: BoneView): string =>
    profile(shin, foot) + closed(ankle(shin, foot))
);

/** All that stays put when her shin moves over a planted foot. */
const forefoot = keptWhileStill(
  (
    foot: BoneView,
    curl: number,
    side: Sign,
    camera: Camera,
    showsToes?: boolean
  ): FootPaths => {
    const toes = viewOf(camera, toesOf({ end: foot.bone, curl }));
    const tips = showsToes
      ? TOES.map((one) => toe(toes, one, side)).join('')
      : toe(toes, TOES[0], side) + smallToes(toes, side);
    return {
      outline: open(breadth(foot, side)) + tips,
      lines: showsToes ? toeLines(toes, side) : '',
    };
  }
);

export function footPaths(
  { body, camera, views, showsToes }: Posed,
  name: LimbName
): FootPaths {
  const { lower: shin, end: foot } = views[name];
  const front = forefoot(foot, body[name].curl, LIMBS[name].side, camera, showsToes);
  return {
    outline: hindfoot(shin, foot) + front.outline,
    lines: showsToes ? front.lines + ankleBone(shin) : '',
  };
}
