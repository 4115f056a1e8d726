/** Plans what the voice says, from the timeline and her place in it. */
import difference from 'lodash-es/difference';

import { i18n } from '../../../i18n';
import { sentences } from '../../../i18n/format/lists';
import { SECOND } from '../../time/units';
import { standingUpAdvice } from '../moving';
import { elapsedOf, marksOf, phaseOf, type Playhead, segmentOf } from '../progress';
import { isNight } from '../session';
import { wordsOf } from '../timeline';
import { type Cue, endOf, type Heard, type Listener } from './cue';
import { gapCues } from './gapCues';
import { concernsIn, dueCaution, formName, hasChangedForm, spokenCaution } from './news';
import { workCues } from './workCues';

/** A cue that cannot be started within this many seconds of its time is dropped. */
const STALE_AFTER = 1;

export const withoutStale = (cues: Cue[], seconds: number): Cue[] =>
  cues.filter(
    (cue) => cue.needsSeconds || cue.interrupts || cue.at + STALE_AFTER >= seconds
  );

/** How to get from the form that she is in to the one that she has just chosen. */
function formChange(at: Playhead, { segment: before }: Heard): string {
  const segment = segmentOf(at);
  const { easier, steps } = wordsOf(segment);
  const [firstChange] = difference(
    steps.slice(0, -1),
    before ? wordsOf(before).steps : []
  );
  return sentences(formName(segment), segment.item.gentler ? easier : firstChange);
}

/**
 * A hold's steps are said only once, so they wait for the news. A cycle's come round again, and
 * would be out of time with the figure.
 */
function afterNews(news: Cue, cues: Cue[], at: Playhead): Cue[] {
  const isHold = segmentOf(at).movement.rhythm === 'hold';
  const said = [news];
  for (const cue of cues) {
    const late = { ...cue, at: Math.max(cue.at, endOf(said[said.length - 1])) };
    if (late.at === cue.at || cue.interrupts) {
      said.push(cue);
    } else if (isHold && endOf(late) <= marksOf(at).countEnd / SECOND) {
      said.push(late);
    }
  }
  return said;
}

function cuesFromHere(at: Playhead, heard: Heard, listener: Listener): Cue[] {
  const segment = segmentOf(at);
  const [now, countEnd] = [elapsedOf(at) / SECOND, marksOf(at).countEnd / SECOND];
  const cues = withoutStale(workCues(segment, countEnd, listener), now);
  if (phaseOf(at) === 'wayOut') {
    return cues;
  }
  // A caution is still due here when "Start now" cut it off.
  const caution = dueCaution(segment, heard);
  const news = sentences(
    hasChangedForm(segment, heard) && formChange(at, heard),
    spokenCaution(caution)
  );
  if (news) {
    return afterNews({ at: now, text: news, tells: caution && { caution } }, cues, at);
  }
  // After a pause no step may be due, and she still needs to hear when to go on.
  const carryOn = { at: now, text: i18n.t(`voice.carryOn.${segment.movement.rhythm}`) };
  const isWanted =
    at.progress.gap.kind === 'resume' && endOf(carryOn) <= (cues[0]?.at ?? countEnd);
  return isWanted ? [carryOn, ...cues] : cues;
}

/** The cues from here to the end of the gap, or of the work. */
export function planCues(at: Playhead, heard: Heard, listener: Listener): Cue[] {
  switch (phaseOf(at)) {
    case 'gap':
      return gapCues(at, heard, listener);
    case 'waiting':
      return [{ at: elapsedOf(at) / SECOND, text: i18n.t('voice.tapDone') }];
    default:
      return cuesFromHere(at, heard, listener);
  }
}

export function closingWords(at: Playhead, { care }: Pick<Listener, 'care'>): string {
  const { position } = at.progress;
  return isNight(segmentOf(at).item)
    ? i18n.t('voice.finishedInBed')
    : sentences(
        i18n.t('voice.finished'),
        position && standingUpAdvice(position, concernsIn(at, care))
      );
}
