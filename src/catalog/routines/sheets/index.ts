/** Every built-in routine's sheet, in the order of Browse. */
import { easeStiffness } from './easeStiffness';
import { exercise } from './exercise';
import { longDay } from './longDay';
import { morningAndNight } from './morningAndNight';
import { moveFreely } from './moveFreely';
import { posture } from './posture';
import { strength } from './strength';
import { unwind } from './unwind';
import { womensHealth } from './womensHealth';
import { work } from './work';

export const sheets = [
  ...easeStiffness,
  ...posture,
  ...moveFreely,
  ...unwind,
  ...work,
  ...morningAndNight,
  ...longDay,
  ...womensHealth,
  ...strength,
  ...exercise,
];
