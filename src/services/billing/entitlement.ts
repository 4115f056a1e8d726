/** How long the app store's last answer is trusted. */
import type { Entitlement } from '../../types/billing';
import { DAY } from '../time/units';

const TRUSTED_FOR = 7 * DAY;

/**
 * `expiresAt` plays no part, because the app store may have renewed since. An answer from over
 * a day in the future means that the phone's date was turned back.
 */
export function isPremium(entitlement: Entitlement | null, now: number): boolean {
  if (!entitlement?.premium) {
    return false;
  }
  const age = now - Date.parse(entitlement.checkedAt);
  return age >= -DAY && age <= TRUSTED_FOR;
}

/**
 * `overdue`: the app store still said yes after the paid time had ended, which is its grace period.
 * `unknown`: the app store gives no date, or has not been asked since that date.
 */
export function paymentStatus(
  { expiresAt, checkedAt }: Entitlement,
  now: number
): 'paid' | 'overdue' | 'unknown' {
  if (expiresAt === null) {
    return 'unknown';
  }
  if (Date.parse(expiresAt) > now) {
    return 'paid';
  }
  return expiresAt < checkedAt ? 'overdue' : 'unknown';
}
