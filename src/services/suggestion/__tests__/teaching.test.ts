/** Choices and orders that a teacher would make for a woman with a concern. */
import range from 'lodash-es/range';

import { LEVELS } from '../../learning/level';
import { NO_LIMITS } from '../../plan/limits';
import { shiftDay } from '../../time/days';
import { timelineFor } from '../length';
import { suggest } from '../suggest';
import { LIVELY } from '../traits';

function fortnight(focus, areas, concerns) {
  const wishes = {
    focus,
    areas,
    minutes: 10,
    restSeconds: 10,
    limits: { ...NO_LIMITS, concerns },
    level: LEVELS.usual,
    rested: [],
    ownTargets: {},
  };
  const days = [];
  for (const day of range(14)) {
    const recent = days.map((segments, daysAgo) => ({
      daysAgo: daysAgo + 1,
      title: 'An earlier routine',
      movementIds: segments.map(({ movement }) => movement.id),
    }));
    const { items } = suggest({
      wishes,
      day: shiftDay('2027-01-08', day),
      premium: false,
      recent,
    }).routine;
    days.unshift(timelineFor(items, wishes).filter(({ gap }) => gap !== 'switch'));
  }
  return days;
}

test('the pelvic floor is trained several times a week in pregnancy and after a birth', () => {
  const daysWith = (concerns) =>
    fortnight('ease_stiffness', ['lower_back', 'hips'], concerns).filter((day) =>
      day.some(({ movement }) => movement.id === 'pelvic-floor-lift')
    ).length;
  expect(daysWith(['pregnant'])).toBeGreaterThanOrEqual(6);
  expect(daysWith(['recent_birth'])).toBeGreaterThanOrEqual(6);
  expect(daysWith([])).toBeLessThan(2);
});

test('she is not sent back and forth between a worktop and a wall', () => {
  const walks = fortnight(
    'posture',
    ['upper_back', 'legs'],
    ['bones', 'knees', 'balance']
  ).map((day) => day.filter(({ movesTo }) => movesTo === 'worktop').length);
  expect(Math.max(...walks)).toBe(1);
});

test('she seldom marches or swings a leg once she has begun to hold stretches', () => {
  const roused = ['ease_stiffness', 'move_freely']
    .flatMap((focus) => fortnight(focus, ['lower_back', 'hips'], ['recent_birth']))
    .filter((day) =>
      day.some(
        ({ movement }, at) =>
          LIVELY.includes(movement.id) &&
          day.slice(0, at).some((before) => before.movement.kind === 'stretch')
      )
    );
  expect(roused.length).toBeLessThanOrEqual(2);
});
