/** The one place that decides what needs premium. */
import { findBuiltin } from '../../catalog';
import type { CustomRoutine, Origin, Routine } from '../../types/records';

export type Lockable =
  Pick<Routine, 'id' | 'kind' | 'premium'> | 'newRoutine' | 'comparison';

export interface Access {
  premium: boolean;
  customRoutines: Pick<CustomRoutine, 'id' | 'createdAt' | 'copyOf'>[];
}

export const FULL_ACCESS: Access = { premium: true, customRoutines: [] };

export function isLocked(thing: Lockable, { premium, customRoutines }: Access): boolean {
  if (premium) {
    return false;
  }
  if (thing === 'comparison') {
    return true;
  }
  if (thing === 'newRoutine') {
    return customRoutines.length > 0;
  }
  if (thing.kind !== 'custom') {
    return thing.premium;
  }
  // A version that sync has kept is open with its original, and takes no other's place.
  const id =
    customRoutines.find((routine) => routine.id === thing.id)?.copyOf ?? thing.id;
  const originals = customRoutines.filter(({ copyOf }) => !copyOf);
  if (id !== thing.id && !originals.some((routine) => routine.id === id)) {
    return false;
  }
  // Her oldest stays open. The id breaks a tie the same way on each of her phones.
  const [oldest] = originals.sort(
    (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt) || (a.id < b.id ? -1 : 1)
  );
  return id !== oldest?.id;
}

/** Whatever comes from a locked routine is locked. A routine that she has deleted locks nothing. */
export function isOriginLocked({ routineId: id }: Origin, access: Access): boolean {
  if (id === null) {
    return false;
  }
  const isHerOwn = access.customRoutines.some((routine) => routine.id === id);
  const routine = isHerOwn
    ? { id, kind: 'custom' as const, premium: false }
    : findBuiltin(id);
  return routine !== undefined && isLocked(routine, access);
}
