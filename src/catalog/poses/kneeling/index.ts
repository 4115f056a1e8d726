/** This group's scenes, by movement id. */
import type { Scene } from '../../../types/figure';
import { catCow } from './cat-cow';
import { childsPose } from './childs-pose';
import { lowLunge } from './low-lunge';

export const scenes: Record<string, Scene> = {
  'cat-cow': catCow,
  'childs-pose': childsPose,
  'low-lunge': lowLunge,
};
