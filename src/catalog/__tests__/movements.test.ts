/** The facts and pace of the catalog's movements. */
import intersection from 'lodash-es/intersection';
import sum from 'lodash-es/sum';

import { TARGET_LIMITS } from '../../../contract/values';
import { movementWords } from '../../i18n/en/movements';
import { movementById, movements } from '../movements';
import { idsWhere, repeatsIn } from './variants';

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
        ({ position, sided, turnsToSwitch }) =>
          position === 'side_lying' && sided && !turnsToSwitch
      )
    ).toEqual([]);
  });

  it('never both avoids and adapts a movement for one concern', () => {
    expect(idsWhere(({ avoid, adapt }) => intersection(avoid, adapt).length > 0)).toEqual(
      []
    );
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
          rhythm === 'hold' && sum(beats.slice(0, -2)) > Math.min(8, 0.4 * defaultTarget)
      )
    ).toEqual([]);
  });

  it('leaves 3 to 8 s for the way out of a hold', () => {
    expect(
      idsWhere(
        ({ rhythm, beats }) => rhythm === 'hold' && (beats.at(-1) < 3 || beats.at(-1) > 8)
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
