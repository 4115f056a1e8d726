/** Which guides may show a movement, or lead a session. */
import type { GuideId } from '../../types/figure';
import type { MovementFacts, Place } from '../../types/movement';

export const USUAL_GUIDES = ['average', 'full', 'older', 'slim'] as const;
export const GUIDE_IDS: readonly GuideId[] = [...USUAL_GUIDES, 'pregnant'];
export const DEFAULT_GUIDE = 'average';

/** In bed, an upright movement is done flat on the back, which pregnancy rules out too. */
const suitsPregnancy = (
  { avoid, position, places }: MovementFacts,
  place?: Place
): boolean =>
  !avoid.includes('pregnant') &&
  !(place === 'bed' && places.includes('bed') && position !== 'side_lying');

/** The guides who may show every one of these movements. */
export const guidesFor = (
  movements: readonly MovementFacts[],
  place?: Place
): readonly GuideId[] =>
  movements.every((movement) => suitsPregnancy(movement, place))
    ? GUIDE_IDS
    : USUAL_GUIDES;
