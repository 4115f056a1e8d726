/** This group's scenes, by movement id. */
import type { Scene } from '../../../types/figure';
import { butterfly } from './butterfly';

export const scenes: Record<string, Scene> = {
  butterfly,
};
