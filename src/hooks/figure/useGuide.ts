/** One guide for a list of movements: her choice, unless that guide may not show them all. */
import { guidesFor } from '../../services/movement/guides';
import { selectGuide } from '../../store/slices/guideSlice';
import type { GuideId } from '../../types/figure';
import type { MovementFacts, Place } from '../../types/movement';
import { useAppSelector } from '../store/useStore';

export function useGuide(
  movements: readonly MovementFacts[],
  place?: Place,
  wanted?: GuideId
): GuideId {
  return useAppSelector((state) => {
    const guide = wanted ?? selectGuide(state);
    return guidesFor(movements, place).includes(guide) ? guide : state.guide.usual;
  });
}
