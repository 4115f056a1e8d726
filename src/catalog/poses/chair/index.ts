/** This group's scenes, by movement id. */
import type { Scene } from '../../../types/figure';
import { ankleCircles } from './ankle-circles';
import { seatedFigureFour } from './seated-figure-four';
import { sitToStand } from './sit-to-stand';

export const scenes: Record<string, Scene> = {
  'ankle-circles': ankleCircles,
  'seated-figure-four': seatedFigureFour,
  'sit-to-stand': sitToStand,
};
