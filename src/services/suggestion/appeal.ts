/** How well a movement would join those already chosen. */
import { secondsOwed } from './coverage';
import { SLACK_SECONDS } from './length';
import type { Placed } from './routes';
import type { Wishes } from './types';
import { itemsPerArea } from '../../catalog';
import type { Area, MovementKind } from '../../types/movement';
import type { Focus } from '../../types/records';

/** The share of each kind that a focus aims for. Below zero, it comes only for a good reason. */
const BLENDS: Record<Focus, Record<MovementKind, number>> = {
  ease_stiffness: { mobility: 0.4, strength: -0.3, stretch: 0.6, breathing: -1 },
  posture: { mobility: 0.3, strength: 0.35, stretch: 0.35, breathing: -1 },
  move_freely: { mobility: 0.55, strength: 0.15, stretch: 0.3, breathing: -1 },
  unwind: { mobility: 0.3, strength: -1, stretch: 0.6, breathing: 0 },
};

/** What counts for and against it. Its own appeal adds to these. */
const WEIGHTS = {
  worksMissedAreas: 12,
  firstStrength: 4,
  kindShortOfBlend: 6,
  /** If she is getting down to the mat at all, it should be worth her while. */
  fillsTheMat: 1.5,
  /** For each movement that its area has had. Holds and the rest are counted apart. */
  areaAlreadyServed: -1,
  newPosition: -0.7,
  newProp: -1,
  /** A hold at the worktop would bring her back from the wall, perhaps from another room. */
  backToTheWorktop: -8,
  coldHold: -1.5,
  /** Strength or a lively movement, once she has begun to wind down. */
  effortAfterHold: -3,
  sameFamily: -3,
  stretchedEnough: -4,
  tooLikeTheLast: -6,
  takesTimeFromHerAreas: -8,
  overruns: -8,
  secondRound: -60,
  /** For each step beyond the neighbours of her areas. */
  farAway: -80,
};

/** Roughly what a movement takes with its rest, and what getting down or finding a chair adds. */
const TYPICAL_SECONDS = 70;
const SETTING_UP_SECONDS = 10;

/** Both sides of so many holds come to the 4 minutes beyond which an area gains nothing. */
const MOST_HOLDS_AN_AREA = 4;

type ByArea = Partial<Record<Area, number>>;

interface Totals {
  seconds: number;
  /** Of work that serves none of her areas. */
  secondsElsewhere: number;
  kinds: Record<MovementKind, number>;
  itemsOn: ByArea;
  /** These two count a movement only for the first of her areas that it works. */
  holdsFor: ByArea;
  othersFor: ByArea;
  /** The earliest stop at which she moves each area. */
  warmedAt: ByArea;
  firstHoldAt: number;
  lastEffortAt: number;
}

export const wantsStrength = ({ focus, minutes, limits }: Wishes): boolean =>
  minutes >= 5 &&
  limits.place !== 'bed' &&
  (BLENDS[focus].strength > 0 ||
    (focus !== 'unwind' && limits.concerns.includes('bones')));

function totalsOf(chosen: readonly Placed[]): Totals {
  const totals: Totals = {
    seconds: SETTING_UP_SECONDS,
    secondsElsewhere: 0,
    kinds: { mobility: 0, strength: 0, stretch: 0, breathing: 0 },
    itemsOn: {},
    holdsFor: {},
    othersFor: {},
    warmedAt: {},
    firstHoldAt: Infinity,
    lastEffortAt: -1,
  };
  const count = (counts: ByArea, area: Area): number =>
    (counts[area] = (counts[area] ?? 0) + 1);
  for (const {
    movement: { kind, areas },
    herAreas,
    isEffort,
    stop,
    workSeconds,
    seconds,
  } of chosen) {
    totals.seconds += seconds;
    totals.kinds[kind] += 1;
    herAreas.forEach((area) => count(totals.itemsOn, area));
    if (herAreas.length > 0) {
      count(kind === 'stretch' ? totals.holdsFor : totals.othersFor, herAreas[0]);
    } else {
      totals.secondsElsewhere += workSeconds;
    }
    if (kind === 'stretch') {
      totals.firstHoldAt = Math.min(totals.firstHoldAt, stop);
    } else if (kind !== 'breathing') {
      areas.forEach(
        (area) => (totals.warmedAt[area] = Math.min(totals.warmedAt[area] ?? stop, stop))
      );
    }
    if (isEffort) {
      totals.lastEffortAt = Math.max(totals.lastEffortAt, stop);
    }
  }
  return totals;
}

const isWorktopHold = ({ prop, movement }: Placed): boolean =>
  prop === 'worktop' && movement.kind === 'stretch';

