/** Shoulder, back and breathing movements, done standing or on a chair. */
import { bellyBreathing } from './belly-breathing';
import { bladeSqueeze } from './blade-squeeze';
import { chestOpener } from './chest-opener';
import { crossBodyArm } from './cross-body-arm';
import { forwardReach } from './forward-reach';
import { goalpostArms } from './goalpost-arms';
import { overheadElbowStretch } from './overhead-elbow-stretch';
import { overheadReach } from './overhead-reach';
import { ribBreathing } from './rib-breathing';
import { selfHug } from './self-hug';
import { shoulderRolls } from './shoulder-rolls';
import { shrugAndRelease } from './shrug-and-release';
import { sideReach } from './side-reach';
import { sweepingBreath } from './sweeping-breath';
import { wristStretch } from './wrist-stretch';
import type { MovementText } from '../../../../types/movement';

export const upperBody: Record<string, MovementText> = {
  'belly-breathing': bellyBreathing,
  'blade-squeeze': bladeSqueeze,
  'chest-opener': chestOpener,
  'cross-body-arm': crossBodyArm,
  'forward-reach': forwardReach,
  'goalpost-arms': goalpostArms,
  'overhead-elbow-stretch': overheadElbowStretch,
  'overhead-reach': overheadReach,
  'rib-breathing': ribBreathing,
  'self-hug': selfHug,
  'shoulder-rolls': shoulderRolls,
  'shrug-and-release': shrugAndRelease,
  'side-reach': sideReach,
  'sweeping-breath': sweepingBreath,
  'wrist-stretch': wristStretch,
};
