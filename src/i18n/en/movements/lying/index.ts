/** Movements lying on the side, front or back. */
import { bothKneesHug } from './both-knees-hug';
import { bridge } from './bridge';
import { clamshell } from './clamshell';
import { fullBodyReach } from './full-body-reach';
import { heelSlide } from './heel-slide';
import { kneeToChest } from './knee-to-chest';
import { legsUpTheWall } from './legs-up-the-wall';
import { lyingFigureFour } from './lying-figure-four';
import { lyingHamstring } from './lying-hamstring';
import { lyingHeadRoll } from './lying-head-roll';
import { lyingTwist } from './lying-twist';
import { openBook } from './open-book';
import { pelvicTilt } from './pelvic-tilt';
import { restingBreath } from './resting-breath';
import { sideLyingQuad } from './side-lying-quad';
import { sideLyingRest } from './side-lying-rest';
import { sphinx } from './sphinx';
import { wLift } from './w-lift';
import type { MovementText } from '../../../../types/movement';

export const lying: Record<string, MovementText> = {
  'both-knees-hug': bothKneesHug,
  bridge,
  clamshell,
  'full-body-reach': fullBodyReach,
  'heel-slide': heelSlide,
  'knee-to-chest': kneeToChest,
  'legs-up-the-wall': legsUpTheWall,
  'lying-figure-four': lyingFigureFour,
  'lying-hamstring': lyingHamstring,
  'lying-head-roll': lyingHeadRoll,
  'lying-twist': lyingTwist,
  'open-book': openBook,
  'pelvic-tilt': pelvicTilt,
  'resting-breath': restingBreath,
  'side-lying-quad': sideLyingQuad,
  'side-lying-rest': sideLyingRest,
  sphinx,
  'w-lift': wLift,
};
