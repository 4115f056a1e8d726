/** When to ask what to go easy on, and what an answer brings with it. */
import { type Care, type Concern, CONCERNS } from '../../types/care';
import { toggle } from '../lists/toggle';
import { isUnsteady } from '../plan/positions';
import { DAY } from '../time/units';

const REVIEW_AFTER = 91 * DAY;

export function careQuestionDue(
  { answeredAt, dismissed }: Care,
  now: number
): 'first' | 'review' | 'none' {
  if (answeredAt === null) {
    return dismissed ? 'none' : 'first';
  }
  // Either way, so that an answer given under a wrong date cannot put the review off for years.
  return Math.abs(now - Date.parse(answeredAt)) >= REVIEW_AFTER ? 'review' : 'none';
}

/** Always in the order of CONCERNS, so that the same choices make the same list. */
export const withConcernToggled = (
  chosen: readonly Concern[],
  toggled: Concern
): Concern[] => toggle(CONCERNS, chosen, toggled);

export const turnsNoFloorOn = (
  before: readonly Concern[],
  after: readonly Concern[]
): boolean => isUnsteady(after.filter((concern) => !before.includes(concern)));
