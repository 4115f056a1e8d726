/** Which guide shows a movement or leads a session. */
import type { GuideId } from '../../types/figure';
import type { MovementFacts } from '../../types/movement';

export const GUIDE_IDS = [
  'average',
  'full',
  'older',
  'slim',
  'pregnant',
] as const satisfies GuideId[];
export const DEFAULT_GUIDE: GuideId = 'average';

type Shown = readonly Pick<MovementFacts, 'avoid'>[];

/** The pregnant guide never shows a movement that is avoided in pregnancy. */
export function guidesFor(movements: Shown): GuideId[] {
  const suitsPregnancy = movements.every(({ avoid }) => !avoid.includes('pregnant'));
  return GUIDE_IDS.filter((id) => suitsPregnancy || id !== 'pregnant');
}

/** One guide for all of these movements: the chosen one, if she may show them. */
export const guideFor = (chosen: GuideId, movements: Shown): GuideId =>
  guidesFor(movements).includes(chosen) ? chosen : DEFAULT_GUIDE;
