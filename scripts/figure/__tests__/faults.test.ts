import { BASES } from '../../../src/catalog/poses/bases';
import { drawingsFor } from '../drawings';
import { faultsOf } from '../faults';

function faultsWith(id, change) {
  const [drawing] = drawingsFor([id]);
  return faultsOf({ ...drawing, scene: { ...drawing.scene, ...change } }, [{}]).join(
    '\n'
  );
}

const going = (pose) => ({
  steps: [pose, 'start'],
  arrows: [{ follow: 'crown', toward: 'up' }],
});

test.each([
  [/knee bend is -30/, 'heel-raises', going({ leftLeg: { raise: 30, bend: -30 } })],
  [
    /knee bends the wrong way/,
    'heel-raises',
    going({ hips: { y: 80 }, legs: { knee: 'back' } }),
  ],
  [/head turn is 120/, 'heel-raises', going({ head: { turn: 120 } })],
  [/leftArm misses/, 'wall-push-up', going({ hips: { z: -15 } })],
  [/into the wall/, 'wall-push-up', going({ hips: { z: 40 }, pelvis: { bend: 30 } })],
  [/into the floor/, 'bridge', going({ pelvis: { bend: -75 } })],
  [/into the seat/, 'ankle-circles', going({ hips: { y: 42 } })],
  [
    /leftCalf leaves the picture/,
    'heel-raises',
    { ...going({}), camera: { turn: 80, crop: 'neck' } },
  ],
  [/needsFloor is false/, 'heel-raises', { base: 'tallKneeling' }],
  [/behind the wall/, 'wall-push-up', { camera: { turn: 40 } }],
  [
    /into the worktop/,
    'heel-raises',
    { support: 'worktop', ...going({ leftLeg: { raise: 50 } }) },
  ],
  [/has no cushion/, 'bridge', { cushion: 'underHead' }],
  [/has a gap of/, 'bridge', { foldedTowel: 'underKnees' }],
  [/needs 2 entries/, 'bridge', { steps: [{}] }],
])('finds %s', (fault, id, change) => {
  expect(faultsWith(id, change)).toMatch(fault);
});

test('looks at the gentler form, and at each place', () => {
  const [drawing] = drawingsFor(['bridge']);
  const gentler = { adjust: { 2: { head: { turn: 120 } } } };
  const labels = faultsOf({ ...drawing, scene: { ...drawing.scene, gentler } })
    .filter((fault) => fault.includes('head turn'))
    .map((fault) => fault.split(':')[0]);
  expect(labels).toEqual(['bridge gentler', 'bridge gentler bed']);
});

test.each(Object.keys(BASES))('the base %s is a sound pose', (base) => {
  expect(faultsWith('bridge', { base, ...going({}) })).not.toMatch(/step \d at/);
});
