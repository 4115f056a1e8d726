/** Movements sitting on the floor. */
import { butterfly } from './butterfly';
import { crossLeggedSideBend } from './cross-legged-side-bend';
import { floorTwist } from './floor-twist';
import { kneeSways } from './knee-sways';
import { oneLegReach } from './one-leg-reach';
import type { MovementText } from '../../../../types/movement';

export const floorSeated: Record<string, MovementText> = {
  butterfly,
  'cross-legged-side-bend': crossLeggedSideBend,
  'floor-twist': floorTwist,
  'knee-sways': kneeSways,
  'one-leg-reach': oneLegReach,
};
