/** Draws the parts of her top that move with her shoulders. */
import type { Limb } from '../body/skeleton';
import { SHOULDER } from '../body/trunk';
import { clamp, dot, type Sign, subtract, vector } from '../body/vector';
import { SHOULDER_RADIUS } from './arm';
import { type BoneView, project, seen } from './camera';
import { beside, capsule, disc, type Disc, heading } from './outlines';
import { closed, open, straight } from './path';
import { girthOf } from './segments';
import type { Sitter } from './sitter';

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

export function shoulder(
  { camera, woman }: Sitter,
  chest: BoneView,
  arm: Limb,
  side: Sign
): string {
  const joint = project(camera, arm.upper.at);
  const girth = girthOf(woman);
  const radius = SHOULDER_RADIUS * girth;
  const up = vector(chest.right.y, chest.down.y, chest.near.y);
  const lift = Math.max(0, dot(subtract(joint, chest.origin), up) - SHOULDER.y);
  const byNeck = seen(chest, 5 * side, 19.6 + lift * 0.7, -1.4);
  const slope = closed(capsule(byNeck, 5.2, joint, radius));
  const share = clamp((lift - FLANK.from) / (FLANK.to - FLANK.from), 0, 1);
  return share
    ? slope +
        flank(
          disc(seen(chest, 7.6 * girth * side, 7, -1), 5),
          disc(joint, radius * share)
        )
    : slope;
}

/** Her shoulder blades go with her shoulders, and show that this is her back. */
export function blades({ body, camera }: Sitter, chest: BoneView): string {
  const { near, origin } = chest;
  let path = '';
  for (let side = -1; side <= 1; side += 2) {
    if (near.x * side * 0.5 - near.z > 0.6) {
      const joint = project(camera, (side > 0 ? body.leftArm : body.rightArm).upper.at);
      const rest = seen(chest, SHOULDER.x * side, SHOULDER.y, SHOULDER.z);
      const moved = {
        x: origin.x + joint.x - rest.x,
        y: origin.y + (joint.y - rest.y) / 2,
        z: 0,
      };
      const blade = { ...chest, origin: moved };
      const top = seen(blade, 5.4 * side, 18.5, -7);
      const tip = seen(blade, 8.2 * side, 9, -7);
      path += open([
        top,
        seen(blade, 3.8 * side, 11, -8),
        tip,
        tip,
        seen(blade, 4.9 * side, 11.6, -8),
        top,
      ]);
    }
  }
  return path;
}
