/** The lines on Today's card. Each says only what is true of the plan that she would play. */
import { dosedItem } from './dose';
import type { JustToday } from './justToday';
import type { Wishes } from './types';
import { movementById, itemMovement } from '../../catalog';
import { i18n } from '../../i18n';
import { areasText } from '../../i18n/format/areas';
import { formatDay } from '../../i18n/format/dates';
import { sentenceList } from '../../i18n/format/lists';
import type { LocalDay, MovementTarget } from '../../types/records';
import type { Learnt } from '../learning/learn';
import { COMFORTABLE_RUN, LEVELS } from '../learning/level';
import { areasAmong } from '../routine/facts';
import { daysBetween } from '../time/days';

/** "For your neck and shoulders, with posture in mind." */
export function purposeText(items: readonly MovementTarget[], wishes: Wishes): string {
  const areas = areasAmong(items, wishes.areas);
  return areas.length === 0
    ? i18n.t('today.reason.elsewhere')
    : i18n.t(`today.reason.${wishes.focus}`, { areas: areasText(areas) });
}

/** "Just for today: 2 min, neck, seated". Empty when she has changed nothing. */
export function justTodayText({ minutes, areas, place }: JustToday): string {
  const changes = [
    minutes && i18n.t('common.minutes', { count: minutes }),
    areas && areasText(areas),
    place && i18n.t(`common.place.${place}`).toLowerCase(),
  ]
    .filter(Boolean)
    .join(', ');
  return changes && i18n.t('today.justToday.summary', { changes });
}

function sessionText(day: LocalDay, today: LocalDay): string {
  const daysAgo = daysBetween(day, today);
  return daysAgo < 1 || daysAgo > 6
    ? i18n.t('today.learnt.lastSession')
    : formatDay(day, 'weekday');
}

/** "A little longer today: you found Tuesday easy." Empty when nothing new was learnt. */
export function learntText(
  items: readonly MovementTarget[],
  wishes: Wishes,
  { level, change, rested, lastDay }: Learnt,
  today: LocalDay
): string {
  if (level === LEVELS.lowest) {
    return i18n.t('today.learnt.gentler');
  }
  const targetsAt = (at: number): string =>
    items
      .map((item) => dosedItem(itemMovement(item), { ...wishes, level: at }).target)
      .join();
  if (change && targetsAt(change.from) !== targetsAt(level)) {
    return i18n.t(`today.learnt.${change.cause}`, {
      when: sessionText(change.day, today),
      run: COMFORTABLE_RUN,
    });
  }
  const names = rested
    .filter(({ since }) => since === lastDay)
    .filter(({ movementId }) => !items.some((item) => item.movementId === movementId))
    .map(({ movementId }) => movementById(movementId).name);
  return names.length === 0
    ? ''
    : i18n.t('today.learnt.rested', { count: names.length, names: sentenceList(names) });
}
