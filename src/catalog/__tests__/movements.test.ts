/** The catalog's movements: their facts, their pace, and the words that go with them. */
import sum from 'lodash-es/sum';

import { TARGET_LIMITS } from '../../../contract/values';
import { movementWords } from '../../i18n/en/movements';
import type { Movement, MovementWords } from '../../types/movement';
import { movementById, movements, wordsFor } from '../movements';

const WORDS_A_SECOND = 150 / 60;
const PLACEHOLDER = /\{\{(side|other)\}\}/;

const countWords = (text = '') => text.split(' ').filter(Boolean).length;
const sentencesOf = (text: string) => text.split(/(?<=[.?]) /);
const repeatsIn = (values: string[]) =>
  values.filter((value, index) => values.indexOf(value) !== index);
const idsWhere = (matches: (movement: Movement) => boolean) =>
  movements.filter(matches).map(({ id }) => id);

const guidanceOf = (words: MovementWords) => [
  ...words.steps,
  words.feel,
  words.breath,
  words.slip,
  words.easier,
  words.description,
];
const textsOf = (words: MovementWords) => [
  ...guidanceOf(words),
  ...Object.values(words.caution ?? {}),
];
const allWords = Object.values(movementWords);
const textsMatching = (pattern: RegExp) =>
  allWords.flatMap(textsOf).filter((text) => pattern.test(text));

describe('the catalog', () => {
  it('has exactly 96 movements, each with its own id, name and words', () => {
    const ids = movements.map(({ id }) => id);
    expect(ids).toHaveLength(96);
    expect(Object.keys(movementWords).sort()).toEqual([...ids].sort());
    expect(repeatsIn(movements.map(({ name }) => name.toLowerCase()))).toEqual([]);
  });

  it.each(['Sit-to-stand', 'Wall push-up', 'Supported standing hip abduction'])(
    'offers %s as gentle strength',
    (name) => {
      expect(movements.find((movement) => movement.name === name)?.isStrength).toBe(true);
    }
  );

  it('starts every movement on a target that the stepper can reach', () => {
    expect(
      idsWhere(({ defaultTarget, defaultTargetType }) => {
        const { min, max, step } = TARGET_LIMITS[defaultTargetType];
        return defaultTarget < min || defaultTarget > max || defaultTarget % step !== 0;
      })
    ).toEqual([]);
  });

  it('gives floor movements, and only those, a counterpart off the floor', () => {
    expect(idsWhere(({ withoutFloor }) => withoutFloor !== undefined)).toEqual(
      idsWhere(({ needsFloor }) => needsFloor)
    );
    expect(
      idsWhere(({ withoutFloor, areas }) => {
        if (!withoutFloor) {
          return false;
        }
        const counterpart = movementById(withoutFloor);
        return (
          counterpart.needsFloor ||
          !counterpart.areas.some((area) => areas.includes(area))
        );
      })
    ).toEqual([]);
  });

  it('allows time to turn only where there are sides, and always to roll over', () => {
    expect(idsWhere(({ sided, turnsToSwitch }) => !sided && !!turnsToSwitch)).toEqual([]);
    expect(
      idsWhere(
        ({ position, turnsToSwitch }) => position === 'side_lying' && !turnsToSwitch
      )
    ).toEqual([]);
  });
});

describe('pace', () => {
  it('has 2 to 8 steps, with a beat in half seconds for each after the first', () => {
    expect(
      idsWhere(
        ({ steps, beats }) =>
          steps.length < 2 ||
          steps.length > 8 ||
          beats.length !== steps.length - 1 ||
          beats.some((beat) => beat <= 0 || beat % 0.5 !== 0)
      )
    ).toEqual([]);
  });

  it('reaches a hold within 8 s and 40% of its time', () => {
    expect(
      idsWhere(
        ({ rhythm, beats, defaultTarget }) =>
          rhythm === 'hold' && sum(beats.slice(0, -1)) > Math.min(8, 0.4 * defaultTarget)
      )
    ).toEqual([]);
  });

  it('counts only cycles in reps: 6 s for strength, 4 to 8 s otherwise', () => {
    expect(
      idsWhere(({ defaultTargetType, rhythm, beats, isStrength }) => {
        const rep = sum(beats);
        const isPaced = isStrength ? rep === 6 : rep >= 4 && rep <= 8;
        return defaultTargetType === 'reps' && !(rhythm === 'cycle' && isPaced);
      })
    ).toEqual([]);
  });

  it('ends a timed cycle back in its starting position', () => {
    expect(
      idsWhere(
        ({ defaultTargetType, defaultTarget, rhythm, beats }) =>
          defaultTargetType === 'seconds' &&
          rhythm === 'cycle' &&
          defaultTarget % sum(beats) !== 0
      )
    ).toEqual([]);
  });
});

describe('speaking time', () => {
  it('fits the name, side, first step and caution into a 10 s rest', () => {
    expect(
      idsWhere(({ id, sided }) => {
        const { name, steps, caution } = wordsFor(id);
        const opening = countWords(steps[0]);
        const warning = countWords(caution?.spoken);
        return (
          opening > 13 ||
          warning > 8 ||
          countWords(name) + (sided ? 2 : 0) + opening + warning > 23
        );
      })
    ).toEqual([]);
  });

  it('fits a first step that changes with the side into a 5 s switch', () => {
    expect(
      idsWhere(({ id, turnsToSwitch }) => {
        const [opening] = movementWords[id].steps;
        return !turnsToSwitch && PLACEHOLDER.test(opening) && countWords(opening) > 9;
      })
    ).toEqual([]);
  });

  it('fits every later step into its beat', () => {
    const tooLong = movements.flatMap(({ steps, beats }) =>
      steps
        .slice(1)
        .filter((step, index) => countWords(step) > WORDS_A_SECOND * beats[index] - 0.5)
    );
    expect(tooLong).toEqual([]);
  });
});

