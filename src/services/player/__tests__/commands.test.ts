import { hold, item, place, play, wait } from './fixtures';
import { preferencesChanged } from '../../../store/slices/preferencesSlice';
import { activeSeconds } from '../session';

const bothSides = item('ear-to-shoulder', { target: 20 });
const twoReps = item('chin-tuck', { target: 2 });
const noVoice = { sound: 'chimes' };
const waiting = { waitAfterReps: true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('skip and back move by one side, and back restarts after 3 s', () => {
  const { player } = play([bothSides, hold(30)], noVoice);
  player.send('skip');
  expect(place(player)).toBe('1 right gap 3');
  wait(7);
  player.send('back');
  expect(place(player)).toBe('1 right gap 3');
  wait(5);
  player.send('back');
  expect(place(player)).toBe('1 left gap 3');
  player.send('back');
  expect(place(player)).toBe('1 left gap 3');
});

describe('in the rest before the first floor movement', () => {
  const items = [hold(10), item('sphinx'), item('bridge')];

  test('Skip still gives the time and the cue to get down, and Back no time to get up', () => {
    const { player, spoken } = play(items);
    wait(30);
    player.send('skip');
    expect(place(player)).toBe('3 gap 18');
    expect(spoken.at(-1).text).toContain('Come down to the floor');

    const silent = play(items, noVoice).player;
    wait(30);
    silent.send('back');
    expect(place(silent)).toBe('1 gap 3');
  });

  test.each([
    ['skip', '3 gap 18'],
    ['back', '1 gap 18'],
  ])('late on, when she may be up or down, %s gives her the time', (command, reached) => {
    const { player } = play(items, noVoice);
    wait(28 + 20);
    player.send(command);
    expect(place(player)).toBe(reached);
  });
});

describe('ten more seconds', () => {
  test('lengthen this rest or hold alone', () => {
    const { player } = play([bothSides]);
    player.send('extend');
    expect(place(player)).toBe('1 left gap 20');
    player.send('startNow');
    player.send('extend');
    expect(place(player)).toBe('1 left easeIn 30');
    wait(8 + 30 + 4 + 5.1);
    expect(place(player)).toBe('1 right easeIn 20');
  });

  test.each([
    [35, 'done'],
    [29, 'skipped'],
  ])('on a 30 s hold, with Skip after %d s, leave it %s', (held, outcome) => {
    const { player, sessions } = play([hold(30), hold(10)]);
    ['startNow', 'extend'].forEach(player.send);
    wait(4 + held);
    player.send('skip');
    wait(40);
    expect(sessions()[0].items[0].outcome).toBe(outcome);
  });

  test('straight after Resume lengthen the movement, not the lead-in', () => {
    const { player } = play([hold(30)]);
    wait(24);
    ['pause', 'resume', 'extend'].forEach(player.send);
    expect(place(player)).toBe('1 gap 3');
    wait(3.1);
    expect(place(player)).toBe('1 counting 30');
  });

  test('just after the count has ended take her back into the hold', () => {
    const { player } = play([hold(10), hold(10)]);
    wait(25);
    player.send('extend');
    expect(place(player)).toBe('1 counting 10');
  });
});

describe('reps', () => {
  test('move on by themselves, as installed', () => {
    const { player } = play([twoReps, hold(30)]);
    wait(22.1);
    expect(place(player)).toBe('2 gap 10');
  });

  test.each([[[]], [['pause']], [['pause', 'resume']]])(
    '"Done" advances at once after %j, and a second tap does nothing',
    (taps) => {
      const { player } = play([twoReps, twoReps]);
      wait(11);
      [...taps, 'done', 'done'].forEach(player.send);
      wait(1.1);
      expect(place(player)).toBe('2 gap 9');
    }
  );

  test('wait if she has asked for that, and the waits are not saved as exercise', () => {
    const { player, sessions } = play([twoReps, twoReps], waiting);
    for (const reached of ['1 waiting 2', '2 waiting 2']) {
      wait(22 + 100);
      expect(place(player)).toBe(reached);
      player.send('done');
    }
    expect(sessions()).toMatchObject([{ status: 'completed', activeSeconds: 44 }]);
  });

  test('never wait in bed', () => {
    const { sessions } = play([twoReps], { ...waiting, place: 'bed' });
    wait(30);
    expect(sessions()).toMatchObject([{ status: 'completed' }]);
  });

  test('two minutes of waiting pause it, and she is told', () => {
    const { player, device, spoken } = play([twoReps], waiting);
    wait(22 + 200);
    expect(player.state.get().paused).toBe(true);
    expect(activeSeconds(player.state.get().progress)).toBe(22);
    expect(device.keepAwake).toHaveBeenLastCalledWith(false);
    expect(spoken.slice(-2).map(({ at, text }) => [Math.round(at), text])).toEqual([
      [22, 'Tap Done when you’re ready.'],
      [142, 'Paused. Tap Resume when you’re ready.'],
    ]);
  });

  test('move on from the moment she stops asking it to wait', () => {
    const { player, store } = play([twoReps, twoReps, hold(30)], waiting);
    wait(30);
    store.dispatch(preferencesChanged({ waitAfterReps: false }));
    wait(22.5);
    expect(place(player)).toBe('3 gap 10');
  });

  test('resume at the start of the rep', () => {
    const { player } = play([twoReps]);
    wait(20);
    ['pause', 'resume'].forEach(player.send);
    expect(player.seconds.get()).toBe(6);
  });
});
