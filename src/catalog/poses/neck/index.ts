/** This group's scenes, by movement id. */
import type { Scene } from '../../../types/figure';
import { chinTuck } from './chin-tuck';
import { earToShoulder } from './ear-to-shoulder';

export const scenes: Record<string, Scene> = {
  'chin-tuck': chinTuck,
  'ear-to-shoulder': earToShoulder,
};
