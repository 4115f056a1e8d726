/** How varied the first week of a sweep was. */
import isMatch from 'lodash-es/isMatch';

import { UNANSWERED, withDefaults } from '../../../src/services/profile/answers';
import type { Wishes } from '../../../src/services/suggestion/types';
import type { Routine } from '../../../src/types/records';

export interface Week {
  her: Wishes;
  titles: number;
  visitsFloor: boolean;
}

interface Figure {
  label: string;
  value: number;
  unit: string;
  atLeast: number;
}

export function firstWeek(her: Wishes, days: Routine[]): Week {
  const week = days.slice(0, 7);
  return {
    her,
    titles: new Set(week.map(({ title }) => title)).size,
    visitsFloor: week.some(({ needsFloor }) => needsFloor),
  };
}

const percentOf = (weeks: Week[], holds: (week: Week) => boolean): number =>
  (100 * weeks.filter(holds).length) / weeks.length;

export function varietyOf(weeks: Week[]): Figure[] {
  const floorAllowed = weeks.filter(({ her }) => !her.noFloor);
  const skipped = weeks.find(({ her }) => isMatch(her, withDefaults(UNANSWERED)));
  return [
    {
      label: 'a week has two titles or more',
      value: percentOf(weeks, ({ titles }) => titles >= 2),
      unit: '%',
      atLeast: 90,
    },
    {
      label: 'a week has a floor routine, if she allows the floor',
      value: percentOf(floorAllowed, ({ visitsFloor }) => visitsFloor),
      unit: '%',
      atLeast: 90,
    },
    {
      label: 'titles in a week, if she skipped onboarding',
      value: skipped?.titles ?? 0,
      unit: '',
      atLeast: 3,
    },
  ];
}
