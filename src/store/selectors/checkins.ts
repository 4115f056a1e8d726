/** Reading her posture check-ins. */
import type { PostureCheckin } from '../../types/posture';
import type { RootState } from '../types';

/** Newest first. */
export const selectCheckins = (state: RootState): PostureCheckin[] => state.checkins;

export const selectCheckin = (state: RootState, id: string): PostureCheckin | undefined =>
  state.checkins.find((checkin) => checkin.id === id);
