/** Draws a leg: her leggings, and her bare ankle and foot. */
import { BALL, HEEL, type Limb, LIMBS, toesOf } from '../body/skeleton';
import type { Sign } from '../body/vector';
import { type Camera, project, seen, viewOf } from './camera';
import { disc, heading, hull, strand } from './outlines';
import { closed, open } from './path';
import { girthOf, type Profile, segment, shadeOf } from './segments';
import { edged, merged, type Patch, type Sitter } from './sitter';

type LegName = 'leftLeg' | 'rightLeg';

export const THIGH_ROOT = { radius: 8.9, forward: -1.2 };

// prettier-ignore
const PROFILES = {
  thigh: [[0, THIGH_ROOT.radius, THIGH_ROOT.forward], [7, 8.8, -0.8], [22, 7.1, 0.2], [38, 4.9, 0], [41, 4.8, 0]],
  shin: [[0, 4.8, 0], [4, 4.7, 0], [12, 5.4, -0.7], [23, 3.8, -0.3], [30, 3.15, 0]],
} satisfies Record<string, Profile>;

/** From the big toe outwards. */
const TOES = [
  { out: -2.6, length: 5, radius: 1.25 },
  { out: -0.45, length: 5.1, radius: 0.85 },
  { out: 1.2, length: 4.5, radius: 0.8 },
  { out: 2.6, length: 3.6, radius: 0.75 },
  { out: 3.7, length: 2.4, radius: 0.7 },
];

function foot(camera: Camera, leg: Limb, side: Sign): string {
  const view = viewOf(camera, leg.end);
  const toes = viewOf(camera, toesOf(leg));
  const heel = seen(view, 0, HEEL.y, HEEL.z);
  const shin = viewOf(camera, leg.lower);
  const ankle = [
    disc(seen(shin, 0, -28, 0), 3.1),
    disc(seen(shin, 0, -36.5, 0), 2.4),
    disc(seen(view, 0, -3.6, -1.8), 3.2),
  ];
  const body = [
    disc(heel, 3.1),
    disc(seen(view, 0, -1, 0.4), 2.5),
    disc(seen(view, -2 * side, BALL.y, BALL.z), 2),
    disc(seen(view, 2.7 * side, BALL.y - 0.4, BALL.z - 0.8), 1.6),
  ];
  let path =
    closed(hull(body, heading(heel, seen(view, 0, HEEL.y, BALL.z)), 16)) +
    open(strand(ankle));
  for (const { out, length, radius } of TOES) {
    const root = disc(seen(toes, out * side * 0.9, radius - 1.4, -0.5), radius + 0.4);
    path += open(
      strand([root, disc(seen(toes, out * side, radius - 1.9, length), radius * 1.1)])
    );
  }
  return path;
}

function shadeOfLeg({ body, camera }: Sitter, name: LegName): number {
  return shadeOf(camera, body[name], name === 'leftLeg' ? body.rightLeg : body.leftLeg);
}

export function drawThigh(sitter: Sitter, name: LegName): Patch[] {
  const { body, camera, woman } = sitter;
  const outline = segment(
    viewOf(camera, body[name].upper),
    PROFILES.thigh,
    girthOf(woman),
    'open-round'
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
  const bare = foot(camera, body[name], LIMBS[name].side);
  const skin = merged(bare, woman.skin, shade, region);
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
