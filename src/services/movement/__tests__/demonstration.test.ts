/** The looping clock of Movement Detail. */
import fc from 'fast-check';
import range from 'lodash-es/range';

import { createTestClock } from '../../../../dev/testing/device';
import { movementById, movements } from '../../../catalog';
import { cycleSeconds } from '../../../figure/beats';
import { createDemonstration, momentAt } from '../demonstration';

const stepsLit = (id: string, seconds: number) =>
  range(0, seconds, 0.1)
    .map((elapsed) => momentAt(movementById(id), elapsed).step)
    .filter((step, index, steps) => step !== steps[index - 1]);

describe('momentAt', () => {
  it('takes every hold through its way out, and then begins again', () => {
    for (const hold of movements.filter(({ rhythm }) => rhythm === 'hold')) {
      const steps = range(hold.steps.length);
      expect(stepsLit(hold.id, cycleSeconds(hold) + 5.5)).toEqual([...steps, 0, 1]);
    }
  });

  it('shows the starting position of a cycle once, then repeats', () => {
    expect(stepsLit('bridge', 19)).toEqual([0, 1, 2, 1, 2, 1, 2]);
  });

  it('only runs forwards, and starts again only from the very end', () => {
    fc.assert(
      fc.property(fc.constantFrom(...movements), fc.nat(3600), (movement, from) => {
        const times = range(from, from + 25, 0.1).map(
          (at) => momentAt(movement, at).seconds
        );
        const strides = times
          .slice(1)
          .map((time, index) => time - times[index])
          .filter((stride) => stride !== -cycleSeconds(movement));
        expect(Math.min(...strides)).toBeGreaterThanOrEqual(0);
        expect(Math.max(...strides)).toBeLessThan(0.11);
      }),
      { seed: 3 }
    );
  });
});

describe('createDemonstration', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  const bridge = () => createDemonstration(movementById('bridge'), createTestClock());

  it('draws smoothly, at no more than 30 frames a second', () => {
    const { play, seconds } = bridge();
    const onFrame = jest.fn();
    play();
    jest.advanceTimersByTime(3000);
    seconds.subscribe(onFrame);
    jest.advanceTimersByTime(10_000);
    expect(onFrame.mock.calls.length).toBeGreaterThan(280);
    expect(onFrame.mock.calls.length).toBeLessThanOrEqual(300);
  });

  it('keeps no timer while stopped, and carries on from the same place', () => {
    const { play, seconds, step } = bridge();
    const stop = play();
    jest.advanceTimersByTime(3400);
    stop();
    expect(jest.getTimerCount()).toBe(0);

    jest.advanceTimersByTime(60_000);
    play();
    jest.advanceTimersByTime(3400);
    expect(seconds.get()).toBeCloseTo(4.8);
    expect(step.get()).toBe(2);
  });
});
