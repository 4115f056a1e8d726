/** The suggestion through her day: her changes to it, and what renews or refits it. */
import { FOCUSES } from '../../../contract/values';
import { createPlanStore, idsOf, TODAYS } from '../../../dev/testing/plans';
import { sessionOn } from '../../../dev/testing/sessions';
import { ALL_PROFILES } from '../../../dev/testing/suggestion/sweep';
import { areasOf, findBuiltin, itemMovement } from '../../catalog';
import { today } from '../../i18n/en/today';
import { swapsFor } from '../../services/plan/swaps';
import { withDefaults } from '../../services/profile/answers';
import { routineMinutes } from '../../services/routine/facts';
import { learntText } from '../../services/suggestion/wording';
import { selectLimits } from '../selectors/plans';
import {
  selectLearnt,
  selectWishes,
  suggestionAfterSaving,
} from '../selectors/suggestion';
import { preferencesChanged } from '../slices/preferencesSlice';
import { sessionStored } from '../slices/sessionsSlice';
import { leaveOut, moveToPlace, swapItem } from '../thunks/adjustments';
import { answerCare } from '../thunks/care';
import { deleteSession } from '../thunks/deleteSession';
import {
  backToFirst,
  changeJustToday,
  resetLearning,
  tryAnother,
} from '../thunks/suggestion';

const THURSDAY = '2027-01-07';
let app;

function run(...actions) {
  actions.forEach((action) => app.dispatch(action));
  app.refresh();
  return app.plan();
}

function swapSecond() {
  const seen = app.plan().items[1];
  const [{ id }] = swapsFor(app.plan(), seen, selectLimits(app.getState()));
  return run(swapItem(TODAYS, seen, id));
}

const sharedBy = (plan, other) =>
  idsOf(plan.items).filter((id) => idsOf(other.items).includes(id));

