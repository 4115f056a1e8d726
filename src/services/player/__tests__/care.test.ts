import { hold, item, play, said, wait } from './fixtures';
import { planOf } from '../../../../dev/samplePlan';
import { movements, wordsFor } from '../../../catalog';
import { careDismissed } from '../../../store/slices/careSlice';
import { CONCERNS } from '../../../types/care';
import { restAdvice } from '../advice';
import { timelineOf } from '../timeline';

const timesIn = (text, words) => text.split(words).length - 1;
const cautionsOf = (id) => wordsFor(id, { gentler: true }).cautions ?? {};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('cautions', () => {
  test('hers is said once a movement, once she is in position, and nobody else’s ever', () => {
    for (const { id, adapt, avoid } of movements) {
      const harmless = CONCERNS.filter((concern) => !avoid.includes(concern));
      for (const concerns of [[], harmless, ...adapt.map((concern) => [concern])]) {
        const text = said([id], { concerns });
        const heard = Object.entries(cautionsOf(id)).filter(([, words]) =>
          text.includes(words)
        );
        expect(heard).toHaveLength(Math.min(1, concerns.length, adapt.length));
        for (const [concern, words] of heard) {
          expect(concerns).toContain(concern);
          expect(timesIn(text, words)).toBe(1);
          expect(text).toContain(
            `${wordsFor(id, { gentler: true }).steps[0]} Remember: ${words}`
          );
        }
      }
    }
  });

  test('the same words never come twice running', () => {
    const text = said(['seated-twist', 'chin-tuck', 'seated-twist'], {
      concerns: ['bones'],
    });
    expect(timesIn(text, cautionsOf('seated-twist').bones)).toBe(1);
    expect(timesIn(text, 'Take the same care here.')).toBe(1);
  });

  test('with several concerns, each has its turn', () => {
    const text = said(['sit-to-stand', 'side-reach'], { concerns: ['bones', 'balance'] });
    expect(text).toContain(cautionsOf('sit-to-stand').bones);
    expect(text).toContain(cautionsOf('side-reach').balance);
  });

  test('a movement that she chose against a concern gets a short one', () => {
    expect(said(['seated-fold'], { concerns: ['bones'] })).toContain('Go carefully');
  });

  test('one that "Start now" cut off comes before the steps of a hold', () => {
    const { player, spoken } = play([item('seated-twist')], { concerns: ['bones'] });
    wait(1);
    player.send('startNow');
    wait(16);
    expect(spoken.slice(1, 5).map(({ text }) => text)).toEqual([
      `Remember: ${cautionsOf('seated-twist').bones}`,
      ...wordsFor('seated-twist', { gentler: true }).steps.slice(1, -1),
    ]);
  });
});

describe('until she has answered', () => {
  test('a session opens with one invitation', () => {
    const phone = play([hold(10), item('sphinx')], { concerns: null });
    wait(1);
    ['pause', 'resume', 'skip'].forEach(phone.player.send);
    wait(100);
    expect(phone.said()).toMatch(/^If you have anything to go easy on, tap/);
    expect(timesIn(phone.said(), 'go easy on')).toBe(1);
    expect(said(['sphinx'])).not.toContain('go easy on');
  });

  test('it points to Settings once she has put the question away', () => {
    const phone = play([hold(10)], { concerns: null });
    phone.store.dispatch(careDismissed());
    wait(1);
    expect(phone.said()).toContain('in Settings');
  });

  test('a rest shows who should skip the movement, and afterwards only her own caution', () => {
    const shown = (id, concerns) =>
      restAdvice(
        null,
        timelineOf(planOf([item(id)], { concerns: concerns ?? [] }).items)[0],
        {
          concerns: concerns ?? [],
          answeredAt: concerns ? '2027-01-01T09:00:00.000Z' : null,
        }
      );
    expect(shown('sphinx')).toBe('Skip if you are pregnant.');
    expect(shown('sphinx', [])).toBe('');
    expect(shown('seated-twist', ['knees'])).toBe('');
    expect(shown('seated-twist', ['bones'])).toBe(cautionsOf('seated-twist').bones);
  });
});

test.each([
  ['desk', /wheels/],
  ['bed', /floor|chair|get up slowly/i],
])('nothing that is said for the place %s matches %s', (place, words) => {
  const ids = movements
    .filter(({ places }) => places.includes(place))
    .map(({ id }) => id);
  for (const concerns of [[], ['recent_birth', 'dizziness', 'knees']]) {
    expect(said(ids, { place, concerns })).not.toMatch(words);
  }
});
