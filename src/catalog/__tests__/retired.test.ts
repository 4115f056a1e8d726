/** A stored or synced use of a retired movement becomes its successor. */
import { movementById, movements } from '../movements';
import { currentMovementId, withCurrentMovement } from '../movements/retired';

const item = (movementId, targetType, target, side = 'both') => ({
  movementId,
  targetType,
  target,
  side,
});

test.each([
  ['kneeling-hamstring', 'one-leg-reach'],
  ['childs-pose-side', 'cross-legged-side-bend'],
  ['puppy-stretch', 'childs-pose'],
  ['kneeling-toe-stretch', 'wall-sole-stretch'],
  ['inner-thigh-rock', 'side-lunge-stretch'],
  ['wide-leg-reach', 'butterfly'],
])('%s has left the catalog and becomes %s', (retired, successor) => {
  expect(() => movementById(retired)).toThrow(retired);
  expect(movementById(currentMovementId(retired)).id).toBe(successor);
});

test('her target, her side and the other fields stay where they fit', () => {
  expect(
    withCurrentMovement({ ...item('kneeling-hamstring', 'seconds', 55, 'left'), id: 'a' })
  ).toEqual({ ...item('one-leg-reach', 'seconds', 55, 'left'), id: 'a' });
});

test('reps are not read as seconds', () => {
  expect(withCurrentMovement(item('inner-thigh-rock', 'reps', 6))).toEqual(
    item('side-lunge-stretch', 'seconds', 25)
  );
});

test('a successor without sides takes no side', () => {
  expect(withCurrentMovement(item('puppy-stretch', 'seconds', 30, 'left')).side).toBe(
    'both'
  );
});

test('any other id is left alone', () => {
  for (const id of [...movements.map((movement) => movement.id), 'constructor']) {
    const current = item(id, 'seconds', 30);
    expect(currentMovementId(id)).toBe(id);
    expect(withCurrentMovement(current)).toBe(current);
  }
});
