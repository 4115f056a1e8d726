/** What her history says about her. Nothing is stored, so deleting a session undoes its effect. */
import uniq from 'lodash-es/uniq';

import { levelAfter, type LevelReached } from './level';
import { restedAfter, type RestedMovement } from './skipping';
import { knownItems, itemMovement } from '../../catalog';
import type { Movement } from '../../types/movement';
import type { DateTime, LocalDay, Session } from '../../types/records';

const ROUGH_RUN = 3;
/** A year of daily practice. Older sessions say little of her now. */
const SESSIONS_COUNTED = 365;

export interface Learnt extends LevelReached {
  rested: RestedMovement[];
  /** The day of the latest session that counts. */
  lastDay: LocalDay | undefined;
}

/** `sessions` are newest first. Those from before `resetAt` do not count. */
export function learn(
  sessions: readonly Session[],
  today: LocalDay,
  resetAt: DateTime = ''
): Learnt {
  const counted = sessions
    .slice(0, SESSIONS_COUNTED)
    .filter(({ startedAt, localDay }) => startedAt >= resetAt && localDay <= today)
    .reverse();
  return {
    ...levelAfter(counted, today),
    rested: restedAfter(counted, today),
    lastDay: counted.at(-1)?.localDay,
  };
}

/** Whether her last three feelings were all "Rough". `sessions` are newest first. */
export function keepsFeelingRough(sessions: readonly Session[]): boolean {
  const latest = sessions.filter(({ feeling }) => feeling !== null).slice(0, ROUGH_RUN);
  return latest.filter(({ feeling }) => feeling === 1).length === ROUGH_RUN;
}

/** The movements that she got as far as, whether or not she finished them. */
export const movementsTried = ({ items = [] }: Session): Movement[] =>
  uniq(
    knownItems(items)
      .filter(({ outcome }) => outcome !== 'not_reached')
      .map(itemMovement)
  );
