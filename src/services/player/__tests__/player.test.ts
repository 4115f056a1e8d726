import { attachTo, createLateClock, hold, item, play, wait } from './fixtures';
import { createTestClock, createTestDevice } from '../../../../dev/testing/device';
import { createAppStore } from '../../../store';
import { preferencesChanged } from '../../../store/slices/preferencesSlice';
import { closeIfAbandoned } from '../../../store/thunks/playing';
import { startSession } from '../../../store/thunks/startSession';
import { countNow, currentPhase } from '../display';
import { segmentOf } from '../machine';
import { activeSeconds } from '../progress';
import { routineSeconds } from '../timeline';

const bothSides = item('ear-to-shoulder', { target: 20 });
const twoReps = item('chin-tuck', { target: 2 });

/** "item side phase count" */
function place(player) {
  const state = player.state.get();
  const { itemIndex, side } = segmentOf(state);
  return [itemIndex + 1, side, currentPhase(state), countNow(state)]
    .filter(Boolean)
    .join(' ');
}
const active = (player) => activeSeconds(player.state.get().progress);

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-04T23:55:00Z') }));
afterEach(() => jest.clearAllTimers());

describe('time', () => {
  test('600 s end at 600 s when every timer is 15 ms late and one is 4 s late', () => {
    const items = Array.from({ length: 10 }, () => hold(50));
    expect(routineSeconds(items)).toBe(600);
    const { clock, tickAfter } = createLateClock();
    const { sessions } = play(items, {}, createTestDevice({ clock }));
    for (let tick = 0; sessions().length === 0; tick++) {
      tickAfter(tick === 1900 ? 4016 : 31);
    }
    expect(clock.monotonic() - 600_000).toBeGreaterThanOrEqual(0);
    expect(clock.monotonic() - 600_000).toBeLessThan(31);
    expect(sessions()).toMatchObject([
      { status: 'completed', activeSeconds: 600, itemsCompleted: 10, itemsTotal: 10 },
    ]);
  });

  test('a pause is not counted, and resuming leads in with 3 s', () => {
    const { player } = play([hold(30)]);
    wait(15);
    player.send('pause');
    wait(30);
    player.send('resume');
    expect(place(player)).toBe('1 gap 3');
    wait(3.1);
    expect(place(player)).toBe('1 work 25');
    expect(active(player)).toBe(18);
  });

  test('the figure moves with the count and stops with it', () => {
    const { player } = play([hold(30)]);
    wait(9);
    expect(player.seconds.get()).toBe(0);
    wait(3);
    player.send('pause');
    wait(5);
    expect(player.seconds.get()).toBe(2);
  });

  test('setting the date back changes neither her time nor the order of start and end', () => {
    const { sessions } = play([hold(30)]);
    wait(20);
    jest.setSystemTime(Date.parse('2026-01-01'));
    wait(21);
    const [{ activeSeconds: seconds, startedAt, endedAt }] = sessions();
    expect(seconds).toBe(40);
    expect(endedAt).toBe(startedAt);
  });

  test('a session that runs past midnight counts for the day it started', () => {
    const device = createTestDevice({ clock: createTestClock('Europe/London') });
    const { sessions } = play([hold(120), hold(120), hold(120)], {}, device);
    wait(391);
    expect(sessions()[0].localDay).toBe('2027-01-04');
    expect(sessions()[0].endedAt).toMatch('2027-01-05T00:01:30');
  });
});

