/** This group's scenes, by movement id. */
import type { Scene } from '../../../types/figure';
import { wallPushUp } from './wall-push-up';

export const scenes: Record<string, Scene> = {
  'wall-push-up': wallPushUp,
};
