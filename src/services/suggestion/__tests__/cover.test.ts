import { idsOf } from '../../../../dev/testing/suggestion/plans';
import { ALL_PROFILES } from '../../../../dev/testing/suggestion/sweep';
import { findBuiltin, movementById } from '../../../catalog';
import { stills } from '../../../catalog/stills';
import { shiftDay } from '../../time/days';
import { coverAt } from '../cover';
import { worksAny } from '../coverage';
import { suggest } from '../suggest';

/** Each with a day of its own, and its first four offers of that day. */
const SAMPLE = ALL_PROFILES.filter((_, index) => index % 13 === 0).map((answers, at) => ({
  answers,
  offers: [0, 1, 2, 3].map((attempt) =>
    suggest({ answers, day: shiftDay('2027-01-07', at), premium: false, attempt })
  ),
}));

test("a copy nearly always keeps its source's cover, and then shows it", () => {
  const keeping = SAMPLE.map(({ offers }) => offers[0]).filter(({ routine, sourceId }) =>
    idsOf(routine.items).includes(findBuiltin(sourceId).cover)
  );
  expect(keeping.length / SAMPLE.length).toBeGreaterThan(0.95);
  for (const { cover, sourceId } of keeping) {
    expect(cover).toBe(findBuiltin(sourceId).cover);
  }
});

test('"Try another" shows a new picture, of a movement in it, that suits a wide card', () => {
  for (const { offers } of SAMPLE) {
    offers.slice(1).forEach(({ cover, routine }, before) => {
      expect(cover).not.toBe(offers[before].cover);
      expect(idsOf(routine.items)).toContain(cover);
      expect([undefined, 'bottom']).toContain(stills[cover].cutEdge);
    });
  }
});

// Not always: the feet have so few good pictures that the only one may just have been shown.
test('that picture is nearly always of her areas', () => {
  const hers = SAMPLE.filter(({ answers, offers }) =>
    offers.slice(1).every(({ cover }) => worksAny(movementById(cover), answers.areas))
  );
  expect(hers.length / SAMPLE.length).toBeGreaterThan(0.98);
});

test('two pictures take turns, and a single one stays', () => {
  const shown = (choices) => [0, 1, 2, 3].map((tries) => coverAt(tries, () => choices));
  expect(shown(['bridge', 'sphinx'])).toEqual(['bridge', 'sphinx', 'bridge', 'sphinx']);
  expect(new Set(shown(['bridge']))).toEqual(new Set(['bridge']));
});
