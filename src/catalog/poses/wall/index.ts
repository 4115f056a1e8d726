/** This group's scenes, by movement id. */
import type { Scene } from '../../../types/figure';
import { wallCalfStretch } from './wall-calf-stretch';
import { wallPushUp } from './wall-push-up';

export const scenes: Record<string, Scene> = {
  'wall-calf-stretch': wallCalfStretch,
  'wall-push-up': wallPushUp,
};
