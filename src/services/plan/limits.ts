/** What she has ruled out. A new kind of limit is one more line in `objectionsTo`. */
import { PLACES } from '../../../contract/values';
import { itemMovement, movements, needsFloor } from '../../catalog';
import type { Concern } from '../../types/care';
import type { Movement, Place } from '../../types/movement';
import type { Limits, Objection } from '../../types/plan';
import type { Answers, MovementTarget } from '../../types/records';

export const NO_LIMITS: Limits = {
  place: 'anywhere',
  concerns: [],
  leftOut: [],
  gentler: {},
};

export function fitsPlace(movement: Movement, place: Place): boolean {
  switch (place) {
    case 'anywhere':
      return true;
    case 'no_floor':
      return !movement.needsFloor;
    case 'standing':
      return movement.position === 'standing' || movement.position === 'either';
    default:
      return movement.places.includes(place);
  }
}

export const allFitPlace = (items: readonly MovementTarget[], place: Place): boolean =>
  items.every((item) => fitsPlace(itemMovement(item), place));

/** A bed is not the floor. */
export const usesFloor = ({
  place,
  items,
}: {
  place: Place;
  items: readonly MovementTarget[];
}): boolean => place !== 'bed' && needsFloor(items);

/** What she has seen as no-floor stays so, though she allows the floor. */
export const keptOffFloor = (limits: Limits, seen: readonly MovementTarget[]): Limits =>
  limits.place === 'anywhere' && !needsFloor(seen)
    ? { ...limits, place: 'no_floor' }
    : limits;

/** Pregnancy leaves too few movements that can be done in bed. */
export const isPlaceOffered = (place: Place, concerns: readonly Concern[]): boolean =>
  place !== 'bed' || !concerns.includes('pregnant');

export const offeredPlaces = (concerns: readonly Concern[]): Place[] =>
  PLACES.filter((place) => isPlaceOffered(place, concerns));

/** A place that is not offered to her gives way to the plain no-floor filter. */
export const offeredPlace = (place: Place, concerns: readonly Concern[]): Place =>
  isPlaceOffered(place, concerns) ? place : 'no_floor';

export const usualPlace = ({
  noFloor,
  place,
}: Pick<Answers, 'noFloor' | 'place'>): Place =>
  noFloor ? (place && place !== 'anywhere' ? place : 'no_floor') : 'anywhere';

/** Empty for a movement within her limits. Her concerns come first. */
export function objectionsTo(movement: Movement, limits: Limits): Objection[] {
  const objections: Objection[] = movement.avoid.filter((concern) =>
    limits.concerns.includes(concern)
  );
  if (!fitsPlace(movement, limits.place)) {
    objections.push('place');
  }
  if (limits.leftOut.includes(movement.id)) {
    objections.push('left_out');
  }
  return objections;
}

export const isConcern = (objection: Objection): objection is Concern =>
  objection !== 'place' && objection !== 'left_out';

export const allowedMovements = (limits: Limits): Movement[] =>
  movements.filter((movement) => objectionsTo(movement, limits).length === 0);

/** Those of her concerns for which a movement is played in its gentler form. */
export const adaptedFor = (movement: Movement, concerns: readonly Concern[]): Concern[] =>
  movement.adapt.filter((concern) => concerns.includes(concern));

/** Her concerns decide first, then her own choice, and then what the routine asks for. */
export const isPlayedGentler = (
  movement: Movement,
  limits: Limits,
  asked?: boolean
): boolean =>
  adaptedFor(movement, limits.concerns).length > 0 ||
  (limits.gentler[movement.id] ??
    (asked || objectionsTo(movement, limits).some(isConcern)));
