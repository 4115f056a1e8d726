/** Her answer on what to go easy on. */
import type { Concern } from '../../types/care';
import type { RootState } from '../types';

/** Empty for "Nothing", and null until she has answered. */
export const selectCareAnswer = ({ care }: RootState): Concern[] | null =>
  care.answeredAt === null ? null : care.concerns;