describe('sides', () => {
  it.each(['left', 'right'] as const)('leaves no placeholder on the %s', (side) => {
    const texts = movements.flatMap(({ id }) => textsOf(wordsFor(id, { side })));
    expect(texts.filter((text) => /[{}]|bodySide/.test(text))).toEqual([]);
  });

  it('changes the steps and picture of sided movements, and nothing in the rest', () => {
    const changing = (pick: (words: MovementWords) => string) =>
      idsWhere(
        ({ id }) =>
          pick(wordsFor(id, { side: 'left' })) !== pick(wordsFor(id, { side: 'right' }))
      );
    const sidedIds = idsWhere(({ sided }) => sided);
    expect(changing(({ steps }) => steps.join())).toEqual(sidedIds);
    expect(changing(({ description }) => description)).toEqual(sidedIds);
    expect(changing((words) => textsOf(words).join())).toEqual(sidedIds);
  });

  it('never says left or right outright in a sided movement', () => {
    expect(
      idsWhere(
        ({ id, sided }) =>
          sided && /\b(left|right)\b/i.test(textsOf(movementWords[id]).join())
      )
    ).toEqual([]);
  });

  it('names the side being stretched, and leans away from it', () => {
    const { feel, steps } = wordsFor('side-reach', { side: 'right' });
    expect(feel).toBe('Feel it along your right ribs.');
    expect(steps).toContain('Lean over to the left in one long curve.');
  });
});

describe('cautions', () => {
  const ONE_LEG = [
    'leg-swings',
    'hip-abduction',
    'hip-extension',
    'slow-march',
    'standing-quad',
    'one-leg-balance',
  ];
  const WIDE_LEGS = [
    'side-lunge-stretch',
    'seated-inner-thigh',
    'low-lunge',
    'inner-thigh-rock',
    'butterfly',
    'one-leg-reach',
    'wide-leg-reach',
    'knee-sways',
    'clamshell',
  ];
  const CROSSED_LEGS = [
    'outer-hip-stretch',
    'seated-figure-four',
    'seated-sole-stretch',
    'cross-legged-side-bend',
    'floor-twist',
    'lying-figure-four',
  ];
  const FORWARD_BENDS = [
    'forward-reach',
    'long-back-stretch',
    'standing-hamstring',
    'seated-cat-cow',
    'seated-fold',
    'seated-hamstring',
    'cat-cow',
    'childs-pose',
    'childs-pose-side',
    'kneeling-hamstring',
    'one-leg-reach',
    'wide-leg-reach',
    'both-knees-hug',
  ];
  const TWISTS = [
    'standing-twist',
    'seated-twist',
    'thread-the-needle',
    'floor-twist',
    'open-book',
    'lying-twist',
  ];
  const ON_WRISTS = [
    'wall-push-up',
    'cat-cow',
    'thread-the-needle',
    'bird-dog',
    'inner-thigh-rock',
    'knee-sways',
  ];
  const SQUATS = ['side-lunge-stretch', 'mini-squat', 'sit-to-stand'];

  const CONCERNS: [string, RegExp, string[]][] = [
    [
      'pregnancy',
      /pregnan/i,
      idsWhere(({ position }) => position === 'back_lying' || position === 'front_lying'),
    ],
    ['pelvic pain', /pelvic/i, [...ONE_LEG, ...WIDE_LEGS, ...CROSSED_LEGS]],
    ['osteoporosis', /osteoporosis/i, [...FORWARD_BENDS, ...TWISTS]],
    ['sore wrists', /wrist/i, ON_WRISTS],
    [
      'sore knees',
      /knee/i,
      [...SQUATS, ...idsWhere(({ position }) => position === 'kneeling')],
    ],
    ['dizziness', /dizz/i, idsWhere(({ areas }) => areas[0] === 'neck')],
  ];

  it.each(CONCERNS)(
    'names %s, in writing and aloud, where it applies',
    (_, pattern, ids) => {
      const silent = ids.filter((id) => {
        const { caution } = wordsFor(id);
        return !(
          caution &&
          pattern.test(caution.written) &&
          pattern.test(caution.spoken)
        );
      });
      expect(silent).toEqual([]);
    }
  );

  it('cautions nowhere else', () => {
    const concerned = CONCERNS.flatMap(([, , ids]) => ids);
    expect(
      idsWhere(({ id }) => !!wordsFor(id).caution && !concerned.includes(id))
    ).toEqual([]);
  });
});

describe('wording', () => {
  it('is in whole sentences, none of which starts with a side', () => {
    const sentences = allWords.flatMap(textsOf).flatMap(sentencesOf);
    expect(sentences.filter((sentence) => !/^[A-Z].*\.$/.test(sentence))).toEqual([]);
  });

  it('says the feel in 9 words, the breath in 10, and each tip in two sentences', () => {
    expect(
      idsWhere(({ id }) => {
        const { feel, breath, slip, easier } = wordsFor(id);
        return (
          countWords(feel) > 9 ||
          countWords(breath) > 10 ||
          [breath, slip, easier].some((tip) => sentencesOf(tip).length > 2)
        );
      })
    ).toEqual([]);
  });

  // Spoken cautions may repeat: the same warning is easier to catch in the same words.
  it('uses no sentence twice', () => {
    const sentences = allWords
      .flatMap((words) => [
        ...guidanceOf(words),
        ...(words.caution ? [words.caution.written] : []),
      ])
      .flatMap(sentencesOf);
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
    expect(textsMatching(pattern)).toEqual([]);
  });
});
