/** Every still, by name. `npm run stills` writes the groups. */
import { chair } from './chair';
import { floorSeated } from './floorSeated';
import { kneeling } from './kneeling';
import { lying } from './lying';
import { stillName } from './name';
import { neck } from './neck';
import { standing } from './standing';
import { supported } from './supported';
import { upperBody } from './upperBody';
import { wall } from './wall';
import type { StillImage } from '../../types/figure';
import type { Variant } from '../../types/movement';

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

/** The name of the still that shows a variant. Only one that looks different has its own. */
export const stillFor = (movementId: string, { gentler, place }: Variant): string =>
  [{ gentler, place }, { gentler }]
    .map((variant) => stillName(movementId, variant))
    .find((name) => name in stills) ?? movementId;
