/** Her onboarding answers while she is still giving them. */
import { DEFAULT_ANSWERS } from '../../../contract/records/profile';
import type { Answers, Focus } from '../../types/records';

export interface DraftAnswers extends Omit<Answers, 'focus'> {
  focus: Focus | null;
}

export const UNANSWERED: DraftAnswers = {
  ...DEFAULT_ANSWERS,
  focus: null,
  areas: [],
};

/** Fills only what she has not answered. */
export const withDefaults = ({
  focus,
  areas,
  preferredMinutes,
  noFloor,
  place,
}: DraftAnswers): Answers => ({
  focus: focus ?? DEFAULT_ANSWERS.focus,
  areas: areas.length > 0 ? areas : DEFAULT_ANSWERS.areas,
  preferredMinutes,
  noFloor,
  place,
});
