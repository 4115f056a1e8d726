/** What is said before a segment: what is coming, and how to get into it. */
import pickBy from 'lodash-es/pickBy';
import round from 'lodash-es/round';

import { i18n } from '../../../i18n';
import { sentenceList, sentences } from '../../../i18n/format/lists';
import { aidNames } from '../../routine/labels';
import { SECOND } from '../../time/units';
import { clearingAdvice, movingAdvice, turningAdvice, walkingAdvice } from '../moving';
import { elapsedOf, isSwitching, type Playhead, segmentOf } from '../progress';
import { needsSteadyChair, wordsOf } from '../timeline';
import { type Cue, endOf, type Heard, type Listener, speakingSeconds } from './cue';
import { concernsIn, dueCaution, formName, hasChangedForm, spokenCaution } from './news';

/** After this long a silence, she is warned that the work is about to start. */
const LONG_SILENCE = 5;
const WARNING_SECONDS = 2;
/** The silence in which she gets down or up, at least, and the time to settle afterwards. */
const MOVING_SECONDS = 4;
const SETTLING_SECONDS = 4;

/** In spoken order. A caution is about the work, so it comes once she has hold of her support. */
const BEFORE_MOVING = [
  'invitation',
  'aids',
  'release',
  'form',
  'heading',
  'target',
  'turn',
  'clear',
  'move',
] as const;
const AFTER_MOVING = ['seat', 'chair', 'startingPosition', 'caution', 'backIn'] as const;
const ALL_PARTS = [...BEFORE_MOVING, ...AFTER_MOVING];

type Part = (typeof ALL_PARTS)[number];
type Parts = Partial<Record<Part, string | false>>;

const textOf = (parts: Parts, order: readonly Part[]): string =>
  sentences(...order.map((part) => parts[part]));

function headingOf(at: Playhead): string {
  const { timeline, progress } = at;
  const { movement, position, side, gap, itemIndex } = segmentOf(at);
  // She lies on one side to work the other.
  const context = position === 'side_lying' ? 'lying' : undefined;
  if (side && isSwitching(at)) {
    return i18n.t(`voice.switch.${side}`, { context });
  }
  const isLast = itemIndex === timeline.at(-1)?.itemIndex;
  const planned = gap === 'ready' ? 'first' : isLast ? 'last' : 'next';
  return sentences(
    i18n.t(`voice.${progress.gap.kind === 'planned' ? planned : 'name'}`, {
      name: movement.name,
    }),
    side && i18n.t(`voice.side.${side}`, { context })
  );
}

/** A chair that the first movement needs is asked for with that movement. */
const thingsToFetch = ({ timeline }: Playhead): string[] => [
  ...(timeline.findIndex(needsSteadyChair) > 0 ? [i18n.t('movement.prop.chair')] : []),
  ...aidNames(timeline.map(({ item }) => item)),
];

/** What she must hear, however short the gap. */
function neededParts(at: Playhead, heard: Heard, { care, detail }: Listener): Parts {
  const { position, worked } = at.progress;
  const segment = segmentOf(at);
  const [startingPosition] = wordsOf(segment).steps;
  const isFirstWords = !heard.segment && position === null;
  const isGuided = detail !== 'brief';
  const isNewPosition = startingPosition !== heard.startingPosition;
  const aids = isFirstWords && isGuided ? thingsToFetch(at) : [];
  return {
    invitation:
      isFirstWords &&
      care.answeredAt === null &&
      i18n.t(`voice.invitation.${care.dismissed ? 'inSettings' : 'onScreen'}`),
    aids:
      aids.length > 0 && i18n.t('voice.aids', { aids: sentenceList(aids).toLowerCase() }),
    form: hasChangedForm(segment, heard) && formName(segment),
    heading: headingOf(at),
    turn: isSwitching(at) && turningAdvice(segment),
    move: sentences(
      movingAdvice(position, segment, concernsIn(at, care)),
      isNewPosition && worked === 0 && walkingAdvice(segment)
    ),
    // Any other movement's first step names its position.
    seat:
      (segment.movement.position === 'either' || !isGuided) &&
      segment.position !== position &&
      (segment.position === 'chair' || segment.position === 'standing') &&
      i18n.t(`voice.${segment.position}`),
    chair:
      isGuided &&
      !heard.steadyChair &&
      needsSteadyChair(segment) &&
      i18n.t('movement.steadyChair'),
    startingPosition: isGuided && isNewPosition && startingPosition,
    backIn: worked > 0 && segment.movement.rhythm === 'hold' && i18n.t('voice.backIn'),
  };
}

/** What is added as far as there is room, most wanted first. */
function extraParts(at: Playhead, { detail }: Listener): Parts[] {
  const { gap, segmentIndex, worked } = at.progress;
  const segment = segmentOf(at);
  const { targetType, target } = segment.item;
  const isNewItem = worked === 0 && !isSwitching(at);
  // A hold has ended with its own way out.
  const hasJustStopped =
    gap.kind === 'planned' &&
    elapsedOf(at) < SECOND &&
    at.timeline[segmentIndex - 1]?.movement.rhythm === 'cycle';
  return [
    { startingPosition: detail === 'full' && isNewItem && wordsOf(segment).steps[0] },
    { clear: isNewItem && clearingAdvice(at.timeline[segmentIndex - 1], segment) },
    { release: hasJustStopped && i18n.t('voice.release') },
    {
      target:
        detail === 'full' &&
        isNewItem &&
        i18n.t(`voice.${targetType}`, { count: target }),
    },
  ];
}

/** The cues for what is left of the gap. Less time drops detail, and for the rest the gap grows. */
export function gapCues(at: Playhead, heard: Heard, listener: Listener): Cue[] {
  const { length, left } = at.progress.gap;
  const segment = segmentOf(at);
  const [now, end] = [elapsedOf(at) / SECOND, length / SECOND];
  const caution = dueCaution(segment, heard);
  const needed = { ...neededParts(at, heard, listener), caution: spokenCaution(caution) };
  // Rounded, so that the few milliseconds of a tick cost her no word. A second cue can be a tick late.
  const room = Math.round(left / SECOND) - (needed.move ? MOVING_SECONDS + 1 : 0);
  const parts = extraParts(at, listener).reduce<Parts>((chosen, extra) => {
    const fuller = { ...chosen, ...pickBy(extra) };
    return speakingSeconds(textOf(fuller, ALL_PARTS)) <= room ? fuller : chosen;
  }, needed);

  const tells = {
    caution: caution ?? heard.caution,
    startingPosition: wordsOf(segment).steps[0],
    steadyChair: heard.steadyChair || Boolean(parts.chair),
  };
  const [before, after] = [textOf(parts, BEFORE_MOVING), textOf(parts, AFTER_MOVING)];
  const afterMoving = Math.max(
    now + speakingSeconds(before) + MOVING_SECONDS,
    end - SETTLING_SECONDS - speakingSeconds(after)
  );
  const cues: Cue[] =
    parts.move && after
      ? [
          { at: now, text: before },
          { at: afterMoving, text: after, tells },
        ]
      : [{ at: now, text: sentences(before, after), tells }];

  const saidBy = endOf(cues[cues.length - 1]);
  const warning = { at: end - WARNING_SECONDS, text: i18n.t('voice.aboutToStart') };
  return [
    ...cues.map((cue) => ({ ...cue, needsSeconds: round(saidBy - cue.at, 1) })),
    ...(listener.detail === 'full' && warning.at - saidBy >= LONG_SILENCE
      ? [warning]
      : []),
  ];
}
