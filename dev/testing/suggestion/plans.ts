/** Items from movement ids, and back. */
import { defaultPlan, movementById } from '../../../src/catalog';

export const plansOf = (ids: string) =>
  ids.split(' ').map((id) => defaultPlan(movementById(id)));

export const idsOf = (items) => items.map((item) => item.movementId);
