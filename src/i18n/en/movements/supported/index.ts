/** Standing movements with a chair for support. */
import { heelRaises } from './heel-raises';
import { heelToeRock } from './heel-toe-rock';
import { hipAbduction } from './hip-abduction';
import { hipExtension } from './hip-extension';
import { legSwings } from './leg-swings';
import { miniSquat } from './mini-squat';
import { oneLegBalance } from './one-leg-balance';
import { sideLungeStretch } from './side-lunge-stretch';
import { slowMarch } from './slow-march';
import { standingQuad } from './standing-quad';
import { tandemStand } from './tandem-stand';
import type { MovementText } from '../../../../types/movement';

export const supported: Record<string, MovementText> = {
  'heel-raises': heelRaises,
  'heel-toe-rock': heelToeRock,
  'hip-abduction': hipAbduction,
  'hip-extension': hipExtension,
  'leg-swings': legSwings,
  'mini-squat': miniSquat,
  'one-leg-balance': oneLegBalance,
  'side-lunge-stretch': sideLungeStretch,
  'slow-march': slowMarch,
  'standing-quad': standingQuad,
  'tandem-stand': tandemStand,
};
