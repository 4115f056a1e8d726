/** What she can change for one day, without touching her profile. */
import { AREAS } from '../../../contract/values';
import type { Area, Place } from '../../types/movement';
import type { Answers, Focus } from '../../types/records';
import { usualPlace } from '../plan/limits';

export const TODAYS_LENGTHS = [2, 5, 10, 15, 20] as const;

export interface TodaysChoices {
  focus: Focus;
  minutes: number;
  /** Head to toe. */
  areas: Area[];
  place: Place;
}

export type JustToday = Partial<TodaysChoices>;

const headToToe = (areas: readonly Area[]): Area[] =>
  AREAS.filter((area) => areas.includes(area));

/** What she gets unasked. Once she has done a session, that is something short. */
export function usualChoices(answers: Answers, hasPractised: boolean): TodaysChoices {
  const short = answers.preferredMinutes > 5 ? 5 : 2;
  return {
    focus: answers.focus,
    minutes: hasPractised ? short : answers.preferredMinutes,
    areas: headToToe(answers.areas),
    place: usualPlace(answers),
  };
}

/** Whether an `HH:mm` is late enough to offer her a routine in bed. */
export const isBedtime = (time: string): boolean => time >= '21:00' || time < '04:00';

/**
 * Only what differs from the usual. No areas means her usual ones. If she takes to her bed at
 * bedtime she wants to unwind, whatever her focus.
 */
export function differences(
  wanted: JustToday,
  usual: TodaysChoices,
  time: string
): JustToday {
  const { minutes = usual.minutes, place = usual.place } = wanted;
  const areas = headToToe(wanted.areas ?? []);
  return {
    ...(minutes !== usual.minutes && { minutes }),
    ...(areas.length > 0 && { areas }),
    ...(place !== usual.place && { place }),
    ...(place !== usual.place &&
      place === 'bed' &&
      isBedtime(time) && { focus: 'unwind' }),
  };
}
