/** Changes to the plan of the session being played. Premium that ends now lets her finish. */
import { FULL_ACCESS } from '../../services/billing/locks';
import { makePlan } from '../../services/plan/makePlan';
import { unfinishedSource } from '../../services/plan/sources';
import { type SeenItem, swapChanges } from '../../services/plan/swaps';
import type { Player } from '../../services/player/player';
import { selectLimits, selectSuggestionDose } from '../selectors/plans';
import type { AppThunk } from '../types';

/** Brings the session within her limits as they are now, with her swap if she made one. */
export const revisePlayer =
  (player: Player, swap?: { seen: SeenItem; movementId: string }): AppThunk =>
  (_, getState) => {
    const limits = selectLimits(getState());
    const plan = player.plan();
    const dose =
      plan.origin.kind === 'suggested' ? selectSuggestionDose(getState()) : undefined;
    const source = { ...unfinishedSource(plan), dose };
    const changes = swap && swapChanges(source, plan, swap, limits);
    player.revise(makePlan({ ...source, ...changes }, limits, FULL_ACCESS));
  };
