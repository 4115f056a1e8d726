/** Her changes to routines of every kind, through the store. */
import { createPlanStore, idsOf, itemsOf, TODAYS } from '../../../dev/testing/plans';
import { sessionOn } from '../../../dev/testing/sessions';
import { areasOf, builtinRoutines, needsFloor } from '../../catalog';
import { swapsFor } from '../../services/plan/swaps';
import { changesText, itemNote, markText } from '../../services/plan/wording';
import { selectResettable } from '../selectors/adjustments';
import { selectLimits } from '../selectors/plans';
import { selectAllRoutines } from '../selectors/routines';
import { resetUndone, routineAdjusted } from '../slices/adjustmentsSlice';
import { sessionStored } from '../slices/sessionsSlice';
import {
  bringBack,
  changeItem,
  leaveOut,
  moveToPlace,
  resetRoutine,
  swapItem,
} from '../thunks/adjustments';
import { answerCare } from '../thunks/care';

const free = (matches) => ({
  routineId: builtinRoutines.find(
    (routine) => !routine.premium && !routine.place && matches(routine)
  ).id,
});
const FEET = free(
  (routine) => !routine.needsFloor && idsOf(routine.items).includes('seated-sole-stretch')
);
const FIGURE_FOUR = free(({ items }) => idsOf(items).includes('seated-figure-four'));
const ON_THE_MAT = free(({ items }) => idsOf(items).includes('low-lunge'));

let app;
const ids = (ref) => idsOf(app.plan(ref).items);
const itemOf = (ref, id) =>
  app.plan(ref).items.find(({ movementId }) => movementId === id);
const offers = (ref, item) => swapsFor(app.plan(ref), item, selectLimits(app.getState()));
const swap = (ref, item) => app.dispatch(swapItem(ref, item, offers(ref, item)[0].id));
const listed = ({ routineId }) =>
  selectAllRoutines(app.getState()).find(({ id }) => id === routineId);
const newIn = (after, before) => after.filter((id) => !before.includes(id));

function nextDay() {
  jest.advanceTimersByTime(24 * 60 * 60 * 1000);
  app.refresh();
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-08T09:00:00Z') });
  app = createPlanStore();
});

describe('a no-floor routine', () => {
  test('offers no floor movement and gains none, though she allows the floor', () => {
    const offered = offers(FEET, itemOf(FEET, 'seated-sole-stretch'));
    expect(offered.length).toBeGreaterThan(0);
    expect(offered.filter((movement) => movement.needsFloor)).toEqual([]);
    ids(FEET).forEach((id) => app.dispatch(leaveOut(id, FEET)));
    expect(needsFloor(app.plan(FEET).items)).toBe(false);
  });

  test('that she made so is listed so, and takes no floor movement in a swap', () => {
    app.dispatch(moveToPlace(ON_THE_MAT, 'no_floor'));
    app
      .plan(ON_THE_MAT)
      .items.forEach((item) => app.dispatch(swapItem(ON_THE_MAT, item, 'bridge')));
    expect(listed(ON_THE_MAT).needsFloor).toBe(false);
  });
});

