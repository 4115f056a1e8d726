/** The targets that the suggestion sets. */
import clamp from 'lodash-es/clamp';

import type { SuggestedItem, Wishes } from './types';
import { TARGET_LIMITS } from '../../../contract/values';
import type { Movement } from '../../types/movement';
import { LEVELS } from '../learning/level';
import { isPlayedGentler } from '../plan/limits';

type Dosing = Pick<Wishes, 'level' | 'minutes' | 'limits' | 'ownTargets'>;

/** In seconds. It leaves a short routine most of its time for her areas. */
const BREATHING_A_MINUTE = 8;

/** Two minutes holds three short movements, where it would hold only two of the usual. */
const BRIEF_LEVEL = -3;

interface Range {
  min: number;
  max: number;
}

/** The targets that the app may set unasked. She can go further herself. */
export function automaticRange({
  defaultTarget: usual,
  defaultTargetType,
  kind,
}: Movement): Range {
  if (defaultTargetType === 'reps') {
    return { min: Math.ceil(usual * 0.6), max: Math.min(15, Math.round(usual * 1.5)) };
  }
  if (kind === 'breathing') {
    return { min: 30, max: 120 };
  }
  if (kind === 'mobility') {
    return { min: 20, max: usual + 15 };
  }
  return { min: usual > 30 ? 25 : 15, max: Math.min(60, Math.ceil(usual * 0.3) * 5) };
}

/** Stretches and strength follow her level. Easy movement and breathing fill the time. */
export const followsLevel = ({ kind }: Movement): boolean =>
  kind === 'stretch' || kind === 'strength';

/** Her own target wins, and a movement in its gentler form never rises unasked. */
export function rangeFor(
  movement: Movement,
  { level, limits, ownTargets }: Dosing
): Range {
  const own = ownTargets[movement.id]?.target;
  if (own !== undefined) {
    return { min: own, max: own };
  }
  const { min, max } = automaticRange(movement);
  const mayRise =
    !isPlayedGentler(movement, limits) &&
    (level >= LEVELS.usual || movement.kind === 'breathing');
  return { min, max: mayRise ? max : movement.defaultTarget };
}

function wantedTarget(movement: Movement, { level, minutes }: Dosing): number {
  const usual = movement.defaultTarget;
  if (movement.kind === 'breathing') {
    return Math.min(usual, BREATHING_A_MINUTE * minutes);
  }
  const highest = followsLevel(movement) ? LEVELS.highest : LEVELS.usual;
  return (usual * (10 + Math.min(level, minutes < 5 ? BRIEF_LEVEL : highest))) / 10;
}

export function dosedItem(movement: Movement, dosing: Dosing): SuggestedItem {
  const { step } = TARGET_LIMITS[movement.defaultTargetType];
  const { min, max } = rangeFor(movement, dosing);
  const wanted = wantedTarget(movement, dosing);
  return {
    movementId: movement.id,
    targetType: movement.defaultTargetType,
    target: clamp(Math.round(wanted / step) * step, min, max),
    side: dosing.ownTargets[movement.id]?.side ?? 'both',
    gentler: dosing.level === LEVELS.lowest,
  };
}
