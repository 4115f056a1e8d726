import fc from 'fast-check';

import { planOf } from '../../../../dev/samplePlan';
import { idsOf, itemsOf } from '../../../../dev/testing/plans';
import { builtinRoutines, itemMovement, movements } from '../../../catalog';
import { NO_LIMITS } from '../limits';
import { substitutesFor } from '../substitution';
import { swapsFor } from '../swaps';

const ALL_IDS = movements.map(({ id }) => id);
const only = (...kept) => ({ leftOut: ALL_IDS.filter((id) => !kept.includes(id)) });
const offered = (ids, index, limits = {}, areas = []) =>
  substitutesFor(itemsOf(ids), index, { ...NO_LIMITS, ...limits }, areas).map(
    ({ id }) => id
  );

test('the closest match comes first', () => {
  expect(offered('shoulder-rolls ear-to-shoulder self-hug', 1)[0]).toBe(
    'diagonal-neck-stretch'
  );
});

test('a swap keeps to the area that a movement is for, before one that it touches on', () => {
  const plan = planOf(
    itemsOf('shrug-and-release chin-tuck ear-to-shoulder wall-calf-stretch')
  );
  const offers = swapsFor(plan, plan.items[1], NO_LIMITS).slice(0, 4);
  expect(offers.filter(({ areas }) => !areas.includes('neck'))).toEqual([]);
});

test('the kind gives way before the position, and the area never does', () => {
  expect(
    offered(
      'hip-circles wall-calf-stretch long-back-stretch',
      1,
      only(
        'self-hug',
        'lying-hamstring',
        'seated-hamstring',
        'heel-toe-rock',
        'bent-knee-calf'
      )
    )
  ).toEqual(['bent-knee-calf', 'heel-toe-rock', 'seated-hamstring', 'lying-hamstring']);
});

test('the only item for an area of hers gives way to another for that area', () => {
  const limits = only('leg-swings', 'seated-pelvic-rock');
  expect(offered('neck-turn hip-hinge heel-raises', 1, limits)[0]).toBe('leg-swings');
  expect(
    offered('neck-turn hip-hinge heel-raises', 1, limits, [
      'neck',
      'lower_back',
      'legs',
    ])[0]
  ).toBe('seated-pelvic-rock');
});

test('breathing on the floor gives way to breathing on the floor', () => {
  expect(offered('cat-cow resting-breath', 1, { concerns: ['pregnant'] })[0]).toBe(
    'side-lying-rest'
  );
});

test('a substitute shares an area or is breathing for breathing, is new, and keeps to her limits', () => {
  fc.assert(
    fc.property(
      fc.shuffledSubarray(ALL_IDS, { minLength: 1, maxLength: 20 }),
      fc.nat(),
      fc.constantFrom('anywhere', 'no_floor'),
      fc.subarray(ALL_IDS),
      (ids, at, place, leftOut) => {
        const items = itemsOf(ids.join(' '));
        const original = itemMovement(items[at % items.length]);
        const wrong = substitutesFor(items, at % items.length, {
          ...NO_LIMITS,
          place,
          leftOut,
        }).filter(
          ({ id, needsFloor, areas, kind }) =>
            [...idsOf(items), ...leftOut].includes(id) ||
            (place === 'no_floor' && needsFloor) ||
            (kind === 'breathing'
              ? original.kind !== kind
              : !areas.some((area) => original.areas.includes(area)))
        );
        expect(wrong).toEqual([]);
      }
    ),
    { seed: 1 }
  );
});

test('every item of every built-in routine has a substitute', () => {
  const stuck = builtinRoutines.flatMap(({ title, items }) =>
    items
      .filter((_, index) => substitutesFor(items, index, NO_LIMITS).length === 0)
      .map(({ movementId }) => `${title}: ${movementId}`)
  );
  expect(stuck).toEqual([]);
});
