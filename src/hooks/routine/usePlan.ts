/** The plan for a routine or a past session, kept up to date with her limits and access. */
import { selectPlan } from '../../store/selectors/plans';
import type { Plan, PlanRef, Refusal } from '../../types/plan';
import { usePremium } from '../billing/usePremium';
import { useAppSelector } from '../store/useStore';

export function usePlan(ref: PlanRef): Plan | Refusal {
  const premium = usePremium();
  return useAppSelector((state) => selectPlan(state, ref, premium));
}
