/** Every variant's words: how long they take to say, their sides and their style. */
import uniq from 'lodash-es/uniq';

import { movements, wordsFor } from '../movements';
import {
  countWords,
  labelsWhere,
  repeatsIn,
  textsMatching,
  textsOf,
  variants,
} from './variants';

const WORDS_A_SECOND = 150 / 60;

const sentencesOf = (text: string) => text.split(/(?<=[.?]) /);
const onTheRight = ({ movement, variant }) =>
  wordsFor(movement.id, { ...variant, side: 'right' });

describe('speaking time', () => {
  it('fits the name, side, first step and any one caution into a 10 s rest', () => {
    expect(
      labelsWhere(({ movement, variant, words: { name, steps, cautions = {} } }) => {
        const opening = countWords(steps[0]);
        const side = movement.position === 'side_lying' ? 3 : 2;
        const caution = variant.gentler
          ? Math.max(0, ...Object.values(cautions).map(countWords))
          : 0;
        return (
          opening > 13 ||
          countWords(name) + (movement.sided ? side : 0) + opening + caution > 23
        );
      })
    ).toEqual([]);
  });

  it('fits a first step that changes with the side into a 5 s switch', () => {
    expect(
      labelsWhere((each) => {
        const [opening] = each.words.steps;
        return (
          !each.movement.turnsToSwitch &&
          opening !== onTheRight(each).steps[0] &&
          countWords(opening) > 9
        );
      })
    ).toEqual([]);
  });

  it('fits every later step into its beat', () => {
    const tooLong = variants.flatMap(({ movement: { beats }, words }) =>
      words.steps
        .slice(1)
        .filter((step, index) => countWords(step) > WORDS_A_SECOND * beats[index] - 0.5)
    );
    expect(uniq(tooLong)).toEqual([]);
  });
});

describe('sides', () => {
  it('changes the steps and picture of sided movements, and nothing in the rest', () => {
    const changing = (pick) =>
      labelsWhere((each) => pick(each.words) !== pick(onTheRight(each)));
    const sided = labelsWhere(({ movement }) => movement.sided);
    expect(changing(({ steps }) => steps.join())).toEqual(sided);
    expect(changing(({ description }) => description)).toEqual(sided);
    expect(changing((words) => textsOf(words).join())).toEqual(sided);
  });

  it('exchanges every left and right in a sided movement', () => {
    const mirrored = (text) =>
      text.replace(/\b(left|right)\b/gi, (side) => (side === 'left' ? 'right' : 'left'));
    expect(
      labelsWhere(
        (each) =>
          each.movement.sided &&
          mirrored(textsOf(each.words).join()) !== textsOf(onTheRight(each)).join()
      )
    ).toEqual([]);
  });

  it('names the side being stretched, and leans away from it', () => {
    const { feel, steps } = wordsFor('side-reach', { side: 'right' });
    expect(feel).toBe('Feel it along your right ribs.');
    expect(steps).toContain('Lean over to the left in one long curve.');
  });
});

describe('wording', () => {
  it('is in whole sentences, none of which starts with a placeholder', () => {
    const sentences = variants
      .flatMap(({ words }) => textsOf(words))
      .flatMap(sentencesOf);
    expect(sentences.filter((sentence) => !/^[A-Z].*\.$/.test(sentence))).toEqual([]);
  });

  it('leaves no placeholder unfilled or empty', () => {
    expect(textsMatching(variants, /[{}]|\w\.\w|undefined| [ ,.]/)).toEqual([]);
  });

  it('says the feel in 9 words, the breath in 10, and each tip in two sentences', () => {
    expect(
      labelsWhere(
        ({ words: { feel, breath, slip, easier } }) =>
          countWords(feel) > 9 ||
          countWords(breath) > 10 ||
          [breath, slip, easier].some((tip) => sentencesOf(tip).length > 2)
      )
    ).toEqual([]);
  });

  it('uses no sentence in two movements', () => {
    const sentences = movements.flatMap(({ id }) =>
      uniq(
        variants
          .filter(({ movement }) => movement.id === id)
          .flatMap(({ words }) => textsOf(words))
          .flatMap(sentencesOf)
      )
    );
    expect(repeatsIn(sentences)).toEqual([]);
  });

  it.each([
    [
      'Latin or studio jargon',
      /\b(abduct|adduct|abdom|cervical|thora|lumbar|sacr|scapul|trapezi|pector|deltoid|[bt]r?icep|quad|glute|psoas|piriformis|soleus|gastroc|plantar|fascia|flexor|flexion|supine|prone|lateral|anterior|posterior|sternum|vertebra|pelvis|inhal|exhal|core\b|engage)/i,
    ],
    [
      'talk of weight or looks',
      /\b(weight|heavy|fat|slim|skinny|toned?|sculpt|calorie|flabby|tummy)\b/i,
    ],
    [
      'promise of a cure',
      /\b(cures?|heals?|fix(es)?|treats?|prevents?|relieves?|therapy|detox)\b/i,
    ],
    ['scolding', /\b(wrong|bad|lazy|must|should|mistake|properly|correct)\b/i],
    [
      'American spelling or straight quote',
      /\b(center|toward|forward|backward|pants)\b|['"]/i,
    ],
  ])('has no %s', (_, pattern) => {
    expect(textsMatching(variants, pattern)).toEqual([]);
  });
});
