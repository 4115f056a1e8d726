/** Standing movements at a wall. */
import { bentKneeCalf } from './bent-knee-calf';
import { longBackStretch } from './long-back-stretch';
import { outerHipStretch } from './outer-hip-stretch';
import { standingHamstring } from './standing-hamstring';
import { standingHipFlexor } from './standing-hip-flexor';
import { wallAngel } from './wall-angel';
import { wallCalfStretch } from './wall-calf-stretch';
import { wallChestStretch } from './wall-chest-stretch';
import { wallPelvicTilt } from './wall-pelvic-tilt';
import { wallPushUp } from './wall-push-up';
import { wallSoleStretch } from './wall-sole-stretch';
import type { MovementText } from '../../../../types/movement';

export const wall: Record<string, MovementText> = {
  'bent-knee-calf': bentKneeCalf,
  'long-back-stretch': longBackStretch,
  'outer-hip-stretch': outerHipStretch,
  'standing-hamstring': standingHamstring,
  'standing-hip-flexor': standingHipFlexor,
  'wall-angel': wallAngel,
  'wall-calf-stretch': wallCalfStretch,
  'wall-chest-stretch': wallChestStretch,
  'wall-pelvic-tilt': wallPelvicTilt,
  'wall-push-up': wallPushUp,
  'wall-sole-stretch': wallSoleStretch,
};
