import fc from 'fast-check';

import { LABEL_SIZE, labelBox, labelSides } from '../labels';

const standing = (width, shoulders, hips, top, torso) =>
  [
    [-shoulders, top],
    [shoulders, top],
    [-hips, top + torso],
    [hips, top + torso],
  ].map(([share, y]) => ({ x: (width * (1 + share)) / 2, y }));

test('with room beside her, each label points away from its partner', () => {
  expect(
    labelSides(standing(350, 0.25, 0.2, 110, 110), { width: 350, height: 460 })
  ).toEqual(['left', 'right', 'left', 'right']);
});

test('however much of the photo she fills, labels are in view and apart', () => {
  const share = (min, max) => fc.integer({ min, max }).map((percent) => percent / 100);
  const stages = fc.constantFrom(
    { width: 280, height: 220 },
    { width: 350, height: 460 }
  );
  fc.assert(
    fc.property(
      stages,
      share(15, 70),
      share(10, 30),
      share(35, 60),
      (stage, across, top, torso) => {
        const dots = standing(
          stage.width,
          across,
          across * 0.8,
          top * stage.height,
          torso * stage.height
        );
        const labels = labelSides(dots, stage).map((side, index) =>
          labelBox(dots[index], side)
        );
        labels.forEach((label, index) => {
          expect(Math.abs(label.x - stage.width / 2)).toBeLessThan(stage.width / 2);
          expect(Math.abs(label.y - stage.height / 2)).toBeLessThan(stage.height / 2);
          const overlapping = labels
            .slice(index + 1)
            .filter(
              ({ x, y }) =>
                Math.abs(x - label.x) < LABEL_SIZE.width &&
                Math.abs(y - label.y) < LABEL_SIZE.height
            );
          expect(overlapping).toEqual([]);
        });
      }
    ),
    { seed: 18, numRuns: 200 }
  );
});
