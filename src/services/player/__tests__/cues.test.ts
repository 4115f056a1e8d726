import fc from 'fast-check';

import { hold, item, play, transcript, wait } from './fixtures';
import { planOf } from '../../../../dev/samplePlan';
import { builtinRoutines, movements, wordsFor } from '../../../catalog';
import { endOf } from '../cues/cue';
import { litStep } from '../display';
import { routineSeconds, timelineOf } from '../timeline';

const texts = (lines) => lines.map(({ text }) => text);

function faultsOf(items, options?) {
  const lines = transcript(items, options);
  const overruns = lines.filter(
    (line, index) => endOf(line) > lines[index + 1]?.at + 0.11
  );
  let unread = texts(lines).join(' ').toLowerCase();
  const unsaid = timelineOf(items)
    .flatMap(({ gap, movement, side }) => [
      gap === 'switch' ? 'switch' : movement.name.toLowerCase(),
      side ? `${side} side` : '',
    ])
    .filter((words) => {
      const at = unread.indexOf(words);
      unread = unread.slice(Math.max(0, at + words.length));
      return at < 0;
    });
  return [...texts(overruns), ...unsaid];
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a transcript is what the Player really says', () => {
  const items = ['ear-to-shoulder', 'sit-to-stand', 'seated-twist', 'bridge'].map((id) =>
    item(id)
  );
  const { spoken } = play(items, { concerns: ['bones'] });
  wait(500);
  expect(spoken).toEqual(
    transcript(items, { concerns: ['bones'] }).map(({ at, text }) => ({
      at: expect.closeTo(at, 0),
      text,
    }))
  );
});

test('every built-in routine is spoken whole, within a few seconds of its stated length', () => {
  for (const { items } of builtinRoutines) {
    expect(faultsOf(items)).toEqual([]);
    expect(
      transcript(items).at(-1).at - routineSeconds(planOf(items).items)
    ).toBeLessThan(3);
  }
});

test('the default rest never has to grow before any movement, with any one caution', () => {
  for (const { id, adapt, needsFloor, position } of movements) {
    const upright = position === 'standing' ? 'heel-raises' : 'toe-lifts';
    const before = item(needsFloor ? 'pelvic-tilt' : upright, { target: 1 });
    for (const concerns of [[], ...adapt.map((concern) => [concern])]) {
      const items = [before, item(id, { side: 'left' })];
      const [, { gapSeconds }] = timelineOf(planOf(items, { concerns }).items);
      const lines = transcript(items, { concerns });
      const index = lines.findIndex(({ text }) => text.includes('Lastly:'));
      const { steps } = wordsFor(id, { gentler: concerns.length > 0 });
      const start = lines.slice(index).find(({ text }) => text === steps[1]);
      expect([id, start.at - lines[index].at]).toEqual([id, expect.closeTo(gapSeconds)]);
    }
  }
});

test('what she will need to fetch is said once, at the start', () => {
  const lines = texts(transcript([hold(10), item('side-lying-rest')]));
  expect(lines.filter((line) => line.includes('Have nearby: 2 pillows.'))).toEqual([
    lines[0],
  ]);
});

test('a chair that she will need later is among them', () => {
  const [{ text }] = transcript([item('cat-cow'), item('childs-pose')], {
    concerns: ['pregnant'],
  });
  expect(text).toContain('Have nearby: chair and cushion.');
});

test('every strength exercise tells her how to breathe, on its first side', () => {
  const silent = movements.filter(
    ({ id, isStrength }) =>
      isStrength &&
      [false, true].some(
        (gentler) =>
          !/breath/i.test(texts(transcript([item(id, { side: 'left', gentler })])).join())
      )
  );
  expect(silent.map(({ id }) => id)).toEqual([]);
});

test('a remark changes its words from one movement to the next', () => {
  const ids = ['shoulder-rolls', 'hip-circles', 'standing-twist'];
  const steps = ids.flatMap((id) => wordsFor(id).steps);
  const remarks = texts(transcript(ids.map((id) => item(id)))).filter(
    (text) => !steps.includes(text)
  );
  expect(remarks).toEqual([...new Set(remarks)]);
});

