import { attachTo, createLateClock, hold, item, place, play, wait } from './fixtures';
import { planOf } from '../../../../dev/samplePlan';
import { createTestClock, createTestDevice } from '../../../../dev/testing/device';
import { createAppStore } from '../../../store';
import { closeIfAbandoned } from '../../../store/thunks/playing';
import { startSession } from '../../../store/thunks/startSession';
import { activeSeconds } from '../session';
import { routineSeconds } from '../timeline';

const bothSides = item('ear-to-shoulder', { target: 20 });
const twoReps = item('chin-tuck', { target: 2 });

const active = (player) => activeSeconds(player.state.get().progress);

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-04T23:55:00Z') }));
afterEach(() => jest.clearAllTimers());

describe('time', () => {
  test('600 s end at 600 s when every timer is 15 ms late and one is 4 s late', () => {
    const items = Array.from({ length: 10 }, (_, index) => hold(index < 4 ? 45 : 40));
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
    expect(place(player)).toBe('1 counting 29');
    expect(active(player)).toBe(18);
  });

  test('setting the date back changes neither her time nor the order of start and end', () => {
    const { sessions } = play([hold(30)]);
    wait(20);
    jest.setSystemTime(Date.parse('2026-01-01'));
    wait(29);
    const [{ activeSeconds: seconds, startedAt, endedAt }] = sessions();
    expect(seconds).toBe(48);
    expect(endedAt).toBe(startedAt);
  });

  test('a session that runs past midnight counts for the day it started', () => {
    const device = createTestDevice({ clock: createTestClock('Europe/London') });
    const { sessions } = play([hold(120), hold(120), hold(120)], {}, device);
    wait(415);
    expect(sessions()[0].localDay).toBe('2027-01-04');
    expect(sessions()[0].endedAt).toMatch('2027-01-05T00:01:54');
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
    wait(75);
    player.send('askToEnd');
    wait(40);
    player.send('skip');
    player.send('keepGoing');
    wait(3.1);
    expect(place(player)).toBe('3 counting 25');
  });

  test('an item counts once, and only with all its sides done', () => {
    const { player, sessions } = play([hold(10), bothSides]);
    wait(29);
    player.send('back');
    wait(25 + 45);
    ['skip', 'skip', 'skip'].forEach(player.send);
    expect(sessions()).toMatchObject([{ status: 'completed', itemsCompleted: 1 }]);
  });

  test.each([
    ['all 8 of 8 reps', item('chin-tuck', { target: 8 }), 59],
    ['the count of a hold', hold(20), 35],
  ])(
    'End after %s of the last item completes it, with no question',
    (_, last, seconds) => {
      const { player, sessions } = play([last], { waitAfterReps: true });
      wait(seconds);
      expect(sessions()).toEqual([]);
      player.send('askToEnd');
      expect(sessions()).toMatchObject([{ status: 'completed', itemsCompleted: 1 }]);
    }
  );

  test('so does walking away after the last rep', () => {
    const { store, sessions } = play([twoReps], { waitAfterReps: true });
    wait(4 * 3600);
    store.dispatch(closeIfAbandoned());
    expect(sessions()).toMatchObject([{ status: 'completed', activeSeconds: 22 }]);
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
  test('leaving the app for a minute pauses and silences it until she resumes', () => {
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

  test('after a short interruption she is told that it has paused', () => {
    const { device, spoken } = play([hold(30)]);
    wait(20);
    for (const isActive of [false, true, false, true]) {
      device.appActive.set(isActive);
      wait(5);
    }
    expect(spoken.filter(({ text }) => text.startsWith('Paused'))).toMatchObject([
      { at: 25 },
    ]);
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
    const { store, device } = play(Array.from({ length: 6 }, () => hold(25)));
    wait(150);
    jest.clearAllTimers();
    const preloadedState = JSON.parse(JSON.stringify(store.getState()));
    const { player } = attachTo(createAppStore(device, { preloadedState }));
    wait(30);
    expect(place(player)).toMatch(/^4 counting/);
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
    store.dispatch(startSession(planOf([hold(10)])));
    const { checkpoint } = store.getState();
    player.send('end');
    expect(store.getState().checkpoint).toBe(checkpoint);
    expect(sessions()).toMatchObject([
      { routineTitle: 'Stand taller', activeSeconds: 90 },
    ]);
  });
});
