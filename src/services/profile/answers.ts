/** Her onboarding answers while she is still giving them. */
import { AREAS } from '../../../contract/values';
import type { Answers, Focus } from '../../types/records';

export interface DraftAnswers extends Omit<Answers, 'focus'> {
  focus: Focus | null;
}

export const UNANSWERED: DraftAnswers = {
  focus: null,
  areas: [],
  preferredMinutes: 10,
  noFloor: false,
};

/** Fills only what she has not answered. */
export const withDefaults = ({
  focus,
  areas,
  preferredMinutes,
  noFloor,
  place,
}: DraftAnswers): Answers => ({
  focus: focus ?? 'move_freely',
  areas: areas.length > 0 ? areas : [...AREAS],
  preferredMinutes,
  noFloor,
  place,
});
