/** Every movement's still, by id. `npm run stills` writes the groups. */
import { chair } from './chair';
import { floorSeated } from './floorSeated';
import { kneeling } from './kneeling';
import { lying } from './lying';
import { neck } from './neck';
import { standing } from './standing';
import { supported } from './supported';
import { upperBody } from './upperBody';
import { wall } from './wall';
import type { StillImage } from '../../types/figure';

export const stills: Record<string, StillImage> = {
  ...neck,
  ...upperBody,
  ...standing,
  ...wall,
  ...supported,
  ...chair,
  ...kneeling,
  ...floorSeated,
  ...lying,
};