describe('leaving a movement out', () => {
  test('replaces it in a built-in routine and says so, also after Reset', () => {
    app.dispatch(leaveOut('seated-figure-four'));
    swap(FIGURE_FOUR, app.plan(FIGURE_FOUR).items[0]);
    app.dispatch(resetRoutine(FIGURE_FOUR));
    expect(ids(FIGURE_FOUR)).not.toContain('seated-figure-four');
    expect(changesText(app.plan(FIGURE_FOUR))).toBe(
      '1 movement that you left out is replaced.'
    );
  });

  test('only marks it in her own routine', () => {
    const own = app.build('bridge butterfly');
    app.dispatch(leaveOut('bridge', own));
    expect(ids(own)).toEqual(['bridge', 'butterfly']);
    expect(markText(app.plan(own).items[0].objections)).toBe('You left this one out');
  });

  test('changes one item of the suggestion at a time, and keeps her swap', () => {
    app.answer({
      focus: 'ease_stiffness',
      areas: ['neck', 'shoulders', 'feet'],
      preferredMinutes: 5,
    });
    const [first, ...others] = app.plan().items;
    const swappedIn = offers(TODAYS, first)[0].id;
    swap(TODAYS, first);
    for (const { movementId } of others.slice(0, 3)) {
      const before = ids();
      app.dispatch(leaveOut(movementId, TODAYS));
      app.refresh();
      expect(newIn(before, ids())).toEqual([movementId]);
      expect(newIn(ids(), before)).toHaveLength(1);
    }
    expect(ids()).toContain(swappedIn);
  });

  test('costs the suggestion none of her areas', () => {
    const areas = ['neck', 'lower_back', 'legs'];
    app.answer({ areas, preferredMinutes: 5, noFloor: true });
    for (const id of ids()) {
      app.dispatch(leaveOut(id, TODAYS));
      expect(areasOf(app.plan().items)).toEqual(expect.arrayContaining(areas));
    }
  });

  test('does not bring back what she swapped away, and tells her what came in', () => {
    const [, away, ...others] = app.plan().items;
    swap(TODAYS, away);
    others.forEach(({ movementId }) => app.dispatch(leaveOut(movementId, TODAYS)));
    expect(ids()).not.toContain(away.movementId);
    const cameIn = app.plan().items.find(({ id }) => id === others[0].id);
    expect(itemNote(app.plan(), cameIn)).toMatch(/^Instead of /);
  });

  test('can be undone', () => {
    const before = app.plan();
    app.dispatch(leaveOut(before.items[1].movementId, TODAYS));
    app.dispatch(bringBack(before.items[1].movementId));
    expect(app.plan()).toEqual(before);
    expect(selectResettable(app.getState(), TODAYS)).toBeNull();
  });
});

describe('the suggestion', () => {
  test('takes no swap that was meant for yesterday’s item', () => {
    const yesterdays = app.plan().items.map((item) => [item, offers(TODAYS, item)[0].id]);
    nextDay();
    const todays = ids();
    for (const [item, offer] of yesterdays.filter(
      ([{ movementId }]) => !todays.includes(movementId)
    )) {
      app.dispatch(swapItem(TODAYS, item, offer));
    }
    expect(ids()).toEqual(todays);
  });

  test('from a free routine keeps her edits when premium ends', () => {
    app.setPremium(true);
    do {
      nextDay();
      app.setPremium(true);
    } while (
      builtinRoutines.find(({ id }) => id === app.plan().origin.routineId)?.premium
    );
    swap(TODAYS, app.plan().items[1]);
    const edited = app.plan();
    app.setPremium(false);
    expect(app.plan()).toEqual(edited);
  });

  test('keeps a swap for the day, and a target for that movement until she resets it', () => {
    const [first, second] = app.plan().items;
    swap(TODAYS, second);
    app.dispatch(changeItem(TODAYS, first, { target: 10 }));
    do {
      nextDay();
    } while (!ids().includes(first.movementId));
    expect(app.plan().swappedAway).toEqual([]);
    expect(itemOf(TODAYS, first.movementId).target).toBe(10);
    app.dispatch(resetRoutine(TODAYS));
    expect(app.getState().adjustments.movements).toEqual({});
  });
});

describe('a built-in routine', () => {
  test('keeps her changes without becoming her own, and a reset can be undone', () => {
    const written = app.plan(ON_THE_MAT);
    app.dispatch(
      changeItem(ON_THE_MAT, itemOf(ON_THE_MAT, 'low-lunge'), { side: 'left' })
    );
    app.dispatch(
      changeItem(ON_THE_MAT, itemOf(ON_THE_MAT, 'low-lunge'), { target: 500 })
    );
    swap(ON_THE_MAT, written.items[0]);
    const changed = app.plan(ON_THE_MAT);
    expect(itemOf(ON_THE_MAT, 'low-lunge')).toMatchObject({ side: 'left', target: 120 });
    expect(app.getState().routines).toEqual({});

    const reset = app.dispatch(resetRoutine(ON_THE_MAT));
    expect(app.plan(ON_THE_MAT)).toEqual(written);
    app.dispatch(resetUndone(reset));
    expect(app.plan(ON_THE_MAT)).toEqual(changed);
  });

  test('opens without a stored movement that the catalog lacks', () => {
    const [first, ...rest] = app.plan(FEET).items;
    const items = [{ ...first, movementId: 'handstand' }, ...rest];
    app.dispatch(routineAdjusted({ ...FEET, changes: { items } }));
    expect(idsOf(listed(FEET).items)).toEqual(idsOf(rest));
  });

  test('gets its movements back when the concern ends, even after she changed a target', () => {
    const written = ids(ON_THE_MAT);
    app.dispatch(answerCare(['knees']));
    app
      .plan(ON_THE_MAT)
      .items.forEach((item) =>
        app.dispatch(changeItem(ON_THE_MAT, item, { target: 10 }))
      );
    expect(JSON.stringify(app.getState().adjustments)).not.toMatch(
      /"knees"|gentler":true/
    );
    app.dispatch(answerCare([]));
    expect(ids(ON_THE_MAT)).toEqual(written);
  });

  test('that does not suit her is listed last', () => {
    app.dispatch(answerCare(['pregnant']));
    const suits = selectAllRoutines(app.getState()).map(({ suitsHer }) => suitsHer);
    expect(suits.indexOf(false)).toBe(suits.lastIndexOf(true) + 1);
  });
});

