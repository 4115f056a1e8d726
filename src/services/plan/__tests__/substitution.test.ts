import fc from 'fast-check';

import { idsOf, plansOf } from '../../../../dev/testing/suggestion/plans';
import { teachingFaults } from '../../../../dev/testing/suggestion/teaching';
import { builtinRoutines, movementOf, movements, needsFloor } from '../../../catalog';
import { noFloorVersion, swapsFor } from '../substitution';

const ANYTHING = { noFloor: false, leftOut: [] };
const ALL_IDS = movements.map(({ id }) => id);
const allBut = (...kept) => ALL_IDS.filter((id) => !kept.includes(id));
const anyItems = fc
  .shuffledSubarray(ALL_IDS, { minLength: 1, maxLength: 20 })
  .map((ids) => plansOf(ids.join(' ')));

describe('swaps', () => {
  const offered = (ids, index, limits = ANYTHING) =>
    swapsFor(plansOf(ids), index, limits).map(({ id }) => id);

  test('put the closest match first', () => {
    expect(offered('shoulder-rolls ear-to-shoulder self-hug', 1)[0]).toBe(
      'diagonal-neck-stretch'
    );
  });

  test('relax the kind before the position, and never the area', () => {
    const among = (...kept) =>
      offered('hip-circles wall-calf-stretch long-back-stretch', 1, {
        noFloor: false,
        leftOut: allBut('self-hug', ...kept),
      });
    expect(among('seated-hamstring', 'heel-toe-rock', 'bent-knee-calf')).toEqual([
      'bent-knee-calf',
      'heel-toe-rock',
    ]);
    expect(among('seated-hamstring')).toEqual(['seated-hamstring']);
    expect(among()).toEqual([]);
  });

  test('share an area, are new to the routine and keep to her limits', () => {
    fc.assert(
      fc.property(
        anyItems,
        fc.nat(),
        fc.boolean(),
        fc.subarray(ALL_IDS),
        (items, at, noFloor, leftOut) => {
          const index = at % items.length;
          const barred = [...idsOf(items), ...leftOut];
          const wrong = swapsFor(items, index, { noFloor, leftOut }).filter(
            (swap) =>
              barred.includes(swap.id) ||
              (noFloor && swap.needsFloor) ||
              !swap.areas.some((area) => movementOf(items[index]).areas.includes(area))
          );
          expect(wrong).toEqual([]);
        }
      ),
      { seed: 1 }
    );
  });

  test('never put a standing-or-seated movement among floor items', () => {
    const limits = { noFloor: false, leftOut: allBut('neck-turn') };
    expect(offered('bridge lying-head-roll resting-breath', 1, limits)).toEqual([]);
  });

  test('exist for every item of every built-in routine', () => {
    const stuck = builtinRoutines.flatMap(({ title, items }) =>
      items
        .filter((_, index) => swapsFor(items, index, ANYTHING).length === 0)
        .map(({ movementId }) => `${title}: ${movementId}`)
    );
    expect(stuck).toEqual([]);
  });
});

describe('a no-floor version', () => {
  test("takes each movement's own counterpart, and says what changed", () => {
    const { items, replacements } = noFloorVersion(
      plansOf('shoulder-rolls cat-cow childs-pose'),
      []
    );
    expect(idsOf(items)).toEqual(['shoulder-rolls', 'seated-cat-cow', 'seated-fold']);
    expect(replacements).toEqual([
      { from: 'cat-cow', to: 'seated-cat-cow' },
      { from: 'childs-pose', to: 'seated-fold' },
    ]);
  });

  test('drops an item that nothing can replace', () => {
    const { items, replacements } = noFloorVersion(
      plansOf('self-hug butterfly'),
      allBut('self-hug')
    );
    expect(idsOf(items)).toEqual(['self-hug']);
    expect(replacements).toEqual([{ from: 'butterfly', to: null }]);
  });

  test('of a built-in routine loses no item, and is still sequenced as a teacher would', () => {
    for (const routine of builtinRoutines) {
      const { items } = noFloorVersion(routine.items, []);
      expect(items).toHaveLength(routine.items.length);
      expect(teachingFaults(items)).toEqual([]);
    }
  });

  test('of any routine has no floor, no repeat and nothing left out, and keeps the rest', () => {
    fc.assert(
      fc.property(anyItems, fc.subarray(ALL_IDS), (original, leftOut) => {
        const { items, replacements } = noFloorVersion(original, leftOut);
        expect(needsFloor(items)).toBe(false);
        expect(new Set(idsOf(items)).size).toBe(items.length);
        expect(replacements.filter(({ to }) => leftOut.includes(to))).toEqual([]);
        expect(items).toEqual(
          expect.arrayContaining(original.filter((item) => !needsFloor([item])))
        );
      }),
      { seed: 2 }
    );
  });
});
