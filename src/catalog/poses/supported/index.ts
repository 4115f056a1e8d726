/** This group's scenes, by movement id. */
import type { Scene } from '../../../types/figure';
import { heelRaises } from './heel-raises';
import { standingQuad } from './standing-quad';

export const scenes: Record<string, Scene> = {
  'heel-raises': heelRaises,
  'standing-quad': standingQuad,
};
