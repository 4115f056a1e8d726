import { createTestDevice } from '../../../../dev/testing/device';
import { movements, wordsFor } from '../../../catalog';
import { endOf } from '../cues/cue';
import { currentPhase, isAtFirstChair } from '../display';
import { routineSeconds } from '../timeline';
import { createLateClock, hold, item, play, wait } from './fixtures';

const CHAIR = 'a steady chair without wheels';

const textOf = (spoken) => spoken.map(({ text }) => text).join(' ');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test.each([
  ['a 5 s rest', ['startNow', 10_000]],
  ['Skip', ['skip']],
  ['Back', ['skip', 'skip', 'back']],
  ['a pause that cut the voice off', ['skip', 2000, 'pause', 'resume']],
])(
  'after %s, she hears the caution and then the position before any work',
  (_, events) => {
    for (const { id, needsFloor } of movements) {
      // No change of level, which would lengthen the gap anyway.
      const before = movements.find(
        (other) =>
          other.needsFloor === needsFloor &&
          other.rhythm === 'hold' &&
          other.steps[0] !== wordsFor(id).steps[0]
      );
      const { clock, tickAfter } = createLateClock();
      const { player, spoken, detach } = play(
        [item(before.id, { side: 'left', target: 10 }), item(id), hold(10)],
        { restSeconds: 5 },
        createTestDevice({ clock })
      );
      for (const event of events) {
        spoken.length = 0;
        (typeof event === 'number' ? tickAfter : player.send)(event);
      }
      while (currentPhase(player.state.get()) === 'gap') {
        tickAfter(1000);
      }
      detach();
      const { caution, steps } = wordsFor(id);
      const heard = textOf(
        spoken.filter((cue) => endOf(cue) <= clock.monotonic() / 1000)
      );
      expect(heard).toContain(steps[0]);
      expect(heard.split(steps[0])[0]).toContain(caution?.spoken ?? '');
    }
  }
);

test('a lead-in stays 3 s when she has nothing new to hear, or no voice', () => {
  const spoken = play([hold(30)]);
  spoken.player.send('startNow');
  wait(20);
  spoken.player.send('back');
  const chimed = play([hold(30), item('neck-segment')], { sound: 'chimes' });
  chimed.player.send('skip');
  for (const { player } of [spoken, chimed]) {
    expect(player.state.get().progress.gap.left).toBe(3000);
  }
});

test('"Start now" puts a caution that it cut off before the steps of a hold', () => {
  const { player, spoken } = play([item('lying-figure-four')]);
  wait(1);
  player.send('startNow');
  wait(20);
  const { caution, steps } = wordsFor('lying-figure-four');
  expect(textOf(spoken.slice(1))).toContain(
    [caution.spoken, ...steps.slice(1)].join(' ')
  );
});

describe('the kind of chair', () => {
  const items = [item('sphinx'), item('sit-to-stand'), item('seated-cat-cow')];

  test('is said once, at the first chair item, within the length of the routine', () => {
    const { spoken, sessions } = play(items, { handsFree: true });
    wait(300);
    expect(spoken.filter(({ text }) => text.includes(CHAIR))).toMatchObject([
      { text: expect.stringContaining(wordsFor('sit-to-stand').name) },
    ]);
    expect(sessions()).toMatchObject([{ activeSeconds: routineSeconds(items) }]);
  });

  test('is said and shown at the next one, if she skips the first', () => {
    const { spoken, player } = play(items);
    expect(isAtFirstChair(player.state.get())).toBe(false);
    player.send('skip');
    player.send('skip');
    expect(spoken.at(-1).text).toContain(CHAIR);
    expect(isAtFirstChair(player.state.get())).toBe(true);
  });
});
