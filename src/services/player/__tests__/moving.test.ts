import { item, said, transcript } from './fixtures';
import { planOf } from '../../../../dev/samplePlan';
import { movements, wordsFor } from '../../../catalog';
import { endOf } from '../cues/cue';
import { routineSeconds } from '../timeline';
import { transcriptOf } from '../transcript';

test.each([
  ['recent_birth', ['bridge', 'heel-raises'], 'roll onto your side'],
  ['recent_birth', ['bridge'], 'Well done. To get up, roll onto your side'],
  ['recent_birth', ['knee-sways', 'bridge'], 'Go down onto your side first.'],
  ['bones', ['bridge'], 'roll onto your side'],
  ['bones', ['bridge'], 'Go down onto your side first.'],
  ['pelvic_pain', ['bridge'], 'roll onto your side'],
  ['pelvic_pain', ['clamshell'], 'Roll over with the pillow between your knees.'],
  ['hip_replacement', ['open-book'], 'Roll over with the pillow between your knees.'],
  ['hip_replacement', ['sphinx', 'heel-slide'], 'without twisting.'],
  ['pregnant', ['side-lying-rest'], 'stay on your side'],
  ['knees', ['heel-slide'], 'to the floor slowly, holding something steady.'],
  ['balance', ['heel-slide'], 'Hold something steady on your way up.'],
  ['dizziness', ['bridge', 'heel-raises'], 'Sit for a moment before you stand.'],
  ['dizziness', ['toe-lifts', 'heel-raises'], 'Pause for a moment before you stand.'],
])('with %s, %j says "%s"', (concern, ids, words) => {
  expect(said(ids, { concerns: [concern] })).toContain(words);
  expect(said(ids, { concerns: [concern], voiceDetail: 'brief' })).toContain(words);
  expect(said(ids)).not.toContain(words);
});

test('a routine that is written for a concern gets her up that way, though she has chosen none', () => {
  const lines = transcriptOf(planOf([item('bridge')], { concerns: ['recent_birth'] }), {
    care: { concerns: [], answeredAt: null, dismissed: false },
    preferences: { voiceDetail: 'full', restSeconds: 10 },
  });
  expect(lines.at(-1).text).toContain('roll onto your side');
});

test('anyone who ends on the floor is told to get up slowly', () => {
  expect(said(['bridge'])).toContain('Well done. Get up slowly');
  expect(said(['toe-lifts'])).not.toContain('Get up');
});

test('with a caution, she is sent to each new support and has time to reach it', () => {
  const concerns = ['balance'];
  const ids = ['heel-raises', 'mini-squat', 'wall-angel', 'toe-lifts'];
  const items = ids.map((id) => item(id));
  const lines = transcript(items, { concerns });
  const sent = lines.filter(({ text }) => text.includes('Move to'));
  expect(sent.map(({ text }) => text.split('Move to ')[1])).toEqual([
    'a worktop.',
    'a wall.',
    'your chair.',
  ]);
  for (const line of sent) {
    expect(lines[lines.indexOf(line) + 1].at - endOf(line)).toBeGreaterThan(3.9);
  }
  expect(lines.at(-1).at).toBeCloseTo(routineSeconds(planOf(items, { concerns }).items));
});

test('she is not sent to a worktop that she has not left', () => {
  const text = said(['slow-march', 'heel-raises', 'hip-hinge'], {
    concerns: ['hip_replacement'],
  });
  expect(text.match(/Move to/g)).toHaveLength(1);
});

test('at a desk she is sent nowhere', () => {
  expect(
    said(['heel-raises', 'toe-lifts'], { concerns: ['balance'], place: 'desk' })
  ).not.toContain('Move to');
});

test('she steps clear of the wall before her arms sweep', () => {
  expect(said(['wall-push-up', 'chin-tuck'])).not.toContain('Step clear');
  expect(said(['wall-push-up', 'sweeping-breath'])).toContain(
    `Step clear of the wall. ${wordsFor('sweeping-breath').steps[0]}`
  );
});

test('she is told to turn round or roll over wherever a change of sides needs it', () => {
  for (const { id, sided, turnsToSwitch = false } of movements) {
    expect([id, sided && /Turn round\.|Roll over\./.test(said([id]))]).toEqual([
      id,
      turnsToSwitch,
    ]);
  }
});

test('the side that is named is not mistaken for the one that she lies on', () => {
  const text = said(['clamshell']);
  expect(text).toMatch(/Left side up\..* Lie on your right side/);
  expect(text).toContain('Switch: right side up. Roll over. Lie on your left side');
});
