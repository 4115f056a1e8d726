/** This group's scenes, by movement id. */
import { birdDog } from './bird-dog';
import { catCow } from './cat-cow';
import { childsPose } from './childs-pose';
import { childsPoseSide } from './childs-pose-side';
import { innerThighRock } from './inner-thigh-rock';
import { kneelingHamstring } from './kneeling-hamstring';
import { kneelingToeStretch } from './kneeling-toe-stretch';
import { lowLunge } from './low-lunge';
import { puppyStretch } from './puppy-stretch';
import { threadTheNeedle } from './thread-the-needle';
import type { Scene } from '../../../types/figure';

export const scenes: Record<string, Scene> = {
  'bird-dog': birdDog,
  'cat-cow': catCow,
  'childs-pose': childsPose,
  'childs-pose-side': childsPoseSide,
  'inner-thigh-rock': innerThighRock,
  'kneeling-hamstring': kneelingHamstring,
  'kneeling-toe-stretch': kneelingToeStretch,
  'low-lunge': lowLunge,
  'puppy-stretch': puppyStretch,
  'thread-the-needle': threadTheNeedle,
};
