import { PLACES } from '../../../../contract/values';
import { idsOf, itemsOf } from '../../../../dev/testing/plans';
import { builtinRoutines, itemMovement, movements } from '../../../catalog';
import { CONCERNS } from '../../../types/care';
import { FULL_ACCESS } from '../../billing/locks';
import { NO_LIMITS } from '../limits';
import { suitsHer } from '../listing';
import { makePlan } from '../makePlan';
import { isDown, positionsOf } from '../positions';
import { routineSource } from '../sources';
import { changesText, itemNote, markText } from '../wording';

const routineOf = (ids, kind = 'builtin') => ({
  id: 'routine',
  title: 'Routine',
  kind,
  areas: [],
  items: itemsOf(ids),
});
const planOf = (routine, limits = {}, changes = {}) =>
  makePlan(routineSource(routine, changes), { ...NO_LIMITS, ...limits }, FULL_ACCESS);
const allBut = (...kept) =>
  movements.map(({ id }) => id).filter((id) => !kept.includes(id));
const NO_FLOOR = { place: 'no_floor' };

describe('a no-floor version', () => {
  const routine = routineOf('shoulder-rolls cat-cow childs-pose');

  test('takes each movement’s own counterpart, and says what changed', () => {
    const plan = planOf(routine, {}, NO_FLOOR);
    expect(idsOf(plan.items)).toEqual([
      'shoulder-rolls',
      'seated-cat-cow',
      'seated-fold',
    ]);
    expect(changesText(plan)).toBe(
      '2 movements changed, so that you can do it off the floor.'
    );
    expect(itemNote(plan, plan.items[1])).toBe('Instead of Cat-cow');
  });

  test('passes over a counterpart that she should avoid', () => {
    const { items } = planOf(routine, { concerns: ['pregnant'] }, NO_FLOOR);
    expect(items).toHaveLength(3);
    expect(idsOf(items)).not.toContain('seated-fold');
  });

  test('drops an item that nothing can replace, and is refused when none is left', () => {
    const limits = { leftOut: allBut('self-hug', 'butterfly') };
    const plan = planOf(routineOf('self-hug butterfly'), limits, NO_FLOOR);
    expect(idsOf(plan.items)).toEqual(['self-hug']);
    expect(changesText(plan)).toContain('Nothing can stand in for Butterfly');
    expect(planOf(routineOf('butterfly'), limits, NO_FLOOR)).toEqual({
      refused: 'empty',
    });
  });
});

describe('her concerns', () => {
  const ids = 'hip-circles mini-squat cat-cow low-lunge childs-pose';
  const knees = { concerns: ['knees'] };

  test('replace what she should avoid, and make what is adapted gentler', () => {
    const plan = planOf(routineOf(ids), knees);
    expect(changesText(plan)).toBe('2 movements changed for your knees.');
    expect(plan.replacements.map(({ from }) => from)).toEqual([
      'low-lunge',
      'childs-pose',
    ]);
    expect(plan.items.slice(0, 2)).toMatchObject([
      { gentler: false, cautions: [] },
      { gentler: true, cautions: ['knees'] },
    ]);
  });

  test('only mark it in her own routine', () => {
    const plan = planOf(routineOf(ids, 'custom'), knees);
    expect(idsOf(plan.items).join(' ')).toBe(ids);
    expect(markText(plan.items[3].objections)).toBe('Not suggested for your knees');
  });

  test('come before her choice of the full form', () => {
    const gentler = { 'mini-squat': false, 'hip-circles': true };
    const { items } = planOf(routineOf(ids), { ...knees, gentler });
    expect(items.slice(0, 2)).toMatchObject([{ gentler: true }, { gentler: true }]);
  });

  test('mark a routine that would lose most of itself', () => {
    expect(suitsHer(planOf(routineOf(ids), knees))).toBe(true);
    expect(suitsHer(planOf(routineOf('cat-cow low-lunge childs-pose'), knees))).toBe(
      false
    );
  });

  test.each(['balance', 'dizziness'])(
    'seat her wherever she can sit, for %s',
    (concern) => {
      const routine = routineOf('heel-raises shoulder-rolls');
      expect(planOf(routine).items[1].bodyPosition).toBe('standing');
      expect(planOf(routine, { concerns: [concern] }).items[1].bodyPosition).toBe(
        'chair'
      );
    }
  );
});

describe('every built-in routine', () => {
  const pairs = CONCERNS.flatMap((first, index) =>
    CONCERNS.slice(index + 1).map((second) => [first, second])
  );
  const alone = CONCERNS.map((concern) => [concern]);

  const staysDown = (items, setting) =>
    positionsOf(items, setting).every(
      (position, index, all) => isDown(position) || !isDown(all[index - 1])
    );

  function faultsOf(routine, concerns, place) {
    const plan = planOf(routine, { concerns }, { place });
    const hers = (listed) => listed.some((concern) => concerns.includes(concern));
    const faults = plan.refused
      ? [plan.refused]
      : [
          plan.items.some((item) => hers(itemMovement(item).avoid)) && 'avoided',
          plan.items.some((item) => hers(itemMovement(item).adapt) && !item.gentler) &&
            'not gentler',
          place === 'no_floor' &&
            plan.items.some((item) => itemMovement(item).needsFloor) &&
            'floor',
          !staysDown(plan.items, { place: plan.place, concerns }) && 'gets up again',
        ];
    return faults
      .filter(Boolean)
      .map((fault) => `${routine.title}, ${concerns}, ${place}: ${fault}`);
  }

  test('is played as written when she has no limits', () => {
    const changed = builtinRoutines.filter(
      (routine) => idsOf(planOf(routine).items).join() !== idsOf(routine.items).join()
    );
    expect(changed.map(({ title }) => title)).toEqual([]);
  });

  test.each([undefined, 'no_floor'])(
    'keeps to each concern, each pair and all ten, with place %s',
    (place) => {
      const faults = builtinRoutines.flatMap((routine) =>
        [...alone, ...pairs, CONCERNS].flatMap((concerns) =>
          faultsOf(routine, concerns, place)
        )
      );
      expect(faults).toEqual([]);
    }
  );

  test.each(PLACES)('can be done in place %s', (place) => {
    expect(builtinRoutines.flatMap((routine) => faultsOf(routine, [], place))).toEqual(
      []
    );
  });

  test('loses no item off the floor, and still ends calmly', () => {
    for (const routine of builtinRoutines) {
      const { items } = planOf(routine, {}, NO_FLOOR);
      expect([routine.title, items.length]).toEqual([
        routine.title,
        routine.items.length,
      ]);
      expect(['stretch', 'breathing']).toContain(itemMovement(items.at(-1)).kind);
    }
  });
});
