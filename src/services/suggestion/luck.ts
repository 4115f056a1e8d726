/** Variety without randomness: the same day always gives the same routine. */
import { movements } from '../../catalog';
import type { Movement } from '../../types/movement';

const PRIME = 65_537;

const seeds = new Map(movements.map((movement, index) => [movement, index * 7_919]));

/** From 0 to 1, and unrelated from one movement or turn to the next. */
export function luckOf(movement: Movement, turn: number): number {
  const seed = ((seeds.get(movement) ?? 0) + turn * 104_729) % PRIME;
  return ((seed * seed * seed) % PRIME) / PRIME;
}

/** Takes each choice in turn. */
export const inTurn = <Choice>(choices: readonly Choice[], turn: number): Choice =>
  choices[turn % choices.length];
