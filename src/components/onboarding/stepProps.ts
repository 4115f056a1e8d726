/** What each onboarding step is given. */
import type { DraftAnswers } from '../../services/profile/answers';

export interface StepProps {
  draft: DraftAnswers;
  onChange: (changes: Partial<DraftAnswers>) => void;
}