describe('her pace', () => {
  test('skip and back move by one side, and back restarts after 3 s', () => {
    const { player } = play([bothSides, hold(30)], { sound: 'chimes' });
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

  test('skipping to the floor leaves time to get down', () => {
    const { player } = play([hold(30), item('sphinx')]);
    player.send('skip');
    expect(place(player)).toBe('2 gap 18');
  });

  test('ten more seconds lengthen this rest or hold alone, and "start now" ends a rest', () => {
    const { player } = play([bothSides]);
    player.send('extend');
    expect(place(player)).toBe('1 left gap 20');
    player.send('startNow');
    player.send('extend');
    expect(place(player)).toBe('1 left work 30');
    wait(35.1);
    expect(place(player)).toBe('1 right work 20');
  });

  test('a swap starts the new movement afresh and keeps what was done', () => {
    const { player, store, sessions } = play([hold(10), bothSides, hold(10), hold(10)]);
    wait(97);
    ['back', 'back', 'pause'].forEach(player.send);
    player.swap(item('chin-to-chest', { target: 15 }));
    expect(place(player)).toBe('2 gap 10');
    expect(store.getState().checkpoint.routine.items[1].target).toBe(15);
    ['skip', 'skip', 'skip'].forEach(player.send);
    expect(sessions()).toMatchObject([{ itemsCompleted: 2, itemsTotal: 4 }]);
  });
});

describe('reps', () => {
  test('are paced, and then wait for "Done"', () => {
    const { player } = play([twoReps, hold(30)]);
    wait(11);
    expect(place(player)).toBe('1 work 1');
    wait(60);
    expect(place(player)).toBe('1 waiting 2');
    player.send('done');
    player.send('done');
    expect(place(player)).toBe('2 gap 10');
    expect(active(player)).toBe(71);
  });

  test('two minutes of waiting pause it, and are not counted', () => {
    const { player, device } = play([twoReps]);
    wait(22 + 121);
    expect(player.state.get().paused).toBe(true);
    expect(active(player)).toBe(22);
    expect(device.keepAwake).toHaveBeenLastCalledWith(false);
  });

  test('move on by themselves from the moment she goes hands-free', () => {
    const { player, store } = play([twoReps, twoReps, hold(30)]);
    wait(30);
    store.dispatch(preferencesChanged({ handsFree: true }));
    wait(22.5);
    expect(place(player)).toBe('3 gap 10');
  });

  test('resume at the start of the rep', () => {
    const { player } = play([twoReps]);
    wait(20);
    player.send('pause');
    player.send('resume');
    expect(player.seconds.get()).toBe(6);
  });
});

describe('ending', () => {
  test.each([
    [59.9, []],
    [60, [{ status: 'ended_early', activeSeconds: 60, itemsCompleted: 1 }]],
  ])('at %d s keeps %j', (seconds, kept) => {
    const { player, sessions, store } = play([hold(30), hold(60)]);
    wait(seconds);
    player.send('askToEnd');
    wait(20);
    player.send('end');
    expect(sessions()).toMatchObject(kept);
    expect(store.getState().checkpoint).toBeNull();
  });

  test('cancelling on item 3 returns to the same place', () => {
    const { player } = play([hold(10), hold(10), hold(30)]);
    wait(55);
    player.send('askToEnd');
    wait(40);
    player.send('skip');
    player.send('keepGoing');
    wait(3.1);
    expect(place(player)).toBe('3 work 25');
  });

  test('an item counts once, and only with all its sides done', () => {
    const { player, sessions } = play([hold(10), bothSides]);
    wait(21);
    player.send('back');
    wait(13 + 31);
    ['skip', 'skip', 'skip'].forEach(player.send);
    expect(sessions()).toMatchObject([{ status: 'completed', itemsCompleted: 1 }]);
  });

  test('passing the end with nothing done follows the "End" rule', () => {
    const short = play([hold(120)]);
    short.player.send('skip');
    expect(short.player.state.get()).toMatchObject({ confirming: true, outcome: null });

    const long = play([hold(120)]);
    wait(70);
    long.player.send('skip');
    expect(long.sessions()).toMatchObject([{ status: 'ended_early', itemsCompleted: 0 }]);
  });
});

describe('interruptions', () => {
  test('leaving the app pauses and silences it until she resumes', () => {
    const { player, device, spoken } = play([hold(30)]);
    wait(2);
    device.speech.stop.mockClear();
    device.appActive.set(false);
    wait(60);
    device.appActive.set(true);
    wait(60);
    expect(device.speech.stop).toHaveBeenCalled();
    expect(spoken).toHaveLength(1);
    expect(active(player)).toBe(2);
  });

  test('leaving the app under a confirmation leaves it paused after "Keep going"', () => {
    const { player, device } = play([hold(30)]);
    player.send('askToEnd');
    device.appActive.set(false);
    device.appActive.set(true);
    player.send('keepGoing');
    expect(player.state.get().paused).toBe(true);
  });

  test('the screen stays on through a 120 s hold, and may sleep after leaving', () => {
    const { device, detach } = play([hold(120), hold(30)]);
    wait(131);
    expect(device.keepAwake.mock.calls).toEqual([[true]]);
    detach();
    expect(device.keepAwake.mock.calls).toEqual([[true], [false]]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('killed on item 4 at 150 s, it opens there, paused, with 145 to 150 s', () => {
    const { store, device } = play(Array.from({ length: 6 }, () => hold(35)));
    wait(150);
    jest.clearAllTimers();
    const preloadedState = JSON.parse(JSON.stringify(store.getState()));
    const { player } = attachTo(createAppStore(device, { preloadedState }));
    wait(30);
    expect(place(player)).toMatch(/^4 work/);
    expect(player.state.get().paused).toBe(true);
    expect(active(player)).toBeGreaterThanOrEqual(145);
    expect(active(player)).toBeLessThanOrEqual(150);
  });

  test('a break of three hours closes it as of when the break began', () => {
    const { player, store, sessions } = play([hold(120)]);
    wait(90);
    player.send('pause');
    wait(3 * 3600 - 1);
    player.send('pause');
    store.dispatch(closeIfAbandoned());
    expect(sessions()).toEqual([]);
    wait(1);
    store.dispatch(closeIfAbandoned());
    expect(sessions()).toMatchObject([
      { status: 'ended_early', activeSeconds: 90, endedAt: '2027-01-04T23:56:30.000Z' },
    ]);
  });

  test('a Player left over from one session cannot touch the next', () => {
    const { player, store, sessions } = play([hold(120)]);
    wait(90);
    player.send('askToEnd');
    store.dispatch(startSession({ id: 'next', title: 'Bedtime', items: [hold(10)] }));
    const { checkpoint } = store.getState();
    player.send('end');
    expect(store.getState().checkpoint).toBe(checkpoint);
    expect(sessions()).toMatchObject([
      { routineTitle: 'Stand taller', activeSeconds: 90 },
    ]);
  });
});