interface Outlook {
  secondsLeft: number;
  /** Her areas that are not yet worked enough. */
  missed: Area[];
  appealOf(next: Placed): number;
}

/** `lastIds` are the movements of her last routine, which this one should differ from. */
export function appealAfter(
  chosen: readonly Placed[],
  wishes: Wishes,
  lastIds: ReadonlySet<string>
): Outlook {
  const { areas, focus, minutes, restSeconds } = wishes;
  const totals = totalsOf(chosen);
  const { kinds, holdsFor, othersFor, warmedAt, firstHoldAt, lastEffortAt } = totals;
  const count = Math.max(1, chosen.length);
  const blend = BLENDS[focus];
  const families = new Set(chosen.map(({ family }) => family));
  const stops = new Set(chosen.map(({ stop }) => stop));
  const props = new Set(chosen.map(({ prop }) => prop)).add(undefined);
  const hasWorktopHold = chosen.some(isWorktopHold);
  const secondsLeft = minutes * 60 - totals.seconds;
  const itemsLeft = Math.max(1, Math.floor(secondsLeft / TYPICAL_SECONDS));
  const missed = areas.filter(
    (area) => (totals.itemsOn[area] ?? 0) < itemsPerArea(minutes)
  );
  const missedPerItem = Math.ceil(missed.length / itemsLeft);
  const workSeconds = minutes * 60 * (1 - (restSeconds + 3) / TYPICAL_SECONDS);
  const secondsToSpare =
    workSeconds - secondsOwed(workSeconds, areas) - totals.secondsElsewhere;
  const shared = chosen.filter(({ movement }) => lastIds.has(movement.id)).length;
  const mayShareMore = 2 * (shared + 1) <= chosen.length + Math.ceil(itemsLeft / 2);
  const lacksStrength = kinds.strength === 0 && wantsStrength(wishes);
  const wantsMat =
    chosen.filter(({ movement }) => movement.needsFloor).length < 0.6 * count;

  function forHerAreas({
    movement,
    herAreas,
    workSeconds: seconds,
    distance,
  }: Placed): number {
    if (herAreas.length === 0) {
      return (
        WEIGHTS.farAway * (distance - 1) +
        (seconds > secondsToSpare ? WEIGHTS.takesTimeFromHerAreas : 0)
      );
    }
    const isHold = movement.kind === 'stretch';
    const served = (isHold ? holdsFor : othersFor)[herAreas[0]] ?? 0;
    const evenShare =
      (isHold ? kinds.stretch : chosen.length - kinds.stretch) / areas.length;
    const worksMissed =
      missed.length && herAreas.filter((area) => missed.includes(area)).length;
    return (
      WEIGHTS.areaAlreadyServed * Math.max(-1, served - evenShare) +
      (isHold && served >= MOST_HOLDS_AN_AREA ? WEIGHTS.stretchedEnough : 0) +
      (worksMissed && WEIGHTS.worksMissedAreas * Math.min(1, worksMissed / missedPerItem))
    );
  }

  function forItsKind({ movement: { kind, areas: worked }, stop }: Placed): number {
    const forBlend = WEIGHTS.kindShortOfBlend * (blend[kind] - kinds[kind] / count);
    switch (kind) {
      case 'stretch':
        return (
          forBlend +
          ((warmedAt[worked[0]] ?? Infinity) > stop ? WEIGHTS.coldHold : 0) +
          (stop < lastEffortAt ? WEIGHTS.effortAfterHold : 0)
        );
      case 'strength':
        return forBlend + (lacksStrength ? WEIGHTS.firstStrength : 0);
      default:
        return forBlend;
    }
  }

  function appealOf(next: Placed): number {
    const { movement } = next;
    const walksBack =
      next.prop === 'wall' ? hasWorktopHold : isWorktopHold(next) && props.has('wall');
    return (
      next.appeal +
      forHerAreas(next) +
      forItsKind(next) +
      (next.isEffort && next.stop > firstHoldAt ? WEIGHTS.effortAfterHold : 0) +
      (wantsMat && movement.needsFloor ? WEIGHTS.fillsTheMat : 0) +
      (stops.has(next.stop) ? 0 : WEIGHTS.newPosition) +
      (props.has(next.prop) ? 0 : WEIGHTS.newProp) +
      (walksBack ? WEIGHTS.backToTheWorktop : 0) +
      (families.has(next.family)
        ? WEIGHTS[chosen.includes(next) ? 'secondRound' : 'sameFamily']
        : 0) +
      (!mayShareMore && lastIds.has(movement.id) ? WEIGHTS.tooLikeTheLast : 0) +
      (next.seconds > secondsLeft + SLACK_SECONDS ? WEIGHTS.overruns : 0)
    );
  }
  return { appealOf, secondsLeft, missed };
}
