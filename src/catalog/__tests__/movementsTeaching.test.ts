/** What a teacher would insist on saying. */
import { movementById, wordsFor } from '../movements';
import { labelsWhere, textsOf } from './variants';

const STAYING = /^(Stay|Hold|Rest|Wait|Keep \w+ing|Keep them|Balance)\b/;

test('a hold stays on its last step but one, and comes out on its last', () => {
  expect(
    labelsWhere(
      ({ movement, words: { steps } }) =>
        movement.rhythm === 'hold' &&
        (!STAYING.test(steps.at(-2)) || STAYING.test(steps.at(-1)))
    )
  ).toEqual([]);
});

test.each([
  ['seated-fold', 'Roll up slowly, head last'],
  ['thread-the-needle', 'Press into your right hand'],
  ['legs-up-the-wall', 'Roll onto your side'],
  ['both-knees-hug', 'one foot to the floor, and then the other'],
])('%s has an unhurried way out: "%s"', (id, words) => {
  const { rhythm, beats, steps } = movementById(id);
  expect(rhythm).toBe('hold');
  expect(beats.at(-1)).toBeGreaterThanOrEqual(6);
  expect(steps.at(-1)).toContain(words);
});

test.each([
  'low-lunge',
  'bird-dog',
  'side-reach',
  'front-neck-stretch',
  'neck-half-circles',
])('%s keeps her eyes open, in both forms', (id) => {
  for (const gentler of [false, true]) {
    expect(wordsFor(id, { gentler }).steps.join()).toMatch(
      /eyes (open|straight ahead)|looking ahead/
    );
  }
});

test.each([
  ['both-knees-hug', 'Bring one knee up'],
  ['hip-extension', 'back a little'],
  ['seated-cat-cow', 'looking straight ahead'],
  ['seated-figure-four', 'find its own level'],
  ['clamshell', 'head on a pillow'],
  ['open-book', 'head on a pillow'],
  ['lying-hamstring', 'A bent knee is fine'],
  ['butterfly', 'however high your knees are'],
  ['wall-pelvic-tilt', 'heels a foot’s length out'],
  ['wall-chest-stretch', 'shoulder high'],
  ['floor-twist', 'your right arm round the raised knee'],
])('%s says "%s"', (id, words) => {
  expect(wordsFor(id).steps.join(' ')).toContain(words);
});

test('the standing twist is never swung', () => {
  expect(textsOf(wordsFor('standing-twist')).join()).not.toMatch(/swing|all the way/i);
});

test('a lying movement begins by telling her to lie down', () => {
  expect(
    labelsWhere(
      ({ movement, words: { steps } }) =>
        movement.position.endsWith('_lying') &&
        !/\b(lie|settle)\b(?! on your pillow)/i.test(steps[0])
    )
  ).toEqual([]);
});
