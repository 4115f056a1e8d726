/** Movements sitting on the floor. */
import type { MovementText } from '../../../../types/movement';
import { butterfly } from './butterfly';
import { crossLeggedSideBend } from './cross-legged-side-bend';
import { floorTwist } from './floor-twist';
import { kneeSways } from './knee-sways';
import { oneLegReach } from './one-leg-reach';

export const floorSeated: Record<string, MovementText> = {
  butterfly,
  'cross-legged-side-bend': crossLeggedSideBend,
  'floor-twist': floorTwist,
  'knee-sways': kneeSways,
  'one-leg-reach': oneLegReach,
};
