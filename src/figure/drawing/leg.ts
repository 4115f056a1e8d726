/** Draws a leg: its legging, and its bare ankle and foot. */
import { belowJoint, rootCap, shaded, type Shaded, tube } from './contours';
import { drawFoot } from './foot';
import { circle, type Disc } from './outlines';
import { filled, type LimbPatches, outline, type Posed, shading } from './patches';
import { closed } from './path';
import { courseOf, discsOf, farness, jointBall, type Profile } from './profiles';
import { alignment, type BoneView, keptWhileStill } from './views';
import type { Build } from '../body/builds';
import { LIMB_PARTS } from '../body/bulk';
import { type LimbName, LIMBS } from '../body/skeleton';
import { clamp, type Sign } from '../body/vector';

// prettier-ignore
const THIGH: Profile = [
  [1, 8.8, -1.5, 1], [8, 8.9, -1.2, 1.05], [19, 7.4, 0.2, 0.92], [32, 5.55, 0.15, 0.56],
];
// prettier-ignore
const SHIN: Profile = [
  [5, 4.6, -0.2, 0.36], [12, 5.3, -0.9, 0.48], [23, 3.6, -0.4, 0.28], [31, 2.85, 0, 0.14],
];

/** The top of a thigh, which the hips wrap. `less` shrinks it towards its outer edge. */
export function thighRoot(
  view: BoneView,
  { hips, legs }: Build,
  side: Sign,
  less: number
): Disc {
  const top = THIGH[0];
  return view.at((hips - legs + less) * side, -top[0], top[2], top[1] + legs - less);
}

const knee = (upper: BoneView, lower: BoneView, { legs }: Build): Disc =>
  jointBall(upper, lower, 4.65 + legs * 0.36, -0.7);

const thigh = keptWhileStill(
  (
    view: BoneView,
    below: BoneView,
    pelvis: BoneView,
    build: Build,
    side: Sign,
    isFlat: boolean
  ): Shaded => {
    const along = courseOf(view);
    const discs = discsOf(
      view,
      THIGH,
      build.legs,
      (build.hips - build.legs) * side
    ).concat(knee(view, below, build));
    // Seen end on, it is a plain cone, or its fullest part would be a lump.
    const seen = view.near.y < -0.93 ? [discs[0], discs[3], discs[4]] : discs;
    const contour = tube(seen, along, { left: 0, right: 0 });
    // A raised thigh is round where it lies over the top. A straight one stops short of the hem.
    const roundness = 1.3 - alignment(view, pelvis) - Math.max(0, pelvis.near.z) * 0.9;
    const cap = rootCap(contour, discs[0], along, clamp(roundness, 0.3, 0.95));
    const { fill, shade } = shaded(contour, isFlat);
    return { fill: fill + cap, shade };
  }
);

const shin = keptWhileStill(
  (view: BoneView, above: BoneView, build: Build, isFlat: boolean): Shaded => {
    const along = courseOf(view);
    const discs = [knee(above, view, build)].concat(discsOf(view, SHIN, build.legs));
    const ends = belowJoint(above.origin, view.origin, along, view.near.y);
    const { fill, shade } = shaded(tube(discs, along, ends), isFlat);
    const isEndOn = Math.abs(view.near.y) > 0.85;
    const calf = isEndOn
      ? closed(circle(view.at(0, -12, -0.7, discs[2].radius - 0.4)))
      : '';
    return { fill: fill + calf, shade };
  }
);

export function drawLeg(
  posed: Posed,
  name: LimbName,
  isKneeHidden: boolean
): LimbPatches {
  const { views, guide } = posed;
  const { skin, leggings, build } = guide;
  const { upper, lower } = views[name];
  const { side } = LIMBS[name];
  const regions = LIMB_PARTS[name];
  const far = farness(views[name], side > 0 ? views.rightLeg : views.leftLeg);
  const isFlat = far === 1;
  const above = thigh(upper, lower, views.pelvis, build, side, isFlat);
  const below = shin(lower, upper, build, isFlat);
  const joint = isKneeHidden ? closed(circle(knee(upper, lower, build))) : '';
  const foot = drawFoot(posed, name, isFlat);
  const bare = [outline(foot.fill, skin), filled(foot.fill, skin, far, regions.lower)];
  const cloth = filled(joint + below.fill, leggings, far, regions.lower);
  const pointsAtViewer = lower.near.y < -0.75;
  return {
    upper: [
      filled(above.fill, leggings, far, regions.upper),
      shading(above.shade, leggings, far),
    ],
    lower: pointsAtViewer
      ? [cloth, shading(below.shade, leggings, far)].concat(
          bare,
          shading(foot.shade, leggings, far, true)
        )
      : bare.concat(cloth, shading(below.shade + foot.shade, leggings, far)),
  };
}
