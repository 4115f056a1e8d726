/** Which of two versions of one record stands. The app and the server decide alike. */
import type * as z from 'zod/mini';

import type { editSchema, markerSchema } from './records/fields';

export type Edit = z.infer<typeof editSchema>;
export type Marker = z.infer<typeof markerSchema>;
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
