/** Her place and her time in words, for the Player and the offer to resume. */
import { activeSeconds, isLongEnoughToSave } from './session';
import { itemCount, type Segment } from './timeline';
import { i18n } from '../../i18n';
import type { Progress } from '../../types/player';

export const roughTime = (seconds: number): string =>
  seconds < 60
    ? i18n.t('common.seconds', { count: seconds })
    : i18n.t('common.minutes', { count: Math.round(seconds / 60) });

/** "2 of 9 · 8 min left" */
export const placeText = (
  timeline: readonly Segment[],
  segment: Segment,
  secondsLeft: number
): string =>
  i18n.t('player.place', {
    number: segment.itemIndex + 1,
    total: itemCount(timeline),
    left: roughTime(secondsLeft),
  });

/** What becomes of the session if she ends it now. */
export const endingText = (progress: Progress): string =>
  isLongEnoughToSave(progress)
    ? i18n.t('player.ending.kept', { time: roughTime(activeSeconds(progress)) })
    : i18n.t('player.ending.discarded');
