import fc from 'fast-check';

import { builtinRoutines, movements, wordsFor } from '../../../catalog';
import { stepAt } from '../../../figure/beats';
import { planCues } from '../cues';
import { endOf } from '../cues/cue';
import { gapOf, startOf } from '../progress';
import { timelineOf } from '../timeline';
import { hold, item } from './fixtures';

/** Every segment with the cues of its gap and its work, for someone new to every caution. */
function script(items, restSeconds?) {
  const timeline = timelineOf(items, restSeconds);
  return timeline.map((segment, segmentIndex) => {
    const plan = (gapSeconds, cautions) =>
      planCues(
        timeline,
        { ...startOf(timeline), segmentIndex, gap: gapOf('planned', gapSeconds) },
        { cautions, introductions: timeline.slice(0, segmentIndex) }
      );
    const words = wordsFor(segment.movement.id, { side: segment.side ?? undefined });
    const met = [segment.movement.id];
    const gap = plan(segment.gapSeconds, segment.gap === 'switch' ? met : []);
    const defaultGapSeconds = timelineOf(items)[segmentIndex].gapSeconds;
    return { segment, defaultGapSeconds, words, gap, work: plan(0, met) };
  });
}

const overruns = (cues, seconds) =>
  cues
    .filter((cue, index) => endOf(cue) > (cues[index + 1]?.at ?? seconds) + 1e-9)
    .map((cue) => `"${cue.text}" overruns`);

function faultsOf({ segment, defaultGapSeconds, words, gap, work }) {
  const wanted = [
    segment.gap === 'switch' ? 'switch' : words.name,
    segment.side ? `${segment.side} side` : '',
  ];
  return [
    // A rest that is shorter than the default may grow, but never beyond it.
    ...overruns(gap, Math.max(segment.gapSeconds, defaultGapSeconds)),
    ...overruns(work, segment.workSeconds),
    ...wanted
      .filter((part) => !gap[0].text.toLowerCase().includes(part.toLowerCase()))
      .map((part) => `"${gap[0].text}" lacks "${part}"`),
    ...(work[0]?.at === 0 ? [] : [`${words.name} starts in silence`]),
  ];
}

const texts = (cues) => cues.map((cue) => cue.text);

test('in every built-in routine, all cues fit their slots at 150 words a minute', () => {
  expect(builtinRoutines.flatMap(({ items }) => script(items)).flatMap(faultsOf)).toEqual(
    []
  );
});

test('with any targets and any rest, cues fit and keep the name and the side', () => {
  const anyItem = fc
    .tuple(
      fc.constantFrom(...movements),
      fc.nat(22),
      fc.constantFrom('both', 'left', 'right')
    )
    .map(([{ id, defaultTargetType }, size, side]) =>
      item(id, { side, target: defaultTargetType === 'reps' ? size + 1 : 10 + 5 * size })
    );
  fc.assert(
    fc.property(
      fc.array(anyItem, { minLength: 1, maxLength: 4 }),
      fc.constantFrom(5, 5, 10, 15, 30),
      (items, rest) => expect(script(items, rest).flatMap(faultsOf)).toEqual([])
    ),
    { seed: 4, numRuns: 400 }
  );
});

test('a default rest has room to get her into any movement, caution included', () => {
  for (const { id } of movements) {
    const segments = script([item(id), item(id)]).filter(
      ({ segment }) => segment.itemIndex === 1
    );
    const [{ words, gap }, second] = segments;
    expect(gap[0].text).toContain(words.steps[0]);
    expect(gap[0].text).toContain(words.caution?.spoken ?? '');
    if (second && second.words.steps[0] !== words.steps[0]) {
      expect(second.gap[0].text).toContain(second.words.steps[0]);
    }
  }
});

test('every step is spoken at the moment that it lights up', () => {
  for (const { segment, words, work } of movements.flatMap(({ id }) =>
    script([item(id)])
  )) {
    const firstRound = work.slice(0, words.steps.length - 1);
    expect(texts(firstRound)).toEqual(words.steps.slice(1));
    firstRound.forEach(({ at }, index) => {
      expect(stepAt(segment.movement, at - 0.01).step).toBe(index);
      expect(stepAt(segment.movement, at + 0.01).step).toBe(index + 1);
    });
  }
});

test('reps are talked through twice, then counted', () => {
  const [{ segment, words, work }] = script([item('chin-tuck', { target: 5 })]);
  const [beat] = segment.movement.beats;
  expect(work.filter(({ text }) => text !== words.feel)).toEqual([
    { at: 0, text: words.steps[1] },
    { at: beat, text: words.steps[2] },
    { at: 6, text: expect.stringContaining(words.steps[1]) },
    { at: 6 + beat, text: words.steps[2] },
    { at: 12, text: '3.' },
    { at: 18, text: '4.' },
    { at: 24, text: 'Last one.' },
  ]);
});

test('she is told to get down and up, and warned at the end of a long gap', () => {
  const [, down, up] = script([hold(20), item('sphinx'), hold(20)]);
  expect(texts(down.gap)).toEqual([
    expect.stringContaining('Come down to the floor'),
    'Here we go.',
  ]);
  expect(up.gap[0].text).toContain('Get up slowly');
});
