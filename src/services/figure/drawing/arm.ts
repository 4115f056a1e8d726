/** Draws an arm: its sleeve, its skin and its hand. */
import { unrotate } from '../body/rotation';
import { type Limb, LIMBS } from '../body/skeleton';
import { clamp, RADIANS, type Sign } from '../body/vector';
import { type Camera, project, seen, viewOf } from './camera';
import { tone } from './colour';
import { disc, heading, hull, strand } from './outlines';
import { closed, open } from './path';
import { girthOf, type Profile, segment, shadeOf } from './segments';
import { edged, merged, type Patch, type Sitter } from './sitter';

type ArmName = 'leftArm' | 'rightArm';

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

function hand(camera: Camera, { end, curl }: Limb, side: Sign): string {
  const view = viewOf(camera, end);
  const bend = curl * RADIANS;
  const palm = [
    disc(view.origin, 1.95),
    disc(seen(view, 0, -7.8, 1.9), 1.35),
    disc(seen(view, 0, -7.4, -1.85), 1.3),
  ];
  let path = closed(hull(palm, heading(view.origin, seen(view, 0, -1, 0)), 8));
  for (const { across, knuckle, length } of FINGERS) {
    const half = length / 2;
    const inward = -side * Math.sin(bend) * half;
    const down = knuckle + Math.cos(bend) * half;
    const tip = seen(
      view,
      inward - side * Math.sin(2 * bend) * half,
      -down - Math.cos(2 * bend) * half,
      across * FINGER_SPREAD
    );
    path += open(
      strand([
        disc(seen(view, 0, 1 - knuckle, across), 0.95),
        disc(seen(view, inward, -down, across * 1.08), 0.82),
        disc(tip, 0.66),
      ])
    );
  }
  const thumb = [
    disc(seen(view, -0.3 * side, -1.8, 0.7), 1.5),
    disc(seen(view, -side, -5.6, 3.9), 1.15),
    disc(seen(view, -(1.1 + bend * 1.8) * side, -9, 5.2 - bend * 2), 0.8),
  ];
  return path + open(strand(thumb));
}

function shadeOfArm({ body, camera }: Sitter, name: ArmName): number {
  return shadeOf(camera, body[name], name === 'leftArm' ? body.rightArm : body.leftArm);
}

export function drawUpperArm(sitter: Sitter, name: ArmName): Patch[] {
  const { body, camera, woman } = sitter;
  const view = viewOf(camera, body[name].upper);
  const shade = shadeOfArm(sitter, name);
  const girth = girthOf(woman);
  const region = `${name}.upper`;
  // The sleeve needs its line only from the side, where it lies over her top.
  const sideOn = clamp(Math.abs(unrotate(body.chest.turn, camera.near).x) * 1.6, 0, 1);
  const sleeve = edged(
    open(segment(view, PROFILES.sleeve, girth, 'open-hem')),
    woman.top,
    shade,
    region
  );
  sleeve.stroke = sideOn > 0.1 ? tone(woman.top, sideOn) : undefined;
  return [
    edged(
      open(segment(view, PROFILES.upper, girth, 'open-round')),
      woman.skin,
      shade,
      region
    ),
    sleeve,
  ];
}

export function drawForearm(sitter: Sitter, name: ArmName, isBehind: boolean): Patch[] {
  const { body, camera, woman } = sitter;
  const view = viewOf(camera, body[name].lower);
  const forearm = segment(
    view,
    PROFILES.lower,
    girthOf(woman),
    isBehind ? 'round-round' : 'open-round',
    project(camera, body[name].upper.at)
  );
  const d = open(forearm) + hand(camera, body[name], LIMBS[name].side);
  return merged(d, woman.skin, shadeOfArm(sitter, name), `${name}.lower`);
}
