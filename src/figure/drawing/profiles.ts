/** The flesh along one bone of an arm or leg. */
import { type Disc, heading } from './outlines';
import type { Point } from './path';
import { alignment, type BoneView, type LimbViews } from './views';
import { clamp, distance } from '../body/vector';

/**
 * How far down the bone, the slim build's radius there, how far forward the muscle sits, and
 * the share that it takes of what another build adds.
 */
export type Profile = [down: number, radius: number, forward: number, gain: number][];

/** `added` thickens the limb all round, and `outward` moves the top of it along the bone's x. */
export function discsOf(
  view: BoneView,
  profile: Profile,
  added: number,
  outward = 0
): Disc[] {
  return profile.map((row) =>
    view.at(
      outward * Math.max(0, 1 - row[0] / 32),
      -row[0],
      row[2],
      row[1] + added * row[3]
    )
  );
}

/**
 * The ball of an elbow or knee. As the joint bends it swells into the fold by up to `swell`,
 * which is along the upper bone's z, and so rounds the outside of the bend.
 */
export function jointBall(
  upper: BoneView,
  lower: BoneView,
  radius: number,
  swell: number
): Disc {
  const cosine = clamp(alignment(upper, lower), -1, 1);
  // From any other side than the hinge's, a larger ball would look like a knob.
  const seen = swell * upper.near.x * upper.near.x;
  const inward = seen * Math.sqrt(1 - cosine * cosine);
  const up = Math.abs(seen) * Math.min(1 - cosine, 1.2);
  const { right, down } = upper;
  return {
    x: lower.origin.x + right.y * up + right.z * inward,
    y: lower.origin.y + down.y * up + down.z * inward,
    radius: radius + Math.abs(inward),
  };
}

/** The limb on the far side darkens as the figure turns side on. At 1 it is one flat tone. */
export function farness(limb: LimbViews, twin: LimbViews): number {
  const { origin } = limb.upper;
  const across = twin.upper.origin;
  return clamp(((across.z - origin.z) / distance(across, origin)) * 11 - 9.45, 0, 1);
}

/** The way that a limb's bone runs in the picture. */
export const courseOf = (view: BoneView): Point =>
  heading(view.origin, view.at(0, -1, 0));
