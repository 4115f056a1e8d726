/** Draws a hand: flat, relaxed, wrapped round something, closed or interlaced. */
import memoize from 'lodash-es/memoize';

import { type Shaded, stroke } from './contours';
import { asideOf, type Disc, heading, hull, partWay, strand } from './outlines';
import { closed, open } from './path';
import { courseOf } from './profiles';
import { type BoneView, keptWhileStill } from './views';
import { clamp, RADIANS, type Sign } from '../body/vector';

/** From the wrist: towards the palm's side, down to the fingers, and across to the thumb. */
type Joint = [inward: number, down: number, across: number, radius: number];

/** From the first finger. `fan` is how it spreads, and `lag` how much more it curls at rest. */
const FINGERS = [
  { across: 2.4, knuckle: 8.3, length: 8.1, radius: 0.86, fan: 0.13, lag: -0.3 },
  { across: 0.78, knuckle: 8.6, length: 8.8, radius: 0.88, fan: 0.02, lag: 0 },
  { across: -0.82, knuckle: 8.3, length: 8.2, radius: 0.83, fan: -0.09, lag: 0.25 },
  { across: -2.3, knuckle: 7.7, length: 6.6, radius: 0.75, fan: -0.25, lag: 0.45 },
];
/** Each bone's share of the finger's length, of the hand's curl, and of the finger's radius. */
const FINGER_BONES = [
  { length: 0.55, bend: 0.95, radius: 0.93 },
  { length: 0.39, bend: 1.35, radius: 0.82 },
];

/** The thumb's root, knuckle and tip, at each of these curls. */
// prettier-ignore
const THUMBS: { curl: number; joints: Joint[] }[] = [
  { curl: 0, joints: [[0.1, 1.3, 0.45, 1.4], [0.85, 6.2, 4, 1], [1.15, 8.9, 6, 0.8]] },
  { curl: 14, joints: [[0.1, 1.3, 0.45, 1.4], [1.4, 6.3, 3.7, 1], [1.9, 9.9, 4.5, 0.8]] },
  { curl: 50, joints: [[0.1, 1.3, 0.45, 1.4], [2.1, 6, 3.9, 1], [4.2, 9, 3.9, 0.8]] },
  { curl: 90, joints: [[0.1, 1.3, 0.45, 1.4], [2.5, 6.2, 3.6, 1], [4.5, 8.2, 1.4, 0.8]] },
];

function thumbAt(curl: number): Joint[] {
  const next = Math.max(
    1,
    THUMBS.findIndex((thumb) => thumb.curl >= curl)
  );
  const from = THUMBS[next - 1];
  const to = THUMBS[next];
  const share = (curl - from.curl) / (to.curl - from.curl);
  return from.joints.map(
    (joint, index) =>
      joint.map(
        (value, axis) => value + (to.joints[index][axis] - value) * share
      ) as Joint
  );
}

/** The four fingers and then the thumb. */
const digitsAt = memoize(
  (curl: number, isLaced: boolean): Joint[][] => {
    const flatness = clamp(1 - curl / 12, 0, 1);
    const looseness = isLaced ? 0 : clamp(1.5 - curl / 30, 0, 1);
    const spread = isLaced ? 0.45 - curl / 100 : flatness * 0.4 + looseness * 0.25 - 0.15;
    const fingers = FINGERS.map(({ across, knuckle, length, radius, fan, lag }) => {
      const joints: Joint[] = [[0.3, knuckle - 0.4, across, radius]];
      // Flat fingers slope down from the knuckles, so that their pads touch what the palm does.
      let angle = flatness * 7 * RADIANS;
      let [inward, down, aside] = [0.35, knuckle, across];
      for (const bone of FINGER_BONES) {
        angle += curl * (1 + lag * looseness) * bone.bend * RADIANS;
        inward += Math.sin(angle) * bone.length * length;
        down += Math.cos(angle) * bone.length * length;
        aside += fan * spread * bone.length * length;
        joints.push([inward, down, aside, radius * bone.radius]);
      }
      return joints;
    });
    return [...fingers, thumbAt(curl)];
  },
  (curl, isLaced) => (isLaced ? -1 - curl : curl)
);

/** A finger that doubles back in the picture is drawn in two pieces, or it would twist. */
function digit(joints: Disc[]): string {
  const first = heading(joints[0], joints[1]);
  const rest = heading(joints[1], joints[2]);
  return first.x * rest.x + first.y * rest.y > 0.3
    ? open(strand(joints))
    : open(strand([joints[0], joints[1], joints[1]])) +
        open(strand([joints[1], joints[2], joints[2]]));
}

/** The lines between the fingers, which fade as the hand turns edge on. */
function partings(digits: Disc[][]): string {
  let path = '';
  for (let index = 1; index < FINGERS.length; index++) {
    const one = digits[index - 1];
    const next = digits[index];
    const apart = Math.abs(asideOf(one[1], heading(one[0], one[2]), next[1]));
    if (apart > 0.45) {
      const middle = partWay(one[1], next[1], 0.5);
      const web = partWay(partWay(one[0], next[0], 0.5), middle, 0.25);
      // The little finger is much the shortest.
      const end = partWay(
        index === 3 ? partWay(one[1], one[2], 0.5) : one[2],
        next[2],
        0.5
      );
      path += stroke([web, middle, end], Math.min(apart - 0.4, 0.3));
    }
  }
  return path;
}

/** The fingertips of the other hand, where they lie over the back of an interlaced one. */
function wovenFingers(view: BoneView, side: Sign): string {
  let path = '';
  for (const { across, knuckle } of FINGERS) {
    const at = (down: number, aside: number): Disc =>
      view.at(side, down - knuckle, across * 0.9 + aside);
    path += stroke([at(-2, 0.75), at(3.4, 0.85), at(4.2, 0), at(3, -0.7)], 0.42);
  }
  return path;
}

/** `interlace` runs from 0 to 1 as the fingers weave into the other hand's. */
export const drawHand = keptWhileStill(
  (
    view: BoneView,
    curl: number,
    side: Sign,
    interlace: number,
    isFlat: boolean
  ): Shaded => {
    const isLaced = interlace > 0.9;
    const digits = digitsAt(Math.round(clamp(curl, 0, 90)), isLaced).map((joints) =>
      joints.map((joint) => view.at(-side * joint[0], -joint[1], joint[2], joint[3]))
    );
    const palm = [
      view.at(0, 0, 0, 1.72),
      view.at(-0.5 * side, -4.8, -1.2, 1.3),
      view.at(-0.3 * side, -8.1, 2.15, 1.12),
      view.at(-0.3 * side, -8.7, 0.2, 1.12),
      view.at(-0.3 * side, -7.6, -2, 1.05),
    ];
    const showsWeave = !isFlat && isLaced && view.near.x * side > 0.35;
    return {
      fill: closed(hull(palm, courseOf(view), 12)) + digits.map(digit).join(''),
      shade:
        (isFlat || (showsWeave && curl > 40) ? '' : partings(digits)) +
        (showsWeave ? wovenFingers(view, side) : ''),
    };
  }
);
