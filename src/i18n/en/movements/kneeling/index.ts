/** Kneeling movements. */
import { birdDog } from './bird-dog';
import { catCow } from './cat-cow';
import { childsPose } from './childs-pose';
import { lowLunge } from './low-lunge';
import { threadTheNeedle } from './thread-the-needle';
import type { MovementText } from '../../../../types/movement';

export const kneeling: Record<string, MovementText> = {
  'bird-dog': birdDog,
  'cat-cow': catCow,
  'childs-pose': childsPose,
  'low-lunge': lowLunge,
  'thread-the-needle': threadTheNeedle,
};
