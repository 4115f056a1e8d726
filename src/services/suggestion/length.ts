/** Brings a routine to her length by easing its targets up or down. */
import minBy from 'lodash-es/minBy';

import { worksAny } from './coverage';
import type { Wishes } from './types';
import { TARGET_LIMITS } from '../../../contract/values';
import { movementOf } from '../../catalog';
import type { Movement } from '../../types/movement';
import type { MovementTarget } from '../../types/records';
import { routineSeconds } from '../player/timeline';

const WINDOW_SECONDS = 5 * 60;
/** Near enough to be shown as her number of minutes. */
export const SLACK_SECONDS = 25;

/** Negative when the routine is longer than she asked for. */
export const secondsToFill = (items: readonly MovementTarget[], wishes: Wishes): number =>
  wishes.preferredMinutes * 60 - routineSeconds(items, wishes.restSeconds);

export const isNearHerLength = (
  items: readonly MovementTarget[],
  wishes: Wishes
): boolean => Math.abs(secondsToFill(items, wishes)) <= WINDOW_SECONDS;

/** The targets that the app may set unasked. She can go further herself. */
export function doseOf(movement: Movement): { min: number; max: number } {
  const usual = movement.defaultTarget;
  if (movement.defaultTargetType === 'reps') {
    return { min: Math.ceil(usual * 0.6), max: Math.floor(usual * 1.25) };
  }
  if (movement.kind === 'breathing') {
    return { min: 30, max: 120 };
  }
  if (movement.kind === 'mobility') {
    return { min: 20, max: usual + 15 };
  }
  const isRestful = usual > 30;
  return isRestful ? { min: 30, max: 60 } : { min: 15, max: 30 };
}

export function fitLength(
  original: readonly MovementTarget[],
  wishes: Wishes
): MovementTarget[] {
  const items = [...original];
  const direction = Math.sign(secondsToFill(items, wishes));
  const nextTarget = (item: MovementTarget): number =>
    item.target + direction * TARGET_LIMITS[item.targetType].step;
  const hasRoom = (item: MovementTarget): boolean => {
    const { min, max } = doseOf(movementOf(item));
    return nextTarget(item) >= min && nextTarget(item) <= max;
  };
  // Time is given to her areas first and taken from them last, and otherwise spread evenly.
  const reluctanceOf = (item: MovementTarget): number => {
    const movement = movementOf(item);
    const favour = worksAny(movement, wishes.areas) ? 1 : 0;
    return direction * (nextTarget(item) / movement.defaultTarget - favour);
  };

  while (direction * secondsToFill(items, wishes) > SLACK_SECONDS) {
    const item = minBy(items.filter(hasRoom), reluctanceOf);
    if (!item) {
      break;
    }
    items[items.indexOf(item)] = { ...item, target: nextTarget(item) };
  }
  return items;
}
