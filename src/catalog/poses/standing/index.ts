/** This group's scenes, by movement id. */
import { armCircles } from './arm-circles';
import { hipCircles } from './hip-circles';
import { hipHinge } from './hip-hinge';
import { standingBackArch } from './standing-back-arch';
import { standingTwist } from './standing-twist';
import type { Scene } from '../../../types/figure';

export const scenes: Record<string, Scene> = {
  'arm-circles': armCircles,
  'hip-circles': hipCircles,
  'hip-hinge': hipHinge,
  'standing-back-arch': standingBackArch,
  'standing-twist': standingTwist,
};