const cardLine = () =>
  learntText(
    app.plan().items,
    selectWishes(app.getState()),
    selectLearnt(app.getState(), THURSDAY),
    THURSDAY
  );

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${THURSDAY}T09:00:00Z`) });
  app = createPlanStore();
});
afterEach(() => jest.useRealTimers());

describe('"Try another"', () => {
  test('keeps to the place that she moved the first one to', () => {
    expect(run(moveToPlace(TODAYS, 'seated'), tryAnother()).place).toBe('seated');
    expect(run(changeJustToday({})).place).toBe('anywhere');
  });

  test('gives other movements, another title and another picture each time', () => {
    for (let tries = 0; tries < 8; tries++) {
      const [before, { cover }] = [app.plan(), app.getState().suggestion];
      const after = run(tryAnother());
      expect(2 * sharedBy(after, before).length).toBeLessThanOrEqual(after.items.length);
      expect(after.title).not.toBe(before.title);
      expect(app.getState().suggestion.cover).not.toBe(cover);
    }
  });

  test('can give the first one back, with her swap', () => {
    const first = swapSecond();
    expect(run(tryAnother(), tryAnother(), backToFirst())).toMatchObject({
      title: first.title,
      items: first.items,
    });
  });

  test.each([
    [{}, []],
    [{ areas: ['hips'] }, []],
    [{}, ['shoulders']],
  ])('leaves Change focus true to what she gets for %j and %j', (changes, concerns) => {
    run(tryAnother());
    const answers = withDefaults({ ...app.getState().profile, ...changes });
    const named = suggestionAfterSaving(
      app.getState(),
      { answers, concerns },
      { day: THURSDAY, premium: false }
    );
    app.dispatch(answerCare(concerns));
    app.answer(changes);
    expect(app.getState().suggestion).toEqual(named);
  });
});

test.each(FOCUSES)(
  'the plain titles for %s end differently, so each gets its turn',
  (focus) => {
    const titles = today.titles[focus];
    expect(new Set(titles.map((title) => title.split(' ').pop())).size).toBe(
      titles.length
    );
  }
);

test('what is offered after "Whole-body mobility" is not called mobility too', () => {
  const done = sessionOn(THURSDAY, { routineTitle: 'Whole-body mobility' });
  expect(run(sessionStored(done)).title).not.toMatch(/mobility$/);
});

describe('just for today', () => {
  test('her usual place can be chosen again after a move in the preview', () => {
    run(moveToPlace(TODAYS, 'seated'));
    expect(run(changeJustToday({ place: 'anywhere' })).place).toBe('anywhere');
  });

  test.each([2, 5, 15, 20])('she can have %i minutes', (minutes) => {
    expect(routineMinutes(run(changeJustToday({ minutes })).items)).toBe(minutes);
  });

  test('her areas and place change, her profile does not, and undoing it restores her swap', () => {
    const usual = swapSecond();
    const { profile } = app.getState();
    const { items } = run(
      changeJustToday({ areas: ['feet'] }),
      changeJustToday({ areas: ['feet'], place: 'seated' })
    );
    expect(areasOf(items)).toContain('feet');
    expect(areasOf(items)).not.toContain('neck');
    expect(new Set(items.map(({ bodyPosition }) => bodyPosition))).toEqual(
      new Set(['chair'])
    );
    expect(app.getState().profile).toBe(profile);
    expect(run(changeJustToday({})).items).toEqual(usual.items);
  });

  test('she can use the floor, though she usually does not', () => {
    app.answer({ focus: 'unwind', areas: ['lower_back'], noFloor: true });
    run(changeJustToday({ place: 'anywhere' }));
    const offers = [app.plan(), run(tryAnother()), run(tryAnother())];
    expect(
      offers.flatMap(({ items }) => items).some((item) => itemMovement(item).needsFloor)
    ).toBe(true);
  });

  test('bed at bedtime unwinds her, and ends at midnight', () => {
    jest.setSystemTime(new Date(`${THURSDAY}T22:30:00Z`));
    const { place, items } = run(changeJustToday({ place: 'bed' }));
    expect(place).toBe('bed');
    expect(items.filter((item) => itemMovement(item).isStrength)).toEqual([]);
    jest.setSystemTime(new Date('2027-01-08T00:00:00Z'));
    expect(run().place).toBe('anywhere');
  });

  test('bed goes when she says that she is pregnant', () => {
    expect(
      run(changeJustToday({ place: 'bed', minutes: 5 }), answerCare(['pregnant'])).place
    ).toBe('anywhere');
    expect(app.getState().suggestion.justToday).toEqual({ minutes: 5 });
  });
});

test.each([5, 20, 30])(
  'rests of %i s refit the same routine to her length',
  (restSeconds) => {
    const before = swapSecond();
    const after = run(preferencesChanged({ restSeconds }));
    expect(routineMinutes(after.items, restSeconds)).toBe(10);
    expect(after.title).toBe(before.title);
    expect(idsOf(after.items)).toContain(before.items[1].movementId);
    expect(sharedBy(after, before)).toHaveLength(
      Math.min(after.items.length, before.items.length)
    );
  }
);

test('it stays when premium begins, and leaves a premium source when that ends', () => {
  const free = app.plan();
  app.setPremium(true);
  expect(app.plan()).toEqual(free);
  const isPremium = () => findBuiltin(app.plan().origin.routineId).premium;
  const her = ALL_PROFILES.find((answers) => {
    app.answer(answers);
    return isPremium();
  });
  expect(her).toBeDefined();
  app.setPremium(false);
  expect(isPremium()).toBe(false);
});

test('after a session it offers something short and different, until she deletes that session', () => {
  const done = app.plan();
  const items = done.items.map((item) => ({ ...item, outcome: 'done' }));
  const session = sessionOn(THURSDAY, { routineTitle: done.title, items });
  const more = run(sessionStored(session));
  expect(routineMinutes(more.items)).toBe(5);
  expect(more.title).not.toBe(done.title);
  expect(sharedBy(more, done).length).toBeLessThanOrEqual(1);
  expect(run(deleteSession(session.id))).toEqual(done);
});

describe('what she said on Finish', () => {
  test.each([
    ['2027-01-05', { effort: 'easy' }, 'A little longer today: you found Tuesday easy.'],
    ['2027-01-06', { effort: 'much' }, 'A little easier today: Wednesday was too much.'],
    [
      '2026-12-30',
      { feeling: 1 },
      'A little easier today: your last session felt rough.',
    ],
    ['2026-12-01', {}, 'A little easier today, to ease you back in.'],
    ['2027-01-06', { effort: 'right' }, ''],
  ])('on %s, %j, gives "%s"', (day, fields, line) => {
    run(sessionStored(sessionOn(day, fields)));
    expect(cardLine()).toBe(line);
  });

  test('holds for a movement that she swaps in, or that replaces one she left out', () => {
    const before = run(
      ...[3, 4, 5, 6].map((day) =>
        sessionStored(sessionOn(`2027-01-0${day}`, { effort: 'much' }))
      )
    );
    swapSecond();
    const added = run(leaveOut(before.items[2].movementId, TODAYS)).items.filter(
      ({ movementId }) => !idsOf(before.items).includes(movementId)
    );
    expect(added).toHaveLength(2);
    for (const item of added) {
      expect(item.gentler).toBe(true);
      expect(item.target).toBeLessThan(itemMovement(item).defaultTarget);
    }
  });

  test.each([
    ['deleting the session', ({ id }) => deleteSession(id)],
    ['a reset', resetLearning],
  ])('raises her targets, and %s undoes that', (_, undo) => {
    const raised = ({ items }) =>
      items.filter(
        (item) =>
          itemMovement(item).isStrength && item.target > itemMovement(item).defaultTarget
      );
    const session = sessionOn('2027-01-06', { effort: 'easy' });
    expect(raised(run(sessionStored(session)))).not.toEqual([]);
    expect(raised(run(undo(session)))).toEqual([]);
    expect(cardLine()).toBe('');
  });
});
