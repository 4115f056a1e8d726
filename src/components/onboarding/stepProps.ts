/** What each onboarding step is given. */
import type { DraftAnswers } from '../../services/profile/answers';
import type { Concern } from '../../types/care';

export interface StepProps {
  draft: DraftAnswers;
  onChange: (changes: Partial<DraftAnswers>) => void;
  /** Apart from the draft, which becomes her profile and syncs. Null until she has answered. */
  concerns: Concern[] | null;
  onConcerns: (concerns: Concern[]) => void;
}