describe('a routine that is written in gentler forms', () => {
  const { id: routineId, items: written } = builtinRoutines.find(
    ({ title }) => title === 'Woke up with a stiff neck'
  );
  const inFullForm = (ref) =>
    idsOf(app.plan(ref).items.filter(({ gentler }) => !gentler));

  test('gives them to what is swapped in, and to a substitute', () => {
    swap({ routineId }, written[0]);
    app.dispatch(leaveOut(written[1].movementId));
    expect(newIn(ids({ routineId }), idsOf(written))).toHaveLength(2);
    expect(inFullForm({ routineId })).toEqual([]);
  });

  test('keeps them when she does it again from History', () => {
    const session = sessionOn('2027-01-07', {
      routineId,
      origin: { kind: 'builtin', routineId },
      items: itemsOf(idsOf(written).join(' ')).map((item) => ({
        ...item,
        outcome: 'done',
      })),
    });
    app.dispatch(sessionStored(session));
    expect(ids({ sessionId: session.id })).toEqual(idsOf(written));
    expect(inFullForm({ sessionId: session.id })).toEqual([]);
  });
});

test('a repeat does not bring back what she swapped away in that session', () => {
  const storedWith = (day, items) => {
    const session = sessionOn(day, {
      origin: { kind: 'suggested', routineId: null },
      items,
    });
    app.dispatch(sessionStored(session));
    return { sessionId: session.id };
  };
  const done = { ...itemsOf('ear-to-shoulder')[0], outcome: 'done' };
  app.dispatch(leaveOut(done.movementId));
  const [substitute] = ids(storedWith('2027-01-06', [done]));
  const swapped = { ...itemsOf(substitute)[0], outcome: 'swapped' };
  expect(ids(storedWith('2027-01-07', [swapped, done]))).not.toContain(substitute);
});

test('the target that she saves in the builder beats one that she gave a substitute', () => {
  const own = app.build('lying-hamstring');
  app.dispatch(moveToPlace(own, 'no_floor'));
  const [substitute] = app.plan(own).items;
  app.dispatch(changeItem(own, substitute, { target: 100 }));
  expect(app.plan(own).items[0].target).toBe(100);
  app.build(substitute.movementId);
  expect(app.plan(own).items[0].target).toBe(substitute.target);
});

test('a change to her own routine is an edit of it', () => {
  const own = app.build('butterfly');
  app.dispatch(swapItem(own, app.plan(own).items[0], 'hip-circles'));
  expect(app.getState().routines.own).toMatchObject({
    areas: ['lower_back', 'hips'],
    needsFloor: false,
    syncedAt: null,
  });
  expect(selectResettable(app.getState(), own)).toBeNull();
});

test('a change to a routine or item that has gone does nothing', () => {
  const before = app.getState();
  const gone = { id: 'gone', movementId: 'bridge' };
  app.dispatch(changeItem({ routineId: 'gone' }, gone, { target: 20 }));
  app.dispatch(swapItem(TODAYS, gone, 'pelvic-tilt'));
  app.dispatch(moveToPlace({ routineId: 'gone' }, 'bed'));
  expect(app.getState()).toBe(before);
});

test.each(['balance', 'dizziness'])(
  'choosing %s turns "No floor" on, and she can undo that',
  (concern) => {
    app.dispatch(answerCare([concern]));
    expect(app.getState().profile.noFloor).toBe(true);
    app.answer({ noFloor: false });
    app.dispatch(answerCare(['knees', concern]));
    expect(app.getState().profile.noFloor).toBe(false);
  }
);
