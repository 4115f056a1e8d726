/** What is said before a turn: what is coming, and how to get into it. */
import compact from 'lodash-es/compact';

import { wordsFor } from '../../../catalog/movements';
import { i18n } from '../../../i18n';
import type { Progress } from '../../../types/player';
import { SECOND } from '../progress';
import { floorChangeSeconds, type Turn, usesChair } from '../timeline';
import { type Cue, endOf, type Heard, speakingSeconds } from './cue';

/** After this long a silence, she is warned that the work is about to start. */
const LONG_SILENCE = 5;
const WARNING_SECONDS = 2;

/** A caution comes before she is asked to move: the position itself may be the risk. */
const SPOKEN_ORDER = [
  'release',
  'heading',
  'target',
  'caution',
  'move',
  'chair',
  'setUp',
] as const;
/** What is added as far as there is room, most wanted first. */
const DETAILS = ['setUp', 'move', 'release', 'target'] as const;

type Parts = Partial<Record<(typeof SPOKEN_ORDER)[number], string>>;

const setUpOf = ({ movement, side }: Turn): string =>
  wordsFor(movement.id, { side: side ?? undefined }).steps[0];

function moveOf({ movement, position }: Turn, previous?: Turn): string | undefined {
  if (floorChangeSeconds(previous?.movement, movement) > 0) {
    return i18n.t(movement.needsFloor ? 'voice.toFloor' : 'voice.fromFloor');
  }
  // Any other movement's first step names its position.
  return movement.position === 'either' && !previous
    ? i18n.t(position === 'chair' ? 'voice.chair' : 'voice.standing')
    : undefined;
}

function partsOf(timeline: readonly Turn[], { turnIndex, gap }: Progress): Parts {
  const turn = timeline[turnIndex];
  const previous: Turn | undefined = timeline[turnIndex - 1];
  const { item, movement, side } = turn;
  const setUp = setUpOf(turn);
  const named = (key: 'ready' | 'rest' | 'last' | 'name'): Parts => ({
    heading: compact([
      i18n.t(`voice.${key}`, { name: movement.name }),
      side && i18n.t(`voice.side.${side}`),
    ]).join(' '),
    target: i18n.t(`voice.${item.targetType}`, { count: item.target }),
    setUp,
  });
  if (gap.kind === 'resume') {
    return { ...named('name'), target: undefined };
  }
  if (gap.kind === 'jump') {
    return named('name');
  }
  const release = previous && i18n.t(`voice.release.${previous.movement.rhythm}`);
  if (turn.gap === 'switch') {
    return {
      release,
      heading: i18n.t(`voice.switch.${side ?? 'right'}`),
      setUp: setUp === setUpOf(previous) ? undefined : setUp,
    };
  }
  const isLast = previous && turn.itemIndex === timeline.at(-1)?.itemIndex;
  return { ...named(isLast ? 'last' : turn.gap), release, move: moveOf(turn, previous) };
}

/**
 * The cues for what is left of the gap. Less time drops detail, but never the name, the side,
 * or a caution, chair or starting position that is new to her: for those the gap grows.
 */
export function gapCues(
  timeline: readonly Turn[],
  progress: Progress,
  { introductions }: Heard,
  caution?: string
): Cue[] {
  const { length, left } = progress.gap;
  const turn = timeline[progress.turnIndex];
  const parts = partsOf(timeline, progress);
  const latest = introductions.at(-1);
  const isFirstChair = usesChair(turn) && !introductions.some(usesChair);
  const needed = {
    heading: parts.heading,
    caution,
    chair: isFirstChair ? i18n.t('movement.steadyChair') : undefined,
    setUp: latest && setUpOf(latest) === parts.setUp ? undefined : parts.setUp,
  };
  const textOf = (chosen: Parts): string =>
    compact(SPOKEN_ORDER.map((part) => chosen[part])).join(' ');
  // Rounded, so that the few milliseconds of a tick cost her no word.
  const seconds = Math.round(left / SECOND);
  const said = DETAILS.reduce<Parts>((chosen, part) => {
    const fuller = { ...chosen, [part]: parts[part] };
    return speakingSeconds(textOf(fuller)) <= seconds ? fuller : chosen;
  }, needed);
  const intro = {
    at: (length - left) / SECOND,
    text: textOf(said),
    cautionOf: caution && turn.movement.id,
    introduces: turn,
  };
  const warning = {
    at: length / SECOND - WARNING_SECONDS,
    text: i18n.t('voice.aboutToStart'),
  };
  return warning.at - endOf(intro) >= LONG_SILENCE ? [intro, warning] : [intro];
}
