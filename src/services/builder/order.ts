/** Reordering a list. */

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
