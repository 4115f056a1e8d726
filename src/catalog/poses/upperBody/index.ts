/** This group's scenes, by movement id. */
import type { Scene } from '../../../types/figure';
import { bellyBreathing } from './belly-breathing';
import { bladeSqueeze } from './blade-squeeze';
import { crossBodyArm } from './cross-body-arm';
import { overheadElbowStretch } from './overhead-elbow-stretch';
import { shoulderRolls } from './shoulder-rolls';
import { sideReach } from './side-reach';

export const scenes: Record<string, Scene> = {
  'belly-breathing': bellyBreathing,
  'blade-squeeze': bladeSqueeze,
  'cross-body-arm': crossBodyArm,
  'overhead-elbow-stretch': overheadElbowStretch,
  'shoulder-rolls': shoulderRolls,
  'side-reach': sideReach,
};
