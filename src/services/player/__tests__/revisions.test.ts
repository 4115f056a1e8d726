import { attachTo, hold, item, place, play, wait } from './fixtures';
import { wordsFor } from '../../../catalog';
import { selectLimits } from '../../../store/selectors/plans';
import { formChosen } from '../../../store/slices/adjustmentsSlice';
import { careAnswered } from '../../../store/slices/careSlice';
import { answerCare } from '../../../store/thunks/care';
import { saveAnswers } from '../../../store/thunks/profile';
import { revisePlayer } from '../../../store/thunks/revisePlayer';
import { swapsFor } from '../../plan/swaps';
import { UNANSWERED } from '../../profile/answers';
import { isRunning } from '../machine';
import { segmentOf } from '../progress';

const current = (player) => segmentOf(player.state.get()).item;
const outcomes = (session) =>
  session.items.map(({ movementId, outcome }) => `${movementId} ${outcome}`);

/** As the Player's screen does whenever her limits change. */
function change({ store, player }, action) {
  store.dispatch(action);
  store.dispatch(revisePlayer(player));
}

const easier = (phone, gentler = true) =>
  change(phone, formChosen({ movementId: current(phone.player).movementId, gentler }));

const answer = (concerns) => careAnswered({ concerns, at: '2027-01-01T09:00:00.000Z' });

function swap({ store, player }) {
  const seen = current(player);
  const [{ id }] = swapsFor(player.plan(), seen, selectLimits(store.getState()));
  store.dispatch(revisePlayer(player, { seen, movementId: id }));
  return id;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('"Easier"', () => {
  const gentle = wordsFor('seated-fold', { gentler: true });

  test('in a movement says what changes, and neither pauses nor restarts it', () => {
    const phone = play([item('seated-fold', { target: 30 })]);
    phone.player.send('startNow');
    wait(18);
    easier(phone);
    expect(phone.spoken.at(-1).text).toBe(`The gentler way. ${gentle.easier}`);
    wait(5.1);
    expect(place(phone.player)).toBe('1 counting 15');
    expect(phone.store.getState().checkpoint.plan.items[0].gentler).toBe(true);

    easier(phone, false);
    expect(phone.spoken.at(-1).text).toContain('Back to the full movement.');
    expect(current(phone.player).gentler).toBe(false);
  });

  test('in a rest makes every later step the gentler one', () => {
    const phone = play([item('seated-fold')]);
    wait(2);
    easier(phone);
    wait(70);
    for (const step of ['The gentler way.', ...gentle.steps]) {
      expect(phone.said()).toContain(step);
    }
  });

  test('at the end of a hold does not delay its way out', () => {
    const phone = play([item('seated-fold', { target: 10 })]);
    phone.player.send('startNow');
    wait(17);
    easier(phone);
    wait(1.1);
    expect(phone.spoken.at(-1).text).toBe(gentle.steps.at(-1));
  });

  test('cannot give an adapted movement its full form', () => {
    const phone = play([item('seated-twist')], { concerns: ['bones'] });
    easier(phone, false);
    expect(current(phone.player).gentler).toBe(true);
  });
});

describe('an answer on what to go easy on', () => {
  test('applies to the rest of the session, and leaves no trace in what syncs', () => {
    const phone = play([hold(10), item('seated-fold'), item('seated-twist')], {
      concerns: null,
    });
    wait(45);
    change(phone, answer(['bones']));
    const substitute = current(phone.player).movementId;
    expect(place(phone.player)).toMatch(/^2 .*gap/);
    expect(isRunning(phone.player.state.get())).toBe(true);
    wait(400);
    expect(phone.said()).toContain(wordsFor('seated-twist').cautions.bones);
    expect(substitute).not.toBe('seated-fold');
    expect(outcomes(phone.sessions()[0])).toEqual([
      'chin-to-chest done',
      `${substitute} done`,
      'seated-twist done',
    ]);
  });

  test('that takes her off the floor leaves no trace either', () => {
    const phone = play([hold(10), item('butterfly')], { concerns: null });
    phone.store.dispatch(saveAnswers({ ...UNANSWERED, noFloor: false }));
    wait(5);
    change(phone, answerCare(['balance']));
    const substitute = phone.player.plan().items[1].movementId;
    wait(400);
    expect(substitute).not.toBe('butterfly');
    expect(outcomes(phone.sessions()[0])).toEqual([
      'chin-to-chest done',
      `${substitute} done`,
    ]);
  });

  test('that rules out the one movement that she did still lets her complete', () => {
    const phone = play([item('seated-fold'), item('chin-tuck')], { sound: 'silent' });
    wait(60);
    change(phone, answer(['bones']));
    phone.player.send('skip');
    expect(phone.sessions()).toMatchObject([{ status: 'completed', itemsCompleted: 1 }]);
  });

  test('given before a resume, keeps what she really did and skipped', () => {
    const phone = play([item('seated-fold'), item('standing-twist'), item('chin-tuck')]);
    wait(60);
    phone.player.send('skip');
    phone.detach();
    phone.store.dispatch(answer(['bones']));
    attachTo(phone.store).player.send('resume');
    wait(100);
    expect(outcomes(phone.sessions()[0])).toEqual([
      'seated-fold done',
      'standing-twist skipped',
      'chin-tuck done',
    ]);
  });
});

test('a swap starts afresh, and however many she makes, the session notes the first', () => {
  const phone = play([hold(10), item('ear-to-shoulder'), hold(10)], { sound: 'silent' });
  wait(90);
  phone.player.send('pause');
  const chosen = [swap(phone), swap(phone), swap(phone)].at(-1);
  expect(place(phone.player)).toMatch(/^2 (left )?gap 10/);
  ['askToEnd', 'end'].forEach(phone.player.send);
  expect(phone.sessions()).toMatchObject([{ itemsCompleted: 1, itemsTotal: 3 }]);
  expect(outcomes(phone.sessions()[0])).toEqual([
    'chin-to-chest done',
    'ear-to-shoulder swapped',
    `${chosen} not_reached`,
    'chin-to-chest not_reached',
  ]);
});

test('a revision that drops all that was left finishes the session', () => {
  const { player, sessions } = play([hold(10), hold(30)]);
  wait(30);
  player.revise({ ...player.plan(), items: player.plan().items.slice(0, 1) });
  expect(sessions()).toMatchObject([{ status: 'completed', itemsTotal: 1 }]);
});
