/** When a session is over, and what History keeps of it. Runs at launch, without the catalog. */
import type { Checkpoint, Outcome, Progress } from '../../types/player';
import type { Session, SessionItem, Syncable } from '../../types/records';
import { bareTarget } from '../routine/targets';
import { MINUTE, SECOND } from '../time/units';

const LONGEST_BREAK = 3 * 60 * MINUTE;

export const activeSeconds = ({ active }: Progress): number =>
  Math.floor(active / SECOND);

/** Whether an early end is kept in History. */
export const isLongEnoughToSave = ({ active }: Progress): boolean => active >= MINUTE;

/** A session in bed is dark and quiet, whatever the hour. */
export const isNight = ({ place }: Pick<Session, 'place'>): boolean => place === 'bed';

export const isAbandoned = ({ savedAt }: Checkpoint, now: number): boolean =>
  now - Date.parse(savedAt) >= LONGEST_BREAK;

/** Results of items that a revision dropped come first, then the plan's items in order. */
function itemsOf(
  { plan, results, itemsPassed }: Checkpoint,
  status: Outcome
): SessionItem[] {
  const dropped = results.filter(({ id }) => !plan.items.some((item) => item.id === id));
  const planned = plan.items.flatMap((item, index): SessionItem[] => {
    const noted = results.filter(({ id }) => id === item.id);
    const outcome =
      status === 'completed' || index < itemsPassed ? 'skipped' : 'not_reached';
    const isSettled = noted.some((result) => result.outcome !== 'swapped');
    return isSettled ? noted : [...noted, { ...item, outcome }];
  });
  return [...dropped, ...planned].map((item) => ({
    ...bareTarget(item),
    outcome: item.outcome,
  }));
}

/** Null for an early end that is too short to keep. No end is early once the last item is done. */
export function sessionOf(
  checkpoint: Checkpoint,
  ending: Outcome
): Omit<Session, keyof Syncable> | null {
  const { plan, startedAt, savedAt, localDay, utcOffset, progress } = checkpoint;
  const isFinished =
    checkpoint.itemsPassed === plan.items.length &&
    checkpoint.results.some(({ outcome }) => outcome === 'done');
  const status = isFinished ? 'completed' : ending;
  if (status === 'ended_early' && !isLongEnoughToSave(progress)) {
    return null;
  }
  const items = itemsOf(checkpoint, status);
  return {
    routineId: plan.routineId,
    routineTitle: plan.title,
    origin: plan.origin,
    place: plan.place,
    startedAt,
    // The phone's date may have been set back meanwhile.
    endedAt: savedAt < startedAt ? startedAt : savedAt,
    localDay,
    utcOffset,
    activeSeconds: activeSeconds(progress),
    items,
    itemsCompleted: items.filter(({ outcome }) => outcome === 'done').length,
    itemsTotal: items.filter(({ outcome }) => outcome !== 'swapped').length,
    status,
    feeling: null,
    note: null,
  };
}
