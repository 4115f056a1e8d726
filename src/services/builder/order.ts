/** Reordering a list. */
import clamp from 'lodash-es/clamp';

/** In points. */
const EDGE_HEIGHT = 72;
const FASTEST_POINTS_A_SECOND = 900;

export function moved<Item>(items: readonly Item[], from: number, to: number): Item[] {
  const reordered = [...items];
  reordered.splice(to, 0, ...reordered.splice(from, 1));
  return reordered;
}

/** Where a dragged row lands: past each neighbour that it has covered half of. */
export function dropIndex(
  heights: readonly number[],
  from: number,
  offset: number
): number {
  const direction = Math.sign(offset);
  let left = Math.abs(offset);
  let to = from;
  while (left > (heights[to + direction] ?? Infinity) / 2) {
    to += direction;
    left -= heights[to];
  }
  return to;
}

/** Points a second by which a list scrolls under a finger near its edge. Upwards is negative. */
export function edgeScrollSpeed(fingerY: number, top: number, bottom: number): number {
  const depth = (distance: number): number => clamp(1 - distance / EDGE_HEIGHT, 0, 1);
  return (depth(bottom - fingerY) - depth(fingerY - top)) * FASTEST_POINTS_A_SECOND;
}
