import { createTestDevice } from '../../../../dev/testing/device';
import { attachTo, place, wait } from '../../../services/player/__tests__/fixtures';
import { SUGGESTED_ROUTINE_ID } from '../../../services/suggestion/suggest';
import { createAppStore } from '../../index';
import { checkpointOpened } from '../../slices/checkpointSlice';
import { format1Checkpoint } from '../format1/checkpoint';
import { format1Preferences } from '../format1/preferences';

const timed = (movementId) => ({
  movementId,
  targetType: 'seconds',
  target: 20,
  side: 'both',
});

/** Its turns were: toe stretch; left and right ear; left and right hamstring; chin tuck. */
const stored = (progress) => ({
  sessionId: 'session',
  routine: {
    id: 'routine',
    title: 'Mine',
    items: [
      ...['kneeling-toe-stretch', 'ear-to-shoulder', 'kneeling-hamstring'].map(timed),
      { movementId: 'chin-tuck', targetType: 'reps', target: 2, side: 'both' },
    ],
  },
  restSeconds: 10,
  startedAt: '2027-01-07T09:00:00.000Z',
  savedAt: '2027-01-07T09:03:00.000Z',
  localDay: '2027-01-07',
  progress: {
    gap: { kind: 'planned', length: 10_000, left: 0 },
    added: 0,
    waited: 0,
    active: 200_000,
    ...progress,
  },
});

function resumed(progress) {
  const store = createAppStore(createTestDevice());
  store.dispatch(checkpointOpened(format1Checkpoint.parse(stored(progress))));
  return { ...attachTo(store), sessions: () => store.getState().sessions };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a hold has the seconds left that it had, and a retired movement that she did stays done', () => {
  const { player, sessions } = resumed({ turnIndex: 2, worked: 13_000, done: [0, 1] });
  expect(place(player)).toBe('2 right counting 7');
  player.send('resume');
  wait(300);
  expect(sessions()).toMatchObject([{ status: 'completed', itemsCompleted: 4 }]);
});

test.each([
  [0, '1 left gap 25'],
  [4, '3 right gap 10'],
])(
  'in retired turn %d she gets a rest, and time to get up, before its successor',
  (turnIndex, reached) => {
    expect(place(resumed({ turnIndex, worked: 9000, done: [] }).player)).toBe(reached);
  }
);

test('a suggestion is not taken for a routine of her own', () => {
  const old = stored({ turnIndex: 1, worked: 0, done: [] });
  const routine = { ...old.routine, id: SUGGESTED_ROUTINE_ID };
  expect(format1Checkpoint.parse({ ...old, routine }).plan.origin).toEqual({
    kind: 'suggested',
    routineId: null,
  });
});

test('reps that were waiting for "Done" count, and the wait does not', () => {
  const { player, sessions } = resumed({
    turnIndex: 5,
    worked: 12_000,
    waited: 90_000,
    done: [],
  });
  player.send('askToEnd');
  expect(sessions()).toMatchObject([{ status: 'completed', activeSeconds: 110 }]);
});

test('a place beyond the routine is refused', () => {
  const damaged = stored({ turnIndex: 6, worked: 0, done: [] });
  expect(format1Checkpoint.safeParse(damaged).success).toBe(false);
});

test.each([
  ['never touched the settings', false, 10, false],
  ['chose hands-free', true, 20, false],
  ['changed the rest and left hands-free off', false, 20, true],
])(
  'for someone who %s, waiting after reps follows',
  (_, handsFree, restSeconds, waitAfterReps) => {
    const old = { sound: 'chimes', handsFree, restSeconds, wellnessNoticeSeen: true };
    expect(format1Preferences.parse(old)).toMatchObject({
      sound: 'chimes',
      restSeconds,
      waitAfterReps,
    });
  }
);
