/** What is said during a turn: the steps in time, the count, and a tip where it is quiet. */
import range from 'lodash-es/range';
import sortBy from 'lodash-es/sortBy';

import { wordsFor } from '../../../catalog/movements';
import { i18n } from '../../../i18n';
import { cycleSeconds } from '../../figure/beats';
import type { Turn } from '../timeline';
import { type Cue, endOf } from './cue';

/** The least silence on each side of a remark that she could do without. */
const BREATHING_ROOM = 1;
const NEARLY_THERE = { before: 5, fromLength: 25 };
const HALFWAY_FROM_LENGTH = 60;

function stepCues({ movement }: Turn, steps: string[], round: number): Cue[] {
  return movement.beats.map((_, index) => ({
    at:
      round * cycleSeconds(movement) +
      cycleSeconds({ beats: movement.beats.slice(0, index) }),
    text: steps[index + 1],
  }));
}

/** The first rep is talked through. The others are counted as they begin. */
function repCues(turn: Turn, steps: string[]): Cue[] {
  const { item, movement } = turn;
  const counts = range(2, item.target + 1, 1).map((count) => ({
    at: (count - 1) * cycleSeconds(movement),
    text:
      count === item.target ? i18n.t('voice.lastRep') : i18n.t('voice.count', { count }),
  }));
  return [...stepCues(turn, steps, 0), ...counts];
}

function guidedRounds({ movement, gap }: Turn): number {
  if (movement.rhythm === 'hold' || gap === 'switch') {
    return 1;
  }
  return movement.kind === 'breathing' ? 3 : 2;
}

const isClear = (remark: Cue, cues: Cue[], seconds: number): boolean =>
  endOf(remark) + BREATHING_ROOM <= seconds &&
  cues.every(
    (cue) =>
      endOf(cue) + BREATHING_ROOM <= remark.at || endOf(remark) + BREATHING_ROOM <= cue.at
  );

/** Adds the first of the candidates that crowds nothing. */
function withOneOf(candidates: Cue[], cues: Cue[], seconds: number): Cue[] {
  const remark = candidates.find((candidate) => isClear(candidate, cues, seconds));
  return remark ? sortBy([...cues, remark], 'at') : cues;
}

function timedCues(turn: Turn, steps: string[], seconds: number): Cue[] {
  const rounds = guidedRounds(turn);
  const guidance = range(rounds).flatMap((round) => stepCues(turn, steps, round));
  const unguidedFrom = rounds * cycleSeconds(turn.movement);
  if (
    turn.movement.rhythm === 'cycle' &&
    unguidedFrom + cycleSeconds(turn.movement) <= seconds
  ) {
    guidance.push({ at: unguidedFrom, text: i18n.t('voice.keepGoing') });
  }
  let cues = guidance.filter((cue) => endOf(cue) <= seconds);
  if (seconds >= NEARLY_THERE.fromLength && turn.movement.kind !== 'breathing') {
    const at = seconds - NEARLY_THERE.before;
    cues = withOneOf([{ at, text: i18n.t('voice.nearlyThere') }], cues, seconds);
  }
  if (seconds >= HALFWAY_FROM_LENGTH) {
    cues = withOneOf([{ at: seconds / 2, text: i18n.t('voice.halfway') }], cues, seconds);
  }
  return cues;
}

/** `caution` is one that the gap had no room for. */
export function workCues(turn: Turn, seconds: number, caution?: string): Cue[] {
  const { steps, feel, breath } = wordsFor(turn.movement.id, turn.side ?? undefined);
  const cues =
    turn.item.targetType === 'reps'
      ? repCues(turn, steps)
      : timedCues(turn, steps, seconds);
  // One tip a turn. Breath matters most in strength work; the second side gets the other.
  const tip = turn.movement.isStrength === (turn.gap === 'switch') ? feel : breath;
  const remark = caution ? { text: caution, hasCaution: true } : { text: tip };
  const candidates = [3 * BREATHING_ROOM, BREATHING_ROOM].flatMap((pause) =>
    cues.map((cue) => ({ ...remark, at: endOf(cue) + pause }))
  );
  return withOneOf(candidates, cues, seconds);
}
