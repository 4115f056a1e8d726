/** Movements on a chair. */
import { ankleCircles } from './ankle-circles';
import { pelvicFloorLift } from './pelvic-floor-lift';
import { pointAndFlex } from './point-and-flex';
import { seatedBackArch } from './seated-back-arch';
import { seatedCatCow } from './seated-cat-cow';
import { seatedFigureFour } from './seated-figure-four';
import { seatedFold } from './seated-fold';
import { seatedHamstring } from './seated-hamstring';
import { seatedInnerThigh } from './seated-inner-thigh';
import { seatedKneeHug } from './seated-knee-hug';
import { seatedLegStraighten } from './seated-leg-straighten';
import { seatedMarch } from './seated-march';
import { seatedPelvicRock } from './seated-pelvic-rock';
import { seatedSoleStretch } from './seated-sole-stretch';
import { seatedTwist } from './seated-twist';
import { sitToStand } from './sit-to-stand';
import { toeLifts } from './toe-lifts';
import { topOfFootStretch } from './top-of-foot-stretch';
import type { MovementText } from '../../../../types/movement';

export const chair: Record<string, MovementText> = {
  'ankle-circles': ankleCircles,
  'pelvic-floor-lift': pelvicFloorLift,
  'point-and-flex': pointAndFlex,
  'seated-back-arch': seatedBackArch,
  'seated-cat-cow': seatedCatCow,
  'seated-figure-four': seatedFigureFour,
  'seated-fold': seatedFold,
  'seated-hamstring': seatedHamstring,
  'seated-inner-thigh': seatedInnerThigh,
  'seated-knee-hug': seatedKneeHug,
  'seated-leg-straighten': seatedLegStraighten,
  'seated-march': seatedMarch,
  'seated-pelvic-rock': seatedPelvicRock,
  'seated-sole-stretch': seatedSoleStretch,
  'seated-twist': seatedTwist,
  'sit-to-stand': sitToStand,
  'toe-lifts': toeLifts,
  'top-of-foot-stretch': topOfFootStretch,
};
