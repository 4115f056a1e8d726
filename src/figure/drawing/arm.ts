/** Draws an arm: its sleeve, its skin and its hand. */
import { tone } from './colour';
import { disc, hull, strand } from './outlines';
import { edged, type LimbPatches, merged, type Posed } from './patches';
import { closed, open } from './path';
import { courseOf, girthOf, type Profile, segment, shadeOf } from './segments';
import { type BoneView, keptWhileStill } from './views';
import { LIMB_PARTS } from '../body/bulk';
import { type LimbName, LIMBS } from '../body/skeleton';
import { RADIANS, type Sign } from '../body/vector';

export const SHOULDER_RADIUS = 4.3;

// prettier-ignore
const PROFILES = {
  sleeve: [[0, SHOULDER_RADIUS - 0.06, 0], [5, 4.35, 0], [11, 4.1, 0]],
  upper: [[7, 3.6, 0], [14, 3.85, 0], [24, 3.05, 0], [28, 2.9, 0]],
  lower: [[0, 2.85, 0], [6, 3.35, 0], [16, 2.2, 0], [23.4, 1.8, 0]],
} satisfies Record<string, Profile>;

/** Across the hand from the first finger, with each one's knuckle and length. */
const FINGERS = [
  { across: 2.3, knuckle: 8.4, length: 7 },
  { across: 0.75, knuckle: 8.7, length: 7.7 },
  { across: -0.8, knuckle: 8.5, length: 7.2 },
  { across: -2.25, knuckle: 8, length: 5.8 },
];
const FINGER_SPREAD = 1.16;

const hand = keptWhileStill((view: BoneView, curl: number, side: Sign): string => {
  const bend = curl * RADIANS;
  const palm = [
    disc(view.origin, 1.95),
    view.at(0, -7.8, 1.9, 1.35),
    view.at(0, -7.4, -1.85, 1.3),
  ];
  // How far in and down a finger's middle joint and its tip lie, as shares of its length.
  const jointIn = (-side * Math.sin(bend)) / 2;
  const jointDown = Math.cos(bend) / 2;
  const tipIn = jointIn - (side * Math.sin(2 * bend)) / 2;
  const tipDown = jointDown + Math.cos(2 * bend) / 2;
  let path = closed(hull(palm, courseOf(view), 8));
  for (const { across, knuckle, length } of FINGERS) {
    path += open(
      strand([
        view.at(0, 1 - knuckle, across, 0.95),
        view.at(jointIn * length, -knuckle - jointDown * length, across * 1.08, 0.82),
        view.at(
          tipIn * length,
          -knuckle - tipDown * length,
          across * FINGER_SPREAD,
          0.66
        ),
      ])
    );
  }
  const thumb = [
    view.at(-0.3 * side, -1.8, 0.7, 1.5),
    view.at(-side, -5.6, 3.9, 1.15),
    view.at(-(1.1 + bend * 1.8) * side, -9, 5.2 - bend * 2, 0.8),
  ];
  return path + open(strand(thumb));
});

const upperArm = keptWhileStill((view: BoneView, girth: number) => ({
  skin: open(segment(view, PROFILES.upper, girth, 'open-round')),
  cloth: open(segment(view, PROFILES.sleeve, girth, 'open-hem')),
}));

/** `isBehind` if the forearm lies behind the upper arm. */
export function drawArm(
  { body, views, guide }: Posed,
  name: LimbName,
  isBehind: boolean
): LimbPatches {
  const { upper, lower, end } = views[name];
  const { side } = LIMBS[name];
  const regions = LIMB_PARTS[name];
  const shade = shadeOf(views[name], side > 0 ? views.rightArm : views.leftArm);
  const girth = girthOf(guide);

  const { skin, cloth } = upperArm(upper, girth);
  const sleeve = edged(cloth, guide.top, shade, regions.upper);
  // The sleeve needs its line only from the side, where it lies over her top.
  const sideOn = Math.min(Math.abs(views.chest.near.x) * 1.6, 1);
  sleeve.stroke = sideOn > 0.1 ? tone(guide.top, sideOn) : undefined;

  const ends = isBehind ? 'round-round' : 'open-round';
  const forearm =
    open(segment(lower, PROFILES.lower, girth, ends, upper.origin)) +
    hand(end, body[name].curl, side);
  return {
    upper: [edged(skin, guide.skin, shade, regions.upper), sleeve],
    lower: merged(forearm, guide.skin, shade, regions.lower),
  };
}
