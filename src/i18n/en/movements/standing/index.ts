/** Standing movements that need no prop. */
import { armCircles } from './arm-circles';
import { hipCircles } from './hip-circles';
import { hipHinge } from './hip-hinge';
import { standingBackArch } from './standing-back-arch';
import { standingTwist } from './standing-twist';
import type { MovementText } from '../../../../types/movement';

export const standing: Record<string, MovementText> = {
  'arm-circles': armCircles,
  'hip-circles': hipCircles,
  'hip-hinge': hipHinge,
  'standing-back-arch': standingBackArch,
  'standing-twist': standingTwist,
};
