/** Draws the parts of her top that move with her shoulders. */
import { SHOULDER_RADIUS } from './arm';
import { beside, capsule, disc, type Disc, heading } from './outlines';
import type { Posed } from './patches';
import { closed, open, straight } from './path';
import { girthOf } from './segments';
import type { Views } from './views';
import { SHOULDER } from '../body/trunk';
import { clamp, dot, type Sign, subtract, vector, type Vector } from '../body/vector';

/** The lifts between which her side is drawn up with her shoulder. */
const FLANK = { from: 1, to: 3 };

/** Carries her side straight up into a raised sleeve, with no notch at the armpit. */
function flank(ribs: Disc, joint: Disc): string {
  const along = heading(ribs, joint);
  return straight([
    beside(ribs, along, 0, ribs.radius),
    beside(joint, along, 0, joint.radius),
    beside(joint, along, 0, -joint.radius),
    beside(ribs, along, 0, -ribs.radius),
  ]);
}

function jointOf({ leftArm, rightArm }: Views, side: Sign): Vector {
  return (side > 0 ? leftArm : rightArm).upper.origin;
}

export function shoulder({ views, guide }: Posed, side: Sign): string {
  const { chest } = views;
  const joint = jointOf(views, side);
  const girth = girthOf(guide);
  const radius = SHOULDER_RADIUS * girth;
  const up = vector(chest.right.y, chest.down.y, chest.near.y);
  const lift = Math.max(0, dot(subtract(joint, chest.origin), up) - SHOULDER.y);
  const byNeck = chest.at(5 * side, 19.6 + lift * 0.7, -1.4, 5.2);
  const slope = closed(capsule(byNeck, disc(joint, radius)));
  const share = clamp((lift - FLANK.from) / (FLANK.to - FLANK.from), 0, 1);
  return share
    ? slope + flank(chest.at(7.6 * girth * side, 7, -1, 5), disc(joint, radius * share))
    : slope;
}

/** Her shoulder blades go with her shoulders, and show that this is her back. */
export function blades(views: Views): string {
  const { chest } = views;
  let path = '';
  for (const side of [-1, 1] as const) {
    if (chest.near.x * side * 0.5 - chest.near.z > 0.6) {
      const joint = jointOf(views, side);
      const rest = chest.at(SHOULDER.x * side, SHOULDER.y, SHOULDER.z);
      const top = chest.at(5.4 * side, 18.5, -7);
      const tip = chest.at(8.2 * side, 9, -7);
      const inner = chest.at(3.8 * side, 11, -8);
      const outer = chest.at(4.9 * side, 11.6, -8);
      path += open(
        [top, inner, tip, tip, outer, top].map(({ x, y }) => ({
          x: x + joint.x - rest.x,
          y: y + (joint.y - rest.y) / 2,
        }))
      );
    }
  }
  return path;
}
