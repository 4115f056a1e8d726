/** Draws an arm: its sleeve, its skin and its hand. */
import { belowJoint, rootCap, shaded, type Shaded, tube } from './contours';
import type { Guide } from './guides';
import { drawHand } from './hand';
import { circle, disc, type Disc, heading, strand } from './outlines';
import { filled, type LimbPatches, outline, type Posed, shading } from './patches';
import { closed, open } from './path';
import { courseOf, discsOf, farness, jointBall, type Profile } from './profiles';
import { alignment, type BoneView, keptWhileStill } from './views';
import type { Build } from '../body/builds';
import { LIMB_PARTS } from '../body/bulk';
import { type LimbName, LIMBS } from '../body/skeleton';
import type { Sign } from '../body/vector';

/** The round top of a sleeve. It draws in towards the neck as the arm goes overhead. */
export function sleeveRoot(
  arm: BoneView,
  chest: BoneView,
  { arms }: Build,
  side: Sign
): Disc {
  const overhead = Math.max(0, -alignment(arm, chest));
  const { x, y } = arm.at(0, -1.5, 0);
  const inward = (0.15 + overhead * 1.3) * side;
  return {
    x: x - chest.right.x * inward,
    y: y - chest.down.x * inward,
    radius: 4.25 + arms * 0.85 - overhead * 0.3,
  };
}

const elbow = (upper: BoneView, lower: BoneView, { arms }: Build): Disc =>
  jointBall(upper, lower, 3.2 + arms * 0.66, 0.6);

/** A hem that bows towards the shoulder by less than this still lies over the arm. */
const LEAST_BOW = 0.15;

// prettier-ignore
const UPPER_ARM: Record<Guide['sleeves'], Record<'sleeve' | 'skin', Profile>> = {
  short: {
    sleeve: [[7, 4.2, 0, 0.95], [11, 4, 0, 1]],
    skin: [[11, 3.8, 0, 1], [15, 3.8, 0, 0.98], [21.5, 3.4, 0.15, 0.8]],
  },
  elbow: {
    sleeve: [[7, 4.2, 0, 0.95], [12, 4.1, 0, 1.05], [19, 3.75, 0, 0.9]],
    skin: [[19, 3.5, 0, 0.9], [21.5, 3.4, 0.15, 0.8]],
  },
};
// prettier-ignore
const FOREARM: Profile = [
  [7, 3.3, 0.2, 0.62], [15.5, 2.5, 0, 0.4], [21.5, 2, 0, 0.16], [24, 1.95, 0, 0.08],
];

const upperArm = keptWhileStill(
  (
    view: BoneView,
    below: BoneView,
    chest: BoneView,
    { build, sleeves }: Guide,
    side: Sign,
    isFlat: boolean
  ) => {
    const along = courseOf(view);
    const cloth = [sleeveRoot(view, chest, build, side)].concat(
      discsOf(view, UPPER_ARM[sleeves].sleeve, build.arms)
    );
    const flesh = discsOf(view, UPPER_ARM[sleeves].skin, build.arms).concat(
      elbow(view, below, build)
    );
    const pointsAtViewer = view.near.y < -LEAST_BOW;
    const hem = pointsAtViewer ? 0 : view.near.y;
    const sleeve = shaded(tube(cloth, along, { left: 0, right: 0, hem }), isFlat);
    const bare = tube(flesh, along, { left: 1, right: 1 });
    const root = rootCap(
      bare,
      flesh[0],
      along,
      pointsAtViewer ? -view.near.y : 2 * LEAST_BOW
    );
    const skin = shaded(bare, isFlat);
    return {
      skin: skin.fill + root,
      sleeve: sleeve.fill + closed(circle(cloth[0])),
      shade: skin.shade + sleeve.shade,
      pointsAtViewer,
    };
  }
);

const forearm = keptWhileStill(
  (view: BoneView, above: BoneView, build: Build, isFlat: boolean): Shaded => {
    const along = courseOf(view);
    const ends = belowJoint(above.origin, view.origin, along);
    const contour = tube(
      [elbow(above, view, build)].concat(discsOf(view, FOREARM, build.arms)),
      along,
      ends
    );
    // The shade dies away at the wrist, so that no line crosses it.
    const wrist = FOREARM.length;
    for (let index = wrist; index < contour.edge.length - wrist; index++) {
      contour.inner[index] = contour.edge[index];
    }
    return shaded(contour, isFlat);
  }
);

/** Rounds off the inside of a bent wrist. */
function wristCurve(lower: BoneView, hand: BoneView): string {
  if (alignment(lower, hand) > 0.96) {
    return '';
  }
  const from = lower.at(0, -19.5, 0, 1.65);
  const to = hand.at(0, -4.5, 0, 1.35);
  const before = heading(from, hand.origin);
  const after = heading(hand.origin, to);
  const straightness = before.x * after.x + before.y * after.y;
  return straightness > -0.3
    ? open(strand([from, disc(hand.origin, 2.35 - straightness * 0.6), to]))
    : '';
}

export function drawArm(
  { body, views, guide }: Posed,
  name: LimbName,
  isElbowHidden: boolean
): LimbPatches {
  const { upper, lower, end } = views[name];
  const { side } = LIMBS[name];
  const regions = LIMB_PARTS[name];
  const far = farness(views[name], side > 0 ? views.rightArm : views.leftArm);
  const isFlat = far === 1;
  const above = upperArm(upper, lower, views.chest, guide, side, isFlat);
  const below = forearm(lower, upper, guide.build, isFlat);
  const hand = drawHand(end, body[name].curl, side, body.interlace, isFlat);
  const joint = isElbowHidden ? closed(circle(elbow(upper, lower, guide.build))) : '';
  const wrist = wristCurve(lower, end);
  const skin = filled(above.skin, guide.skin, far, regions.upper);
  const sleeve = filled(above.sleeve, guide.top, far, regions.upper);
  const shade = shading(above.shade, guide.skin, far);
  return {
    upper: above.pointsAtViewer ? [sleeve, skin, shade] : [skin, sleeve, shade],
    lower: [
      outline(wrist + hand.fill, guide.skin),
      filled(joint + below.fill + wrist + hand.fill, guide.skin, far, regions.lower),
      shading(below.shade + hand.shade, guide.skin, far),
    ],
  };
}
