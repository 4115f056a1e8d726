/** The words of every movement, by id. */
import { chair } from './chair';
import { floorSeated } from './floorSeated';
import { kneeling } from './kneeling';
import { lying } from './lying';
import { neck } from './neck';
import { standing } from './standing';
import { supported } from './supported';
import { upperBody } from './upperBody';
import { wall } from './wall';

export const movementWords = {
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
