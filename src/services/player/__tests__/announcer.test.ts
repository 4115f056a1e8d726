import maxBy from 'lodash-es/maxBy';

import { createLateClock, hold, item, play, wait } from './fixtures';
import { createTestDevice } from '../../../../dev/testing/device';
import { movements, wordsFor } from '../../../catalog';
import { preferencesChanged } from '../../../store/slices/preferencesSlice';
import { endOf } from '../cues/cue';

const routine = [item('ear-to-shoulder', { target: 45 }), hold(10)];
const CHANGES = 'rest start rest switch start rest start rest finish'.split(' ');

const played = (output) => output.play.mock.calls.map(([kind]) => kind);
const timesOf = (spoken, words) =>
  spoken.filter(({ text }) => text.includes(words)).map(({ at }) => Math.round(at));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a 45 s stretch on both sides is 45 s, a switch cue and gap, then a full 45 s', () => {
  const { spoken, device } = play(routine);
  wait(160);
  expect(timesOf(spoken, wordsFor('ear-to-shoulder', { side: 'left' }).steps[1])).toEqual(
    [10]
  );
  expect(timesOf(spoken, 'Switch: right side.')).toEqual([67]);
  expect(
    timesOf(spoken, wordsFor('ear-to-shoulder', { side: 'right' }).steps[1])
  ).toEqual([72]);
  expect(timesOf(spoken, 'Lastly: Chin to chest.')).toEqual([129]);
  expect(timesOf(spoken, 'Well done.')).toEqual([157]);
  expect(played(device.haptics)).toEqual(CHANGES);
  expect(played(device.chimes)).toEqual([]);
});

test('the longest name in a 5 s rest is not cut off, and nothing overlaps', () => {
  const { id, name } = maxBy(movements, (movement) => movement.name.length);
  const { spoken, device, player } = play([item(id), item(id)], {
    restSeconds: 5,
  });
  device.speech.stop.mockImplementation(() =>
    expect(player.state.get().outcome).toBe('completed')
  );
  wait(300);
  expect(timesOf(spoken, name)).toHaveLength(2);
  expect(spoken.filter((cue, index) => endOf(cue) > spoken[index + 1]?.at)).toEqual([]);
});

test('cues that a stall made stale are dropped, and a late rest still gives the name', () => {
  const { clock, tickAfter } = createLateClock();
  const { spoken } = play(
    [hold(10), item('ear-to-shoulder')],
    {},
    createTestDevice({ clock })
  );
  tickAfter(12_000);
  expect(spoken).toEqual([]);
  tickAfter(23_000);
  expect(spoken).toEqual([
    {
      at: 35,
      text: `Lastly: Ear to shoulder. Left side. ${wordsFor('ear-to-shoulder').steps[0]}`,
    },
  ]);
});

test.each([
  ['no speech engine', 'voice', false, CHANGES],
  ['chimes only', 'chimes', true, CHANGES],
  ['silence', 'silent', true, []],
])('with %s the routine completes, marked by haptics', (_, sound, canSpeak, chimes) => {
  const { device, spoken, sessions } = play(routine, { sound });
  device.speech.available.set(canSpeak);
  wait(160);
  expect(spoken).toEqual([]);
  expect(played(device.chimes)).toEqual(chimes);
  expect(played(device.haptics)).toEqual(CHANGES);
  expect(sessions()).toMatchObject([{ status: 'completed' }]);
});

test('in bed the voice is softer, and the only chime is the low one', () => {
  const [voiced, chimed] = ['voice', 'chimes'].map(
    (sound) => play([item('knee-to-chest')], { place: 'bed', sound }).device
  );
  wait(130);
  expect(new Set(voiced.speech.speak.mock.calls.map(([, volume]) => volume))).toEqual(
    new Set([0.5])
  );
  expect(new Set(chimed.chimes.play.mock.calls.map(String))).toEqual(
    new Set(['rest,0.5'])
  );
  expect(voiced.keepAwake).toHaveBeenLastCalledWith(false);
});

test('a screen reader says the cues in place of the voice', () => {
  const withVoice = play(routine);
  const withReader = play(routine);
  withReader.device.screenReader.on.set(true);
  wait(160);
  expect(withReader.spoken).toEqual([]);
  expect(withReader.device.screenReader.announce.mock.calls).toEqual(
    withVoice.spoken.map(({ text }) => [text])
  );
});

test('choosing silence stops the voice mid-sentence', () => {
  const { device, store } = play(routine);
  wait(1);
  store.dispatch(preferencesChanged({ sound: 'silent' }));
  wait(0.1);
  expect(device.speech.stop).toHaveBeenCalledTimes(1);
});

test('after a pause she hears where she is, and when to go on', () => {
  const { spoken, player } = play(routine);
  wait(40);
  player.send('pause');
  player.send('resume');
  wait(5);
  expect(spoken.slice(-2)).toMatchObject([
    { text: 'Ear to shoulder. Left side. Ease back in.' },
    { text: 'And hold.' },
  ]);
});

test('ten more seconds move the closing cue and repeat nothing', () => {
  const { spoken, player } = play([hold(30)]);
  wait(5);
  player.send('extend');
  wait(30);
  player.send('extend');
  wait(30);
  expect(timesOf(spoken, 'Five more seconds.')).toEqual([59]);
  expect(new Set(spoken.map(({ text }) => text)).size).toBe(spoken.length);
});

test('she is asked once to tap "Done", and the closing words outlive the Player', () => {
  const { spoken, player, device, detach } = play([item('chin-tuck', { target: 1 })], {
    waitAfterReps: true,
  });
  wait(60);
  expect(timesOf(spoken, 'Tap Done')).toEqual([16]);
  player.send('done');
  detach();
  const lastCall = (mock) => mock.mock.invocationCallOrder.at(-1);
  expect(spoken.at(-1).text).toContain('Well done.');
  expect(lastCall(device.speech.stop)).toBeLessThan(lastCall(device.speech.speak));
});
