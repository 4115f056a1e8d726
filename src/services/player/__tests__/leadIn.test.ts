import { createTestDevice } from '../../../../dev/testing/device';
import { movements, wordsFor } from '../../../catalog';
import { endOf } from '../cues/cue';
import { isAtFirstChair } from '../display';
import { phaseOf, segmentOf } from '../progress';
import { routineSeconds, wordsOf } from '../timeline';
import { createLateClock, hold, item, play, wait } from './fixtures';

const CHAIR = 'a steady chair without wheels';

const textOf = (spoken) => spoken.map(({ text }) => text).join(' ');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test.each([
  ['a 5 s rest', ['startNow', 'to its end']],
  ['Skip', ['skip']],
  ['Back', ['skip', 'skip', 'back']],
  ['a pause that cut the voice off', ['skip', 2000, 'pause', 'resume']],
])(
  'after %s, she hears the position and then the caution before any work',
  (_, events) => {
    for (const { id, needsFloor, adapt } of movements) {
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
        { restSeconds: 5, concerns: adapt.slice(0, 1) },
        createTestDevice({ clock })
      );
      for (const event of events) {
        spoken.length = 0;
        const time =
          event === 'to its end'
            ? segmentOf(player.state.get()).workSeconds * 1000
            : event;
        (typeof time === 'number' ? tickAfter : player.send)(time);
      }
      while (phaseOf(player.state.get()) === 'gap') {
        tickAfter(1000);
      }
      detach();
      const { cautions, steps } = wordsOf(segmentOf(player.state.get()));
      const heard = textOf(
        spoken.filter((cue) => endOf(cue) <= clock.monotonic() / 1000)
      );
      expect(heard).toContain(steps[0]);
      expect(heard.split(steps[0])[1]).toContain(cautions?.[adapt[0]] ?? '');
    }
  }
);

test('a lead-in stays 3 s when she has nothing new to hear, or no voice', () => {
  const spoken = play([hold(30)]);
  spoken.player.send('startNow');
  wait(20);
  spoken.player.send('back');
  const chimed = play([hold(30), item('neck-turn')], { sound: 'chimes' });
  chimed.player.send('skip');
  for (const { player } of [spoken, chimed]) {
    expect(player.state.get().progress.gap.left).toBe(3000);
  }
});

describe('the kind of chair', () => {
  const items = [item('sphinx'), item('sit-to-stand'), item('seated-cat-cow')];

  test('is said once, at the first chair item, within the length of the routine', () => {
    const { spoken, sessions } = play(items);
    wait(320);
    expect(spoken.filter(({ text }) => text.includes(CHAIR))).toMatchObject([
      { text: expect.stringContaining(wordsFor('sit-to-stand').steps[0]) },
    ]);
    expect(sessions()).toMatchObject([
      { activeSeconds: Math.floor(routineSeconds(items)) },
    ]);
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
