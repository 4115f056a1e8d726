/** Draws a leg: her leggings, and her bare ankle and foot. */
import { LIMBS } from '../body/skeleton';
import { clamp, type Sign } from '../body/vector';
import { type BoneView, project, seen, viewOf } from './camera';
import { footLines, footPath } from './foot';
import { beside, heading, partWay } from './outlines';
import { open, type Point } from './path';
import { girthOf, type Profile, segment, shadeOf } from './segments';
import { edged, fineLines, merged, type Patch, type Sitter } from './sitter';

type LegName = 'leftLeg' | 'rightLeg';

export const THIGH_ROOT = { radius: 8.9, forward: -1.2 };

// prettier-ignore
const PROFILES = {
  thigh: [[0, THIGH_ROOT.radius, THIGH_ROOT.forward], [7, 8.8, -0.8], [22, 7.1, 0.2], [38, 4.9, 0], [41, 4.8, 0]],
  shin: [[0, 4.8, 0], [4, 4.7, 0], [12, 5.4, -0.7], [23, 3.8, -0.3], [30, 3.15, 0]],
} satisfies Record<string, Profile>;

function shadeOfLeg({ body, camera }: Sitter, name: LegName): number {
  return shadeOf(camera, body[name], name === 'leftLeg' ? body.rightLeg : body.leftLeg);
}

/** In radians: how far a raised thigh's edge curls round her hip. */
const MOST_CURL = 1;

/**
 * Where one edge of a thigh begins. It curls round the hip if it faces her waist, so as
 * to leave no corner on her top, and begins lower if it faces her seat.
 */
function edgeStart(
  [root, next]: Point[],
  thigh: BoneView,
  { right, down }: BoneView,
  radius: number,
  side: Sign
): Point[] {
  const along = heading(thigh.origin, seen(thigh, 0, -1, 0));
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

export function drawThigh(sitter: Sitter, name: LegName): Patch[] {
  const { body, camera, woman } = sitter;
  const view = viewOf(camera, body[name].upper);
  const pelvis = viewOf(camera, body.pelvis);
  const girth = girthOf(woman);
  const radius = THIGH_ROOT.radius * girth;
  const flesh = segment(view, PROFILES.thigh, girth, 'open-round');
  const outline = edgeStart(flesh, view, pelvis, radius, 1).concat(
    flesh.slice(1, -1),
    edgeStart(flesh.slice(-2).reverse(), view, pelvis, radius, -1).reverse()
  );
  return [
    edged(open(outline), woman.leggings, shadeOfLeg(sitter, name), `${name}.upper`),
  ];
}

export function drawShin(sitter: Sitter, name: LegName, isBehind: boolean): Patch[] {
  const { body, camera, woman } = sitter;
  const view = viewOf(camera, body[name].lower);
  const shade = shadeOfLeg(sitter, name);

  const region = `${name}.lower`;
  const { side } = LIMBS[name];
  const skin = merged(
    footPath(sitter, body[name], view, side),
    woman.skin,
    shade,
    region
  );
  if (sitter.showsToes) {
    skin.push(fineLines(footLines(camera, body[name], view, side), woman.skin));
  }
  const ends = isBehind ? 'round-hem' : 'open-hem';
  const outline = segment(
    view,
    PROFILES.shin,
    girthOf(woman),
    ends,
    project(camera, body[name].upper.at)
  );
  const cloth = edged(open(outline), woman.leggings, shade, region);
  const pointsAtViewer = view.near.y < -0.75;
  return pointsAtViewer ? [cloth, ...skin] : [...skin, cloth];
}
