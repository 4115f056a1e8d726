/** Draws a leg: her leggings, and her bare ankle and foot. */
import { footPaths } from './foot';
import { beside, partWay } from './outlines';
import { edged, fineLines, type LimbPatches, merged, type Posed } from './patches';
import { open, type Point } from './path';
import { courseOf, girthOf, type Profile, segment, shadeOf } from './segments';
import { type BoneView, keptWhileStill } from './views';
import { LIMB_PARTS } from '../body/bulk';
import type { LimbName } from '../body/skeleton';
import { clamp, type Sign } from '../body/vector';

export const THIGH_ROOT = { radius: 8.9, forward: -1.2 };

// prettier-ignore
const PROFILES = {
  thigh: [[0, THIGH_ROOT.radius, THIGH_ROOT.forward], [7, 8.8, -0.8], [22, 7.1, 0.2], [38, 4.9, 0], [41, 4.8, 0]],
  shin: [[0, 4.8, 0], [4, 4.7, 0], [12, 5.4, -0.7], [23, 3.8, -0.3], [30, 3.15, 0]],
} satisfies Record<string, Profile>;

/** In radians: how far a raised thigh's edge curls round her hip. */
const MOST_CURL = 1;

/**
 * Where one edge of a thigh begins. It curls round the hip if it faces her waist, so as
 * to leave no corner on her top, and begins lower if it faces her seat.
 */
function edgeStart(
  root: Point,
  next: Point,
  along: Point,
  { right, down }: BoneView,
  radius: number,
  side: Sign
): Point[] {
  const toWaist = (along.y * right.y - along.x * down.y) * side;
  const toSeat = (along.x * down.z - along.y * right.z) * side;
  const start = partWay(root, next, clamp(toSeat - Math.abs(toWaist), 0, 0.9));
  const raised = along.x * right.y + along.y * down.y;
  const curl = clamp(toWaist * 4 + raised * 2.4 - 2.8, 0, 1) * MOST_CURL;
  return curl
    ? [
        beside(
          start,
          along,
          -radius * Math.sin(curl),
          radius * (Math.cos(curl) - 1) * side
        ),
        beside(start, along, -radius * Math.tan(curl / 2), 0),
      ]
    : [start];
}

const thigh = keptWhileStill(
  (view: BoneView, pelvis: BoneView, girth: number): string => {
    const along = courseOf(view);
    const radius = THIGH_ROOT.radius * girth;
    const flesh = segment(view, PROFILES.thigh, girth, 'open-round');
    const last = flesh.length - 1;
    const left = edgeStart(flesh[0], flesh[1], along, pelvis, radius, 1);
    const right = edgeStart(flesh[last], flesh[last - 1], along, pelvis, radius, -1);
    return open(left.concat(flesh.slice(1, last), right.reverse()));
  }
);

const shin = keptWhileStill(
  (view: BoneView, above: BoneView, girth: number, isBehind: boolean): string => {
    const ends = isBehind ? 'round-hem' : 'open-hem';
    return open(segment(view, PROFILES.shin, girth, ends, above.origin));
  }
);

/** `isBehind` if the shin lies behind the thigh. */
export function drawLeg(posed: Posed, name: LimbName, isBehind: boolean): LimbPatches {
  const { views, guide } = posed;
  const { upper, lower } = views[name];
  const regions = LIMB_PARTS[name];
  const shade = shadeOf(views[name], name === 'leftLeg' ? views.rightLeg : views.leftLeg);
  const girth = girthOf(guide);

  const foot = footPaths(posed, name);
  const skin = merged(foot.outline, guide.skin, shade, regions.lower);
  if (foot.lines) {
    skin.push(fineLines(foot.lines, guide.skin));
  }
  const cloth = edged(
    shin(lower, upper, girth, isBehind),
    guide.leggings,
    shade,
    regions.lower
  );
  const pointsAtViewer = lower.near.y < -0.75;
  return {
    upper: [
      edged(thigh(upper, views.pelvis, girth), guide.leggings, shade, regions.upper),
    ],
    lower: pointsAtViewer ? [cloth, ...skin] : [...skin, cloth],
  };
}
