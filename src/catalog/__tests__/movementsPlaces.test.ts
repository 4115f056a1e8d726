/** The words fit where she is: in bed, at a desk, seated or standing. */
import { aidsFor, movementById, propFor, wordsFor } from '../movements';
import { labelsWhere, textsMatching, variants } from './variants';

const at = (place) => variants.filter(({ variant }) => variant.place === place);

describe('in bed', () => {
  it('nothing speaks of the floor or of furniture', () => {
    expect(
      textsMatching(at('bed'), /\b(floor|mat|ground|wall|chair|seat(ed)?|worktop)\b/i)
    ).toEqual([]);
  });

  it.each(['chin-tuck', 'ankle-circles', 'point-and-flex'])(
    '%s is done lying down, in both forms',
    (id) => {
      for (const gentler of [false, true]) {
        const { steps, description } = wordsFor(id, { gentler, place: 'bed' });
        expect(steps[0]).toMatch(/^Lie /);
        expect(description).toContain('lies on her back');
        expect(propFor(movementById(id), { gentler, place: 'bed' })).toBeUndefined();
        expect(wordsFor(id, { gentler }).steps[0]).not.toMatch(/^Lie /);
      }
    }
  );
});

describe('at a desk', () => {
  it('nothing needs a wall, a worktop, bare feet or the edge of a chair that may roll', () => {
    expect(
      textsMatching(
        at('desk'),
        /\b(wall|worktop|chair back|wheels|perch|edge|sit (forwards|sideways)|bare)\b/i
      )
    ).toEqual([]);
  });

  it('there is nothing to fetch', () => {
    expect(
      at('desk').flatMap(({ movement, variant }) =>
        Object.keys(aidsFor(movement, variant))
      )
    ).toEqual([]);
  });

  it('a supported movement holds the desk', () => {
    expect(wordsFor('heel-raises', { place: 'desk' }).steps[0]).toContain(
      'holding your desk'
    );
    expect(propFor(movementById('heel-raises'), { place: 'desk' })).toBe('desk');
    expect(propFor(movementById('seated-twist'), { place: 'desk' })).toBe('chair');
  });
});

describe('anywhere else', () => {
  it('nothing speaks of a bed or a desk', () => {
    expect(textsMatching(at('anywhere'), /\b(bed|desk)\b/)).toEqual([]);
  });

  it('a movement that holds a chair also offers a worktop', () => {
    expect(
      labelsWhere(
        ({ movement, variant, words }) =>
          movement.position === 'standing' &&
          propFor(movement, variant) === 'chair' &&
          !words.steps[0].includes('or a worktop')
      )
    ).toEqual([]);
  });

  it('a movement for sitting or standing assumes neither', () => {
    const either = at('anywhere').filter(
      ({ movement }) => movement.position === 'either'
    );
    expect(
      textsMatching(either, /\b(sits?|sitting|seat(ed)?|stand(s|ing)?|chair|lap)\b/i)
    ).toEqual([]);
  });

  it('a movement keeps its usual words in a place that it has no version for', () => {
    expect(wordsFor('mini-squat', { place: 'desk' })).toEqual(wordsFor('mini-squat'));
    expect(wordsFor('mini-squat', { place: 'bed' })).toEqual(wordsFor('mini-squat'));
  });
});
