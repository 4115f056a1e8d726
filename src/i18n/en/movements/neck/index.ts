/** Neck movements, done standing or on a chair. */
import { chinToChest } from './chin-to-chest';
import { chinTuck } from './chin-tuck';
import { diagonalNeckStretch } from './diagonal-neck-stretch';
import { earToShoulder } from './ear-to-shoulder';
import { frontNeckStretch } from './front-neck-stretch';
import { neckHalfCircles } from './neck-half-circles';
import { neckTurn } from './neck-turn';
import { sideNeckPress } from './side-neck-press';
import type { MovementText } from '../../../../types/movement';

export const neck: Record<string, MovementText> = {
  'chin-to-chest': chinToChest,
  'chin-tuck': chinTuck,
  'diagonal-neck-stretch': diagonalNeckStretch,
  'ear-to-shoulder': earToShoulder,
  'front-neck-stretch': frontNeckStretch,
  'neck-half-circles': neckHalfCircles,
  'neck-turn': neckTurn,
  'side-neck-press': sideNeckPress,
};
