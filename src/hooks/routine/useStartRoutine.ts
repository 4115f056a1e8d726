/** What every "Start" button does. */
import { planFor, planToResume } from '../../store/thunks/plans';
import { closeIfAbandoned } from '../../store/thunks/playing';
import { startSession } from '../../store/thunks/startSession';
import type { PlanRef } from '../../types/plan';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAppDispatch } from '../store/useStore';

export function useStartRoutine(): (ref: PlanRef) => void {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  return (ref) => {
    // The first of two quick taps has already taken the focus away.
    if (!navigation.isFocused()) {
      return;
    }
    const plan = dispatch(planFor(ref));
    if (plan.refused) {
      return plan.refused === 'locked' ? navigation.navigate('Paywall') : undefined;
    }
    dispatch(closeIfAbandoned());
    const canResume = !dispatch(planToResume()).refused;
    if (!canResume) {
      dispatch(startSession(plan));
    }
    // With a session unfinished, the Player opens on that one and asks which she wants.
    navigation.navigate('Player', canResume ? { instead: ref } : undefined);
  };
}
