/**
 * What the suggestion promises. The checks are written plainly from the catalog and the diary's
 * output, and share nothing with the code that they judge.
 */
import sumBy from 'lodash-es/sumBy';

import { holdsBeforeMoving, teachingFaults } from './teaching';
import { AREAS } from '../../../contract/values';
import { builtinRoutines, movementById, movements } from '../../../src/catalog';
import { routineSeconds } from '../../../src/services/player/timeline';
import type { Area, Movement } from '../../../src/types/movement';
import type { Life, LivedDay } from '../../diary/live';
import { asData, type DiaryDay } from '../../diary/print';

/** `few` promises are for one to three areas. */
export const PROMISES = {
  onHerAreas: {
    atLeast: 98,
    few: true,
    label: 'gives her areas 80% of the work, or 4 minutes each',
  },
  near: {
    atLeast: 98,
    few: true,
    label: 'goes no further than the neighbours of her areas',
  },
  fresh: {
    atLeast: 98,
    few: true,
    label: "has at most half of its movements from yesterday's",
  },
  looksNew: {
    atLeast: 98,
    few: true,
    label: "has another title and picture than yesterday's",
  },
  noRepeat: { atLeast: 98, few: true, label: 'repeats no routine of the fortnight' },
  fair: {
    atLeast: 98,
    few: false,
    label: 'gives each area two thirds of an even share over a week',
  },
  strength: {
    atLeast: 98,
    few: false,
    label: 'has strength on most days of a week, for a focus that wants it',
  },
  onTime: { atLeast: 100, few: false, label: 'is within 60 s of her length' },
  topScorer: {
    atLeast: 100,
    few: false,
    label: 'comes from a top scorer that she can open',
  },
  allowed: { atLeast: 100, few: false, label: 'keeps to her place and her concerns' },
  everyArea: { atLeast: 100, few: false, label: 'works every area that she chose' },
  pictured: { atLeast: 100, few: false, label: 'shows one of her areas' },
  wellTaught: { atLeast: 100, few: false, label: 'is sequenced as a teacher would' },
};

export type PromiseName = keyof typeof PROMISES;

/** The scoring rule, written a second time. Null stands for a composed routine. */
function topScorers(her: Life, minutes: number): (string | null)[] {
  const scores = builtinRoutines.map((routine) =>
    (routine.premium && !her.premium) ||
    (routine.needsFloor && (her.noFloor || her.place)) ||
    Math.abs(routineSeconds(routine.items, her.restSeconds) - minutes * 60) > 300
      ? -1
      : (routine.focus === her.focus ? 3 : 0) +
        2 * her.areas.filter((area) => routine.areas.includes(area)).length
  );
  const top = Math.max(...scores);
  return top < 0
    ? [null]
    : builtinRoutines.filter((_, at) => scores[at] === top).map(({ id }) => id);
}

const works = (movement: Movement, areas: readonly Area[]): boolean =>
  movement.kind !== 'breathing' && movement.areas.some((area) => areas.includes(area));

const playedOn = ({ items }: DiaryDay): Movement[] =>
  items.map(({ movementId }) => movementById(movementId));

const secondsOn = (days: DiaryDay[], areas: readonly Area[]): number =>
  sumBy(
    days.flatMap(({ items }) => items),
    (item) => (works(movementById(item.movementId), areas) ? item.workSeconds : 0)
  );

function mayDo({ avoid, needsFloor, position, places }: Movement, her: Life): boolean {
  const place =
    her.place === 'bed' && her.care?.includes('pregnant') ? undefined : her.place;
  if (avoid.some((concern) => her.care?.includes(concern))) {
    return false;
  }
  if (place === 'standing') {
    return position === 'standing' || position === 'either';
  }
  return place ? places.includes(place) : !(needsFloor && (her.noFloor || her.place));
}

/** For each day, whether each promise was kept. Undefined where one does not apply. */
export function judge(
  her: Life,
  lived: LivedDay[]
): Record<PromiseName, boolean | undefined>[] {
  const days = lived.map(asData);
  const minutes = her.justToday?.minutes ?? her.preferredMinutes;
  const top = topScorers(her, minutes);
  const choicesFor = (area: Area): number =>
    movements.filter((movement) => mayDo(movement, her) && works(movement, [area]))
      .length;
  const served = her.areas.filter(choicesFor);
  const near = AREAS.filter((_, at) =>
    AREAS.slice(Math.max(0, at - 1), at + 2).some((area) => her.areas.includes(area))
  );
  const wantsStrength = her.focus === 'posture' || her.focus === 'move_freely';

  return days.map((today, at) => {
    const { items, title, cover = '', sourceId, seconds } = today;
    const played = playedOn(today);
    const yesterday = days[at - 1] as DiaryDay | undefined;
    const week = at % 7 === 6 ? days.slice(at - 6, at + 1) : undefined;
    const sharedWith = (other: DiaryDay): number =>
      played.filter((movement) => playedOn(other).includes(movement)).length;
    const owed = Math.min(0.8 * sumBy(items, 'workSeconds'), 240 * her.areas.length);
    return {
      onHerAreas: secondsOn([today], her.areas) >= owed,
      near: played.every(
        (movement) => movement.kind === 'breathing' || works(movement, near)
      ),
      fresh: yesterday && sharedWith(yesterday) <= played.length / 2,
      looksNew: yesterday && title !== yesterday.title && cover !== yesterday.cover,
      noRepeat: days
        .slice(Math.max(0, at - 13), at)
        .every(
          (other) =>
            other.items.length !== items.length || sharedWith(other) < items.length
        ),
      fair:
        week &&
        served.every(
          (area) =>
            secondsOn(week, [area]) >= (2 / 3) * (secondsOn(week, served) / served.length)
        ),
      strength:
        week && wantsStrength
          ? week.filter((day) => playedOn(day).some(({ isStrength }) => isStrength))
              .length >= 4
          : undefined,
      onTime: Math.abs(seconds - minutes * 60) <= 60,
      topScorer: top.includes(sourceId),
      allowed:
        items.length <= 20 &&
        played.every(
          (movement, index) =>
            mayDo(movement, her) &&
            (items[index].gentler ||
              !movement.adapt.some((concern) => her.care?.includes(concern)))
        ),
      everyArea: served.every(
        (area) =>
          played.filter((movement) => works(movement, [area])).length >=
          Math.min(minutes > 5 ? 2 : 1, choicesFor(area))
      ),
      pictured: served.length > 0 ? works(movementById(cover), served) : undefined,
      wellTaught:
        teachingFaults(lived[at].plan.items).length === 0 &&
        !holdsBeforeMoving(lived[at].plan.items),
    };
  });
}
