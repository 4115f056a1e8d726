/** Routines as Browse hands them to the search. */
import { builtinRoutines } from '../../src/catalog';
import { NO_LIMITS } from '../../src/services/plan/limits';
import { asListed } from '../../src/services/plan/listing';
import { routineMinutes } from '../../src/services/routine/facts';

export function findable(routine, concerns = []) {
  const listed = asListed(routine, undefined, { ...NO_LIMITS, concerns });
  return { ...listed, minutes: routineMinutes(listed.items) };
}

export const ROUTINES = builtinRoutines.map((routine) => findable(routine));

/** One of her own, with the items of the first built-in routine that is `like` it. */
export const ownRoutine = (title, like = (_routine) => true) =>
  findable({ ...builtinRoutines.find(like), id: title, kind: 'custom', title });
