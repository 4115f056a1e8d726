import { planOf } from '../../../../dev/samplePlan';
import { positionsOf } from '../../plan/positions';
import { routineSeconds, timelineOf } from '../timeline';
import { item } from './fixtures';

const outline = (items, rest?) =>
  timelineOf(items, rest).map(({ gap, gapSeconds, side, workSeconds }) => [
    gap,
    gapSeconds,
    side,
    workSeconds,
  ]);

const gaps = (ids, rest?) =>
  timelineOf(
    ids.map((id) => item(id)),
    rest
  ).map((segment) => segment.gapSeconds);

describe('the timeline', () => {
  test('a 45 s stretch on both sides adds easing in and the way out to each', () => {
    expect(outline([item('ear-to-shoulder', { target: 45 })])).toEqual([
      ['ready', 10, 'left', 8 + 45 + 4],
      ['switch', 5, 'right', 8 + 45 + 4],
    ]);
  });

  test('one side plays once, and a movement without sides ignores the side', () => {
    const items = [
      item('ear-to-shoulder', { target: 20, side: 'right' }),
      item('chin-to-chest', { target: 30, side: 'left' }),
    ];
    expect(outline(items)).toEqual([
      ['ready', 10, 'right', 8 + 20 + 4],
      ['rest', 10, null, 4 + 30 + 4],
    ]);
  });

  test('the rest setting changes rests alone', () => {
    expect(gaps(['ear-to-shoulder', 'chin-tuck'], 25)).toEqual([10, 5, 25]);
  });

  test('getting down and getting up add 15 s each, and rolling over takes 10 s', () => {
    expect(gaps(['chin-tuck', 'bridge', 'clamshell', 'chin-tuck'])).toEqual([
      10, 25, 10, 10, 25,
    ]);
    expect(gaps(['bridge'])).toEqual([25]);
  });

  test('in bed there is no getting down or up', () => {
    const { items } = planOf([item('chin-tuck'), item('bridge')], { place: 'bed' });
    expect(timelineOf(items).map(({ gapSeconds }) => gapSeconds)).toEqual([10, 10]);
  });

  test('the length counts reps at their pace, and nothing follows the last item', () => {
    const items = [
      item('chin-to-chest', { target: 20 }),
      item('chin-tuck', { target: 8 }),
    ];
    const [, { movement }] = timelineOf(items);
    const pace = movement.beats.reduce((total, beat) => total + beat);
    expect(routineSeconds(items)).toBe(10 + 28 + 10 + 8 * pace);
    expect(routineSeconds([])).toBe(0);
  });
});

describe('a movement that is done standing or on a chair', () => {
  test.each([
    [['chin-tuck'], ['standing']],
    [
      ['chin-tuck', 'neck-turn', 'seated-twist'],
      ['chair', 'chair', 'chair'],
    ],
    [
      ['seated-twist', 'chin-tuck', 'standing-quad', 'neck-turn'],
      ['chair', 'chair', 'standing', 'standing'],
    ],
    [
      ['chin-tuck', 'bridge', 'neck-turn'],
      ['standing', 'back_lying', 'standing'],
    ],
  ])('%j is done as %j', (ids, positions) => {
    expect(positionsOf(ids.map((id) => item(id)))).toEqual(positions);
  });
});
