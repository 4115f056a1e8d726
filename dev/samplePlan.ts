/** A plan of exactly these items, as her own routine would give, for tests and benchmarks. */
import { FULL_ACCESS } from '../src/services/billing/locks';
import { NO_LIMITS } from '../src/services/plan/limits';
import { makePlan } from '../src/services/plan/makePlan';
import type { PlanSource } from '../src/services/plan/sources';
import type { Limits, Plan } from '../src/types/plan';
import type { MovementTarget } from '../src/types/records';

export function planOf(
  items: readonly MovementTarget[],
  {
    title = 'Sample',
    place = 'anywhere',
    ...limits
  }: Partial<Limits> & { title?: string } = {}
): Plan {
  const source: PlanSource = {
    routineId: 'routine',
    title,
    origin: { kind: 'custom', routineId: 'routine' },
    items: items.map((item, index) => ({ ...item, id: String(index) })),
    place,
    areas: [],
    keepsOrder: true,
    accepts: () => true,
  };
  const plan = makePlan(source, { ...NO_LIMITS, ...limits }, FULL_ACCESS);
  if (plan.refused) {
    throw new Error(`The sample plan is ${plan.refused}`);
  }
  return plan;
}
