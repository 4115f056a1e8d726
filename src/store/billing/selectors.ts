/** Whether she has premium. */
import { isPremium } from '../../services/billing/entitlement';
import type { RootState } from '../types';

export const selectIsPremium = (state: RootState, now: number): boolean =>
  isPremium(state.entitlement, now);
