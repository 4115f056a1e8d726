/** A journey is what she does in one launch, with what must be true along the way. */
import { builderAndCheckin } from './builderAndCheckin';
import { firstDay } from './firstDay';
import { nextDay } from './nextDay';
import { everydayTaps, skipOnboarding, tapsThatReadHistory } from './timing';

export const JOURNEYS = {
  firstDay,
  nextDay,
  builderAndCheckin,
  skipOnboarding,
  everydayTaps,
  tapsThatReadHistory,
};

export type Journey = keyof typeof JOURNEYS;
