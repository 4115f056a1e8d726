/** What is said during a turn: the steps in time, the count, and a tip where it is quiet. */
import range from 'lodash-es/range';
import sortBy from 'lodash-es/sortBy';
import sum from 'lodash-es/sum';

import { type Cue, endOf, speakingSeconds } from './cue';
import { wordsFor } from '../../../catalog/movements';
import { cycleSeconds } from '../../../figure/beats';
import { i18n } from '../../../i18n';
import type { Turn } from '../timeline';

/** The silence on each side of a remark that she could do without: at least, and at best. */
const QUIET = { least: 1, best: 3 };
/** Shorter turns need no telling how far along they are. */
const NEARLY_THERE_FROM = 25;
const HALFWAY_FROM = 60;

/** How many times over the steps are spoken before she is left to it. */
function guidedRounds({ movement, gap }: Turn): number {
  if (movement.rhythm === 'hold' || gap === 'switch') {
    return 1;
  }
  return movement.kind === 'breathing' ? 3 : 2;
}

const stepCues = ({ movement }: Turn, steps: string[], round: number): Cue[] =>
  movement.beats.map((_, index) => ({
    at: round * cycleSeconds(movement) + sum(movement.beats.slice(0, index)),
    text: steps[index + 1],
  }));

/** Each rep is counted as it begins, except where that would crowd a step out. */
function repCues(turn: Turn, steps: string[]): Cue[] {
  const { item, movement } = turn;
  return range(item.target).flatMap((round) => {
    const [first, ...others] = stepCues(turn, steps, round);
    const isLast = round === item.target - 1;
    const count = isLast
      ? i18n.t('voice.lastRep')
      : i18n.t('voice.count', { count: round + 1 });
    if (round > 0 && (isLast || round >= guidedRounds(turn))) {
      return [{ at: first.at, text: count }];
    }
    const counted = `${count} ${first.text}`;
    const fits = round > 0 && speakingSeconds(counted) <= movement.beats[0];
    return [fits ? { at: first.at, text: counted } : first, ...others];
  });
}

/** Adds the first of the candidates that crowds nothing. */
function withOneOf(candidates: Cue[], cues: Cue[], seconds: number): Cue[] {
  const remark = candidates.find((candidate) => {
    const quietUntil = endOf(candidate) + QUIET.least;
    return (
      quietUntil <= seconds &&
      cues.every(
        (cue) => endOf(cue) + QUIET.least <= candidate.at || quietUntil <= cue.at
      )
    );
  });
  return remark ? sortBy([...cues, remark], 'at') : cues;
}

function timedCues(turn: Turn, steps: string[], seconds: number): Cue[] {
  const { movement } = turn;
  const manner = movement.kind === 'breathing' ? 'breathing' : 'moving';
  const cycle = cycleSeconds(movement);
  const rounds = guidedRounds(turn);
  let cues = range(rounds)
    .flatMap((round) => stepCues(turn, steps, round))
    .filter((cue) => endOf(cue) <= seconds);
  if (movement.rhythm === 'cycle' && (rounds + 1) * cycle <= seconds) {
    cues.push({ at: rounds * cycle, text: i18n.t(`voice.keepGoing.${manner}`) });
  }
  if (seconds >= NEARLY_THERE_FROM) {
    const at =
      manner === 'breathing' ? (Math.floor(seconds / cycle) - 1) * cycle : seconds - 5;
    cues = withOneOf(
      [{ at, text: i18n.t(`voice.nearlyThere.${manner}`) }],
      cues,
      seconds
    );
  }
  if (seconds >= HALFWAY_FROM && manner === 'moving') {
    cues = withOneOf([{ at: seconds / 2, text: i18n.t('voice.halfway') }], cues, seconds);
  }
  return cues;
}

export function workCues(turn: Turn, seconds: number): Cue[] {
  const { steps, feel, breath } = wordsFor(turn.movement.id, {
    side: turn.side ?? undefined,
  });
  const cues =
    turn.item.targetType === 'reps'
      ? repCues(turn, steps)
      : timedCues(turn, steps, seconds);
  // One tip a side. In strength work the breath matters most.
  const tips = turn.movement.isStrength ? [breath, feel] : [feel, breath];
  const text = tips[turn.gap === 'switch' ? 1 : 0];
  const candidates = [QUIET.best, QUIET.least].flatMap((quiet) =>
    cues.map((cue) => ({ text, at: endOf(cue) + quiet }))
  );
  return withOneOf(candidates, cues, seconds);
}
