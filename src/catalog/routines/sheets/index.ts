/** Every built-in routine's sheet, in the order of Browse. */
import sortBy from 'lodash-es/sortBy';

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

const FIRST = ['standingStretches', 'neckAndShoulders', 'dayOnYourFeet'];

export const sheets = sortBy(
  [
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
  ],
  ({ name }) => !FIRST.includes(name)
);
