/** What is said during the work: the steps in time, the count, and a tip where it is quiet. */
import range from 'lodash-es/range';
import sortBy from 'lodash-es/sortBy';
import sum from 'lodash-es/sum';

import { type Cue, endOf, type Listener, speakingSeconds } from './cue';
import { cycleSeconds, easeInSeconds } from '../../../figure/beats';
import { i18n } from '../../../i18n';
import { type Segment, wordsOf } from '../timeline';

/** The silence on each side of a remark that she could do without: at least, and at best. */
const QUIET = { least: 1, best: 3 };
/** Shorter counts need no telling how far along they are. */
const NEARLY_THERE_FROM = 25;
const HALFWAY_FROM = 60;

const mannerOf = ({ movement }: Segment): 'breathing' | 'moving' =>
  movement.kind === 'breathing' ? 'breathing' : 'moving';

/** A remark that comes in most movements changes its words from one segment to the next. */
function remarkFor(segment: Segment, remark: 'keepGoing' | 'nearlyThere'): string {
  const wordings = i18n.t(`voice.${remark}.${mannerOf(segment)}`, {
    returnObjects: true,
  });
  return wordings[
    (2 * segment.itemIndex + Number(segment.gap === 'switch')) % wordings.length
  ];
}

/** How many times over a cycle's steps are spoken before she is left to it. */
function guidedRounds(segment: Segment): number {
  if (segment.gap === 'switch') {
    return 1;
  }
  return mannerOf(segment) === 'breathing' ? 3 : 2;
}

function stepCues(segment: Segment, round: number): Cue[] {
  const { movement } = segment;
  return movement.beats.map((_, index) => ({
    at: round * cycleSeconds(movement) + sum(movement.beats.slice(0, index)),
    text: wordsOf(segment).steps[index + 1],
  }));
}

/** Each rep is counted as it begins, except where that would crowd a step out. */
function repCues(segment: Segment): Cue[] {
  const { item, movement } = segment;
  return range(item.target).flatMap((round) => {
    const [first, ...others] = stepCues(segment, round);
    const isLast = round === item.target - 1;
    const count = isLast
      ? i18n.t('voice.lastRep')
      : i18n.t('voice.count', { count: round + 1 });
    if (round > 0 && (isLast || round >= guidedRounds(segment))) {
      return [{ at: first.at, text: count }];
    }
    const counted = `${count} ${first.text}`;
    const fits = round > 0 && speakingSeconds(counted) <= movement.beats[0];
    return [fits ? { at: first.at, text: counted } : first, ...others];
  });
}

function cycleCues(segment: Segment, countEnd: number, night: boolean): Cue[] {
  const rounds = night ? 1 : guidedRounds(segment);
  const manner = mannerOf(segment);
  const cycle = cycleSeconds(segment.movement);
  const steps = range(rounds)
    .flatMap((round) => stepCues(segment, round))
    .filter((cue) => endOf(cue) <= countEnd);
  const keepGoing = {
    at: rounds * cycle,
    text:
      night && manner === 'moving'
        ? i18n.t('voice.keepGoing.inBed')
        : remarkFor(segment, 'keepGoing'),
  };
  return keepGoing.at + cycle <= countEnd ? [...steps, keepGoing] : steps;
}

/** Adds the first of the candidates that crowds nothing. */
function withOneOf(candidates: Cue[], cues: Cue[], countEnd: number): Cue[] {
  const remark = candidates.find((candidate) => {
    const quietUntil = endOf(candidate) + QUIET.least;
    return (
      quietUntil <= countEnd &&
      cues.every(
        (cue) => endOf(cue) + QUIET.least <= candidate.at || quietUntil <= cue.at
      )
    );
  });
  return remark ? sortBy([...cues, remark], 'at') : cues;
}

function timeChecks(segment: Segment, countEnd: number): Cue[] {
  const { movement, item } = segment;
  const counted = item.targetType === 'reps' ? 0 : countEnd - easeInSeconds(movement);
  const manner = mannerOf(segment);
  const cycle = cycleSeconds(movement);
  const isPacedBreath = manner === 'breathing' && movement.rhythm === 'cycle';
  const nearlyThere = {
    at: isPacedBreath ? (Math.floor(countEnd / cycle) - 1) * cycle : countEnd - 5,
    text: remarkFor(segment, 'nearlyThere'),
  };
  const halfway = { at: countEnd - counted / 2, text: i18n.t('voice.halfway') };
  return [
    ...(counted >= NEARLY_THERE_FROM ? [nearlyThere] : []),
    ...(counted >= HALFWAY_FROM && manner === 'moving' ? [halfway] : []),
  ];
}

function withRemarks(segment: Segment, steps: Cue[], countEnd: number): Cue[] {
  const cues = timeChecks(segment, countEnd).reduce(
    (said, check) => withOneOf([check], said, countEnd),
    steps
  );
  // One tip a side. In strength work the breath matters most.
  const { feel, breath } = wordsOf(segment);
  const tips = segment.movement.isStrength ? [breath, feel] : [feel, breath];
  const text = tips[segment.gap === 'switch' ? 1 : 0];
  const candidates = [QUIET.best, QUIET.least].flatMap((quiet) =>
    cues.map((cue) => ({ text, at: endOf(cue) + quiet }))
  );
  return withOneOf(candidates, cues, countEnd);
}

/** All that is said before the count ends. */
function guidance(segment: Segment, countEnd: number, { detail }: Listener): Cue[] {
  const { movement, item } = segment;
  if (detail === 'brief') {
    return [{ at: 0, text: i18n.t(`voice.begin.${movement.rhythm}`) }];
  }
  const intoHold = movement.rhythm === 'hold' && stepCues(segment, 0).slice(0, -1);
  if (detail === 'night') {
    return intoHold || cycleCues(segment, countEnd, true);
  }
  const steps =
    intoHold ||
    (item.targetType === 'reps' ? repCues(segment) : cycleCues(segment, countEnd, false));
  return withRemarks(segment, steps, countEnd);
}

/** `countEnd` is the second of the work at which her target, and any time added, runs out. */
export function workCues(segment: Segment, countEnd: number, listener: Listener): Cue[] {
  const cues = guidance(segment, countEnd, listener);
  const { steps } = wordsOf(segment);
  const wayOut = { at: countEnd, text: steps[steps.length - 1], interrupts: true };
  return segment.movement.rhythm === 'hold' ? [...cues, wayOut] : cues;
}
