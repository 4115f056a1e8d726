/** This group's scenes, by movement id. */
import type { Scene } from '../../../types/figure';
import { armCircles } from './arm-circles';

export const scenes: Record<string, Scene> = {
  'arm-circles': armCircles,
};
