/** This group's scenes, by movement id. */
import { butterfly } from './butterfly';
import { crossLeggedSideBend } from './cross-legged-side-bend';
import { floorTwist } from './floor-twist';
import { kneeSways } from './knee-sways';
import { oneLegReach } from './one-leg-reach';
import type { Scene } from '../../../types/figure';

export const scenes: Record<string, Scene> = {
  butterfly,
  'cross-legged-side-bend': crossLeggedSideBend,
  'floor-twist': floorTwist,
  'knee-sways': kneeSways,
  'one-leg-reach': oneLegReach,
};
