/** The movements that she keeps skipping, which the suggestion rests for a while. */
import groupBy from 'lodash-es/groupBy';
import takeRightWhile from 'lodash-es/takeRightWhile';

import { knownItems } from '../../catalog';
import type { LocalDay, Session } from '../../types/records';
import { daysBetween } from '../time/days';

const SKIPS_IN_A_ROW = 2;
const DAYS_OF_REST = 14;
const DAYS_REMEMBERED = 60;

export interface RestedMovement {
  movementId: string;
  /** The day that she last skipped it. */
  since: LocalDay;
}

/** `sessions` are oldest first. To swap a movement out while playing is to skip it too. */
export function restedAfter(
  sessions: readonly Session[],
  today: LocalDay
): RestedMovement[] {
  const skippedOn = new Map<string, LocalDay[]>();
  const recent = takeRightWhile(
    sessions,
    ({ localDay }) => daysBetween(localDay, today) <= DAYS_REMEMBERED
  );
  for (const { items = [], localDay } of recent) {
    const reached = knownItems(items).filter(({ outcome }) => outcome !== 'not_reached');
    const skipped = reached.filter(({ outcome }) => outcome !== 'done');
    // Skipping most of a session says that she was short of time, and nothing of its movements.
    const wasHurried = skipped.length > 2 && 2 * skipped.length > reached.length;
    // A routine may hold several sets of a movement. Doing any one of them is doing it.
    for (const [movementId, sets] of Object.entries(groupBy(reached, 'movementId'))) {
      if (sets.some(({ outcome }) => outcome === 'done')) {
        skippedOn.delete(movementId);
      } else if (!wasHurried) {
        skippedOn.set(movementId, [localDay, ...(skippedOn.get(movementId) ?? [])]);
      }
    }
  }
  return [...skippedOn]
    .filter(
      ([, days]) =>
        days.length >= SKIPS_IN_A_ROW && daysBetween(days[0], today) <= DAYS_OF_REST
    )
    .map(([movementId, [since]]) => ({ movementId, since }));
}
