/** This group's scenes, by movement id. */
import type { Scene } from '../../../types/figure';
import { catCow } from './cat-cow';

export const scenes: Record<string, Scene> = {
  'cat-cow': catCow,
};
