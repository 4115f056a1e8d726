/** The daily suggestion. The same request always gives the same routine. */
import memoize from 'lodash-es/memoize';

import { compose } from './compose';
import { coverAt } from './cover';
import { areasMissed } from './coverage';
import { fitLength, isNearHerLength } from './length';
import { inTurn } from './luck';
import { bestRoutines } from './ranking';
import type { Suggestion, Wishes } from './types';
import {
  areasOf,
  itemsPerArea,
  needsFloor,
  numberedItems,
  type CatalogRoutine,
} from '../../catalog';
import { i18n } from '../../i18n';
import type { Limits } from '../../types/plan';
import type { Answers, MovementTarget, LocalDay } from '../../types/records';
import { NO_LIMITS, usualPlace } from '../plan/limits';
import { isGrouped, staysDown } from '../plan/positions';
import { REST_SECONDS } from '../player/rests';
import { coverChoices } from '../routine/facts';
import { DAY } from '../time/units';

/** Every suggestion has this id, so a screen that shows one follows it when it changes. */
export const SUGGESTED_ROUTINE_ID = '5f1d7c52-93be-4a60-8c47-2be6a0d91e00';

/** Large, so that today's tries are not yesterday's, and prime, so that every rota moves on. */
const TURNS_PER_ATTEMPT = 1_009;

interface SuggestionRequest {
  /** Her Profile, or her answers so far. */
  answers: Answers;
  limits?: Limits;
  day: LocalDay;
  premium: boolean;
  restSeconds?: number;
  /** How many times she has tapped "Try another" today. */
  attempt?: number;
}

interface Draft {
  title: string;
  items: MovementTarget[];
  source?: CatalogRoutine;
}

function copyOfBest(wishes: Wishes, premium: boolean, turn: number): Draft | null {
  const rotation = bestRoutines(wishes, premium);
  if (rotation.length === 0) {
    return null;
  }
  const source = inTurn(rotation, turn);
  const items = fitLength(source.items, wishes);
  // What she has left out can leave too little of it to keep these promises.
  const qualifies =
    isGrouped(items) &&
    staysDown(items) &&
    isNearHerLength(items, wishes) &&
    areasMissed(items, wishes.areas).length === 0;
  return qualifies ? { title: source.title, items, source } : null;
}

function composed(wishes: Wishes, turn: number): Draft {
  const titles = i18n.t(`today.composedTitles.${wishes.focus}`, { returnObjects: true });
  return {
    title: inTurn(titles, turn),
    items: fitLength(compose(wishes, turn), wishes),
  };
}

const coversOf = ({ items, source }: Draft, { areas }: Wishes): string[] =>
  coverChoices(items, { chosen: source?.cover, areas });

export function suggest({
  answers,
  limits = NO_LIMITS,
  day,
  premium,
  restSeconds = REST_SECONDS.default,
  attempt = 0,
}: SuggestionRequest): Suggestion {
  const wishes = { ...answers, ...limits, place: usualPlace(answers), restSeconds };
  const dayStart = new Date(day);
  // Counted from year 1, so that even a clock reset to 1970 has a turn before its own.
  const firstTurn = (dayStart.getTime() - Date.parse('0001-01-01')) / DAY;
  const draftAt = memoize(
    (tries: number): Draft =>
      (tries === 0 && copyOfBest(wishes, premium, firstTurn)) ||
      composed(wishes, firstTurn + tries * TURNS_PER_ATTEMPT)
  );
  const { title, items, source } = draftAt(attempt);
  return {
    sourceId: source?.id ?? null,
    place: wishes.place,
    cover: coverAt(attempt, (tries) => coversOf(draftAt(tries), wishes)),
    routine: {
      id: SUGGESTED_ROUTINE_ID,
      title,
      kind: 'suggested',
      areas: areasOf(items, itemsPerArea(answers.preferredMinutes)),
      needsFloor: needsFloor(items),
      premium: false,
      ownerId: null,
      updatedAt: dayStart.toISOString(),
      items: numberedItems(SUGGESTED_ROUTINE_ID, items),
    },
  };
}
