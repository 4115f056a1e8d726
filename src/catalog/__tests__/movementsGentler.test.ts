/** The gentler forms, their cautions, and what each form needs. */
import isEqual from 'lodash-es/isEqual';

import { movementWords } from '../../i18n/en/movements';
import { aidsFor, movements, propFor, wordsFor } from '../movements';
import {
  countWords,
  idsWhere,
  labelsWhere,
  repeatsIn,
  teachingOf,
  textsMatching,
  variants,
} from './variants';

const cautionsOf = ({ cautions = {} }): string[] => Object.values(cautions);
const adaptedFor = (concern) =>
  variants.filter(
    ({ movement, variant }) => variant.gentler && movement.adapt.includes(concern)
  );

describe('a gentler form', () => {
  it('has its own steps and picture, in every place', () => {
    expect(
      labelsWhere(({ movement, variant: { gentler, place }, words }) => {
        const full = wordsFor(movement.id, { place });
        return (
          gentler &&
          (isEqual(words.steps, full.steps) || words.description === full.description)
        );
      })
    ).toEqual([]);
  });

  it('keeps what it does not change', () => {
    const full = wordsFor('neck-turn', { side: 'right' });
    const gentler = wordsFor('neck-turn', { side: 'right', gentler: true });
    expect(gentler.steps.slice(1)).toEqual([
      'Eyes open, turn your head halfway to the right.',
      full.steps[2],
    ]);
    expect(gentler.feel).toBe(full.feel);
  });

  it('changes only steps that exist', () => {
    expect(
      idsWhere(({ id, steps }) => {
        const { gentler, desk, bed } = movementWords[id];
        return [gentler, desk, desk?.gentler, bed, bed?.gentler]
          .flatMap((changes) => Object.keys(changes?.steps ?? {}))
          .some((number) => !steps[Number(number) - 1]);
      })
    ).toEqual([]);
  });

  it('is resolved once', () => {
    expect(wordsFor('bridge', { gentler: true })).toBe(
      wordsFor('bridge', { gentler: true, side: 'left' })
    );
  });

  it.each([
    ['pregnant', /on your (back|front)|face (up|down)|\bfold\b|as far as you can/i],
    ['recent_birth', /both (knees|legs) up|feet wide|lean \w* ?backwards/i],
    [
      'pelvic_pain',
      /\bcross|feet wide|(long|big) step|stand on your \w+ leg|foot just hovers/i,
    ],
    [
      'bones',
      /\bround(ing)? your|\bfold\b|swing|\bpull\b|roll (slowly )?(up|down)|head hang/i,
    ],
    ['knees', /onto your heels|catch|hug|stay low|soles touching/i],
    [
      'hip_replacement',
      /\bcross|turned out|hug (it|them|both|your)|to(wards)? the ceiling/i,
    ],
    ['wrists', /link your|lace|clasp|\bgrip\b|catch|palms? on/i],
    [
      'shoulders',
      /overhead|shoulder[ -]h(eight|igh)|behind your (back|head)|top of your head/i,
    ],
    ['balance', /eyes closed?|\bcross|swing|through the wobbles/i],
    ['dizziness', /eyes closed?|head hang|look(ing)? up|(big|deep|full)\b.* breath/i],
  ])('asks for nothing that goes against its caution for %s', (concern, pattern) => {
    expect(textsMatching(adaptedFor(concern), pattern, teachingOf)).toEqual([]);
  });

  it('has a name that does not ask for the full form’s shape', () => {
    expect(
      idsWhere(({ name }) => /round-back|clasped|crossed|knee-over/i.test(name))
    ).toEqual([]);
  });

  it.each([
    ['pregnant', /tip (your chest )?forwards, keeping|lean well forwards/i],
    ['recent_birth', /clasp your \w+ thigh|hug both/i],
    ['bones', /lean in|(tip|lean) (\w+ ){0,2}forwards|hold behind the thigh/i],
    ['knees', /ease your knees apart|onto your heels/i],
    ['hip_replacement', /long step|heels near your bottom|roll your hips forwards/i],
    ['shoulders', /overhead|shoulder[ -]h(eight|igh)|arm out in front/i],
    ['balance', /long step|front edge|chair back/i],
    ['dizziness', /chair back|head hang/i],
  ])('is given for %s wherever the full form says %s', (concern, pattern) => {
    const leftAlone = variants.filter(
      ({ movement: { avoid, adapt } }) => ![...avoid, ...adapt].includes(concern)
    );
    expect(textsMatching(leftAlone, pattern, teachingOf)).toEqual([]);
  });

  it('stands at something that cannot tip, when it is adapted for balance', () => {
    const supports = adaptedFor('balance')
      .filter(({ movement }) => movement.position === 'standing')
      .map(({ movement, variant }) => propFor(movement, variant));
    expect(new Set(supports)).toEqual(new Set(['worktop', 'wall', 'desk']));
  });
});

describe('cautions', () => {
  it('are one for each adapted concern, and no others', () => {
    expect(
      idsWhere(
        ({ id, adapt }) => !isEqual(Object.keys(wordsFor(id).cautions ?? {}), adapt)
      )
    ).toEqual([]);
  });

  it('are one sentence of 8 words at most', () => {
    const all = variants.flatMap(({ words }) => cautionsOf(words));
    expect(
      [...new Set(all)].filter((text) => countWords(text) > 8 || text.includes('. '))
    ).toEqual([]);
  });

  it('never name a condition, doubt that she has it, or tell her to skip', () => {
    const telling =
      /pregnan|bump|baby|birth|scar|pelvi|osteo|\bbones|replace|surg|dizz|vertigo|balance|\bfall|pain|sore|if you (are|have)|skip|leave (it|this) out/i;
    expect(textsMatching(variants, telling, cautionsOf)).toEqual([]);
  });

  it('are about the work, since the Player says how to get into position and out of it', () => {
    const untimely = /afterwards|get up|lie down|roll over|take hold|head raised/i;
    expect(textsMatching(variants, untimely, cautionsOf)).toEqual([]);
  });

  it('all differ, so that she never hears the same words twice running', () => {
    expect(repeatsIn(movements.flatMap(({ id }) => cautionsOf(wordsFor(id))))).toEqual(
      []
    );
  });

  it('speak of the gentler form’s support, whichever form is shown', () => {
    expect(wordsFor('hip-hinge').cautions.balance).toContain('worktop');
    expect(wordsFor('heel-raises').cautions.balance).toContain('worktop');
    expect(wordsFor('heel-raises', { place: 'desk' }).cautions.balance).toContain('desk');
  });
});

describe('what she needs', () => {
  it.each(['cushion', 'pillow', 'towel'])(
    'lists a %s exactly where the first step asks for one',
    (aid) => {
      expect(
        labelsWhere(({ movement, variant, words: { steps } }) => {
          const isThereAlready = aid === 'pillow' && variant.place === 'bed';
          return aid in aidsFor(movement, variant)
            ? !steps[0].includes(aid)
            : steps.join().includes(aid) && !isThereAlready;
        })
      ).toEqual([]);
    }
  );

  it('names in the first step any support that she does not sit on', () => {
    expect(
      labelsWhere(({ movement, variant, words }) => {
        const prop = propFor(movement, variant);
        return !!prop && movement.position !== 'chair' && !words.steps[0].includes(prop);
      })
    ).toEqual([]);
  });
});
