/** This group's scenes, by movement id. */
import { birdDog } from './bird-dog';
import { catCow } from './cat-cow';
import { childsPose } from './childs-pose';
import { lowLunge } from './low-lunge';
import { threadTheNeedle } from './thread-the-needle';
import type { Scene } from '../../../types/figure';

export const scenes: Record<string, Scene> = {
  'bird-dog': birdDog,
  'cat-cow': catCow,
  'childs-pose': childsPose,
  'low-lunge': lowLunge,
  'thread-the-needle': threadTheNeedle,
};
