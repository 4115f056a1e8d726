/** Items from movement ids, and back. */
import { defaultItem, movementById } from '../../../src/catalog';

export const defaultItemsOf = (ids: string) =>
  ids.split(' ').map((id) => defaultItem(movementById(id)));

export const idsOf = (items) => items.map((item) => item.movementId);
