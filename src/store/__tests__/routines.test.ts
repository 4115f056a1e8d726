/** The suggestion and her changes to routines, through the store. */
import { createAppStore } from '..';
import { createTestDevice } from '../../../dev/testing/device';
import { idsOf, plansOf } from '../../../dev/testing/suggestion/plans';
import { builtinRoutines, numberedItems } from '../../catalog';
import { staysDown } from '../../services/plan/positions';
import {
  suggest,
  SUGGESTED_ROUTINE_ID as TODAYS,
} from '../../services/suggestion/suggest';
import {
  selectAllRoutines,
  selectIsAdjusted,
  selectRoutine,
} from '../selectors/routines';
import { answersSaved } from '../slices/profileSlice';
import { routineSaved } from '../slices/routinesSlice';
import { changeItem, makeNoFloor, resetRoutine, swapItem } from '../thunks/adjustments';
import { bringBack, leaveOut, refreshSuggestion, tryAnother } from '../thunks/suggestion';

const AT = '2027-01-07T09:00:00.000Z';
const THURSDAY = { day: '2027-01-07', premium: false };
const FRIDAY = { day: '2027-01-08', premium: false };
const DESK = {
  focus: 'posture',
  areas: ['neck', 'shoulders'],
  preferredMinutes: 10,
  noFloor: true,
};
const BEDTIME = builtinRoutines.find(({ title }) => title === 'Bedtime');

let store;
const run = (...actions) => actions.forEach((action) => store.dispatch(action));
const routine = (id = TODAYS) => selectRoutine(store.getState(), id);
const isAdjusted = (id) => selectIsAdjusted(store.getState(), id);
const answer = (answers) => answersSaved({ answers, newId: 'profile', at: AT });

beforeEach(() => {
  store = createAppStore(createTestDevice());
  run(answer(DESK), refreshSuggestion(THURSDAY));
});

describe("today's suggestion", () => {
  test('is the one that onboarding named, even after she had tried another', () => {
    run(tryAnother(), answer(DESK), refreshSuggestion(THURSDAY));
    expect(routine()).toEqual(suggest({ answers: DESK, ...THURSDAY }).routine);
  });

  test('stays all day, also when premium begins, and changes the next', () => {
    run(tryAnother());
    const tried = routine();
    run(refreshSuggestion(THURSDAY), refreshSuggestion({ ...THURSDAY, premium: true }));
    expect(routine()).toBe(tried);
    run(refreshSuggestion(FRIDAY));
    expect(routine()).toEqual(suggest({ answers: DESK, ...FRIDAY }).routine);
  });

  test('is no longer a premium routine once premium ends', () => {
    const answers = {
      focus: 'ease_stiffness',
      areas: ['feet'],
      preferredMinutes: 10,
      noFloor: true,
    };
    const day = [THURSDAY.day, FRIDAY.day].find(
      (each) =>
        suggest({ answers, day: each, premium: true }).routine.title === 'After heels'
    );
    run(answer(answers), refreshSuggestion({ day, premium: true }));
    expect(routine().title).toBe('After heels');
    run(refreshSuggestion({ day, premium: false }));
    expect(routine().title).toBe('After a day on your feet');
  });

  test('remembers a target for that movement on later days, until she resets it', () => {
    run(changeItem(TODAYS, 0, { target: 90 }), refreshSuggestion(FRIDAY));
    expect(routine().items[0]).toMatchObject({
      movementId: 'shoulder-rolls',
      target: 90,
    });
    expect(isAdjusted(TODAYS)).toBe(true);
    expect(selectAllRoutines(store.getState())).toEqual(builtinRoutines);
    run(resetRoutine(TODAYS));
    expect(routine()).toEqual(suggest({ answers: DESK, ...FRIDAY }).routine);
  });

  test('keeps a swap for the day only', () => {
    run(swapItem(TODAYS, 1, 'hip-circles'));
    expect(routine().items[1].movementId).toBe('hip-circles');
    run(refreshSuggestion(FRIDAY));
    expect(isAdjusted(TODAYS)).toBe(false);
  });
});

describe('leaving a movement out', () => {
  test('replaces only that movement today, and keeps her swaps', () => {
    run(swapItem(TODAYS, 1, 'hip-circles'));
    const [first, ...rest] = idsOf(routine().items);
    run(leaveOut(first), leaveOut(first), refreshSuggestion(THURSDAY));
    expect(store.getState().profile.leftOut).toEqual([first]);
    expect(idsOf(routine().items)).toEqual([expect.not.stringMatching(first), ...rest]);
    run(resetRoutine(TODAYS));
    expect(idsOf(routine().items)).not.toContain(first);
  });

  test('does not have her get up midway, when nothing on the floor can replace it', () => {
    run(
      answer({
        focus: 'ease_stiffness',
        areas: ['shoulders'],
        preferredMinutes: 5,
        noFloor: false,
      }),
      refreshSuggestion(THURSDAY)
    );
    expect(idsOf(routine().items)).toContain('heel-slide');
    run(leaveOut('heel-slide'));
    expect(staysDown(routine().items)).toBe(true);
  });

  test('can be undone', () => {
    const before = routine();
    run(leaveOut('shoulder-rolls'), bringBack('shoulder-rolls'));
    expect(store.getState().profile.leftOut).toEqual([]);
    expect(routine()).toEqual(before);
  });

  test('and undoing it loses none of the swaps that she made today', () => {
    run(swapItem(TODAYS, 1, 'hip-circles'), leaveOut('bridge'), bringBack('bridge'));
    run(refreshSuggestion(THURSDAY));
    expect(routine().items[1].movementId).toBe('hip-circles');
  });
});

describe('a built-in routine', () => {
  test('keeps her changes without becoming her own, until she resets it', () => {
    run(
      changeItem(BEDTIME.id, 3, { side: 'left' }),
      changeItem(BEDTIME.id, 3, { target: 500 })
    );
    run(refreshSuggestion(FRIDAY));
    expect(routine(BEDTIME.id).items[3]).toMatchObject({ side: 'left', target: 120 });
    expect(isAdjusted(BEDTIME.id)).toBe(true);
    expect(store.getState().routines).toEqual({});
    run(resetRoutine(BEDTIME.id));
    expect(routine(BEDTIME.id)).toBe(BEDTIME);
  });

  test('made no-floor says what changed, and is listed as no-floor', () => {
    expect(store.dispatch(makeNoFloor(BEDTIME.id))).toHaveLength(BEDTIME.items.length);
    const listed = selectAllRoutines(store.getState()).find(
      ({ id }) => id === BEDTIME.id
    );
    expect(listed).toMatchObject({ title: 'Bedtime', needsFloor: false });
  });
});

test('a change to her own routine is an edit of it, for sync to send', () => {
  const items = numberedItems('own00', plansOf('butterfly'));
  const content = {
    id: 'own00',
    title: 'Mine',
    areas: ['hips', 'legs'],
    needsFloor: true,
    items,
  };
  run(
    routineSaved({ content, accountId: null, at: AT }),
    swapItem('own00', 0, 'hip-circles')
  );
  expect(routine('own00')).toMatchObject({
    areas: ['lower_back', 'hips'],
    needsFloor: false,
    editCount: 2,
    syncedAt: null,
  });
  expect(isAdjusted('own00')).toBe(false);
});

test('a change to a routine or item that has gone does nothing', () => {
  const before = store.getState();
  run(
    changeItem('gone', 0, { target: 20 }),
    swapItem(TODAYS, 99, 'bridge'),
    makeNoFloor('gone')
  );
  expect(store.getState()).toBe(before);
});