test('with any targets, rest and detail, nothing overlaps and no name or side is lost', () => {
  const anyItem = fc
    .tuple(
      fc.constantFrom(...movements),
      fc.nat(22),
      fc.constantFrom('both', 'left', 'right')
    )
    .map(([{ id, defaultTargetType }, size, side]) =>
      item(id, { side, target: defaultTargetType === 'reps' ? size + 1 : 10 + 5 * size })
    );
  const anyOptions = fc.record({
    restSeconds: fc.constantFrom(5, 5, 10, 15, 30),
    voiceDetail: fc.constantFrom('full', 'full', 'brief'),
    concerns: fc.subarray(['recent_birth', 'bones', 'knees', 'dizziness']),
  });
  fc.assert(
    fc.property(
      fc.array(anyItem, { minLength: 1, maxLength: 4 }),
      anyOptions,
      (items, options) => expect(faultsOf(items, options)).toEqual([])
    ),
    { seed: 4, numRuns: 150 }
  );
});

test('every step of every movement is spoken, as it lights up', () => {
  for (const { id, steps } of movements) {
    const { player, device, detach } = play([item(id, { side: 'left' })]);
    const lit = new Map();
    device.speech.speak.mockImplementation((text) =>
      setTimeout(() => lit.has(text) || lit.set(text, litStep(player.state.get())), 100)
    );
    player.send('startNow');
    while (!lit.has(steps.at(-1)) && !player.state.get().outcome) {
      wait(5);
    }
    detach();
    expect(steps.slice(1).map((step) => steps[lit.get(step)])).toEqual(steps.slice(1));
  }
});

test('reps are talked through twice, then counted', () => {
  const { steps, feel } = wordsFor('chin-tuck');
  const lines = transcript([item('chin-tuck', { target: 5 })]).slice(1, -1);
  expect(lines.filter(({ text }) => text !== feel)).toEqual([
    { at: 10, text: steps[1] },
    { at: 13.5, text: steps[2] },
    { at: 16, text: expect.stringContaining(steps[1]) },
    { at: 19.5, text: steps[2] },
    { at: 22, text: '3.' },
    { at: 28, text: '4.' },
    { at: 34, text: 'Last one.' },
  ]);
});

test('she is told to get down or up, and the starting position once she has had time to', () => {
  const lines = transcript([hold(20), item('sphinx'), item('heel-raises')]);
  for (const [words, id] of [
    ['Come down to the floor', 'sphinx'],
    ['Get up slowly', 'heel-raises'],
  ]) {
    const index = lines.findIndex(({ text }) => text.includes(words));
    expect(lines[index + 1].text).toContain(wordsFor(id).steps[0]);
    expect(lines[index + 1].at - endOf(lines[index])).toBeGreaterThan(8);
  }
});

test('the brief voice gives only names, sides, her cautions and changes', () => {
  const { cautions, steps } = wordsFor('seated-twist', { gentler: true });
  const options = { voiceDetail: 'brief', concerns: ['bones'] };
  expect(texts(transcript([item('heel-raises'), item('seated-twist')], options))).toEqual(
    [
      'First: Heel raises. Do this standing.',
      'Begin.',
      'And rest. Lastly: Seated twist. Left side. Move to your chair.',
      `Do this seated. Remember: ${cautions.bones}`,
      'Ease in.',
      steps.at(-1),
      'Switch: right side.',
      'Ease in.',
      steps.at(-1),
      'That’s your routine finished. Well done.',
    ]
  );
});

test('in bed she gets each step once, and no counts, tips or praise', () => {
  const { steps } = wordsFor('bridge', { place: 'bed' });
  expect(texts(transcript([item('bridge')], { place: 'bed' }))).toEqual([
    `First: Bridge. ${steps[0]}`,
    ...steps.slice(1),
    'Carry on, softly.',
    'That’s all. Stay as long as you like.',
  ]);
});
