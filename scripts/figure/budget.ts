/** What a movement may cost. */
import type { Shape } from '../../src/types/figure';

export const BUDGET = { frameMs: 1.5, paths: 30, pathBytes: 6000, dataBytes: 13_000 };

export function pathBytes(shapes: Shape[]): number {
  return shapes.reduce((sum, { d }) => sum + d.length, 0);
}
