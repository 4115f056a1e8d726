/** The words and icons that a session has both in the list and on its own screen. */
import { i18n } from '../../i18n';
import { formatDay, formatTime } from '../../i18n/format/dates';
import { startTimeOf } from '../../services/time/startTime';
import type { Clock } from '../../types/device';
import type { Feeling, LocalDay, Session } from '../../types/records';
import type { IconName } from '../ui';

export const STATUS_ICONS: Record<Session['status'], IconName> = {
  completed: 'check-circle-outline',
  ended_early: 'circle-half-full',
};

export const FEELING_ICONS: Record<Feeling, IconName> = {
  1: 'emoticon-frown-outline',
  2: 'emoticon-confused-outline',
  3: 'emoticon-neutral-outline',
  4: 'emoticon-happy-outline',
  5: 'emoticon-excited-outline',
};

const yearOf = (day: LocalDay): string => day.slice(0, 4);

export const dayText = (day: LocalDay, today: LocalDay): string =>
  formatDay(day, yearOf(day) === yearOf(today) ? 'long' : 'dated');

/** Null when the time on her own clock is not known. */
export function startText(session: Session, clock: Clock): string | null {
  const time = startTimeOf(session, clock);
  return time && formatTime(time);
}

export const feelingWord = (feeling: Feeling): string =>
  i18n.t('common.feeling', { returnObjects: true })[feeling];

export const feelingText = (feeling: Feeling): string =>
  i18n.t('history.feeling', { word: feelingWord(feeling), feeling });
