import { readdirSync } from 'node:fs';

import mean from 'lodash-es/mean';

import { GROUPS } from '../../../src/catalog/poses';
import { stills } from '../../../src/catalog/stills';
import { BUDGET } from '../budget';
import { drawingsFor } from '../drawings';
import { fingerprintsOf, savedFingerprints, stillBytes, stillsOf } from '../still';

const groups = GROUPS.map(({ name }) => name);

test.each(groups)('%s has fresh stills (npm run stills renews them)', (group) => {
  const drawn = drawingsFor([group]).flatMap(stillsOf);
  expect(savedFingerprints(group)).toEqual(fingerprintsOf(drawn));
});

test('the app lists every still, and ships no other', () => {
  const names = groups.flatMap((group) => Object.keys(savedFingerprints(group))).sort();
  const files = readdirSync('assets/stills').filter((file) => file.endsWith('.webp'));
  expect(Object.keys(stills).sort()).toEqual(names);
  expect(files.map((file) => file.replace('.webp', '')).sort()).toEqual(names);
});

test('the mean still is within budget', () => {
  expect(mean(Object.keys(stills).map(stillBytes))).toBeLessThan(BUDGET.meanStillBytes);
});
