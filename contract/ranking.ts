/** Which of two versions of one record stands. The app and the server decide alike. */

export interface Edit {
  id: string;
  editCount: number;
  updatedAt: string;
}

/** All that is left of a deleted record. */
export interface Marker {
  id: string;
  deleted: true;
}

export type Change = Edit | Marker;

export const isMarker = (change: Change): change is Marker => 'deleted' in change;

/**
 * A deletion beats any edit. The count comes before the time, so that a wrong clock
 * cannot bury a later edit. In a tie neither outranks, and the server's copy stands.
 */
export function outranks(challenger: Change, holder: Change): boolean {
  if (isMarker(challenger) || isMarker(holder)) {
    return !isMarker(holder);
  }
  const lead =
    challenger.editCount - holder.editCount ||
    Date.parse(challenger.updatedAt) - Date.parse(holder.updatedAt);
  return lead > 0;
}
