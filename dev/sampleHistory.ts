/** Plausible past sessions, for the preview, the browser tests and the benchmarks. */
import { v4 as uuid } from 'uuid';

import { builtinRoutines } from '../src/catalog';
import { withSessions } from '../src/services/history/sessions';
import { REST_SECONDS } from '../src/services/player/rests';
import { routineMinutes } from '../src/services/routine/facts';
import { shiftDay } from '../src/services/time/days';
import { createWriter } from '../src/store/persistence/createWriter';
import { loadData } from '../src/store/persistence/loadData';
import type { Clock, Device } from '../src/types/device';
import type { Session } from '../src/types/records';

/** Larger histories get several sessions a day, so as to span about ten years. */
const MOST_DAYS = 3_000;

// The lengths of these lists share no factor, so their combinations rarely repeat.
const TIMES = ['07:10', '21:05', '07:35', '12:40', '18:20'];
const FEELINGS = [4, 5, 3, 4, null, 5, 4, 2, 4] as const;
const NOTES = [
  'Shoulders feel much looser.',
  null,
  null,
  'Left hip was tight after the long drive.',
  null,
  null,
  null,
];

/** The newest is yesterday's. */
export function sampleSessions(clock: Clock, count: number): Session[] {
  const today = clock.localTime().day;
  const perDay = Math.ceil(count / MOST_DAYS);
  const routines = builtinRoutines.map(({ id, title, items }) => ({
    id,
    title,
    items: items.map(({ movementId, targetType, target, side }) => ({
      movementId,
      targetType,
      target,
      side,
    })),
    seconds: 60 * routineMinutes(items, REST_SECONDS.default),
  }));

  return Array.from({ length: count }, (_, index) => {
    const activeDay = Math.floor(index / perDay);
    const daysOff = Math.floor(activeDay / 5) + 2 * Math.floor(activeDay / 17);
    const localDay = shiftDay(today, -1 - activeDay - daysOff);
    const routine = routines[(index * 7) % routines.length];
    const share = index % 11 === 7 ? 0.5 : 1;
    const activeSeconds = routine.seconds * share;
    const start = clock.instantOf({ day: localDay, time: TIMES[index % TIMES.length] });
    const endedAt = new Date(start + 1000 * activeSeconds).toISOString();
    const itemsCompleted = Math.floor(routine.items.length * share);
    return {
      id: uuid(),
      routineId: routine.id,
      routineTitle: routine.title,
      startedAt: new Date(start).toISOString(),
      endedAt,
      localDay,
      activeSeconds,
      itemsCompleted,
      itemsTotal: routine.items.length,
      items: routine.items.map((item, position) => ({
        ...item,
        outcome: position < itemsCompleted ? 'done' : 'not_reached',
      })),
      origin: { kind: 'builtin', routineId: routine.id },
      utcOffset: clock.utcOffsetAt(start),
      status: share === 1 ? 'completed' : 'ended_early',
      feeling: FEELINGS[index % FEELINGS.length],
      note: NOTES[index % NOTES.length],
      editCount: 1,
      updatedAt: endedAt,
      syncedAt: null,
    };
  });
}

/** A running app does not see them until it is opened again. */
export async function addSampleHistory(
  { storage, clock }: Pick<Device, 'storage' | 'clock'>,
  count: number
): Promise<void> {
  const loaded = await loadData(storage);
  const sessions = withSessions(loaded.state.sessions, sampleSessions(clock, count));
  await createWriter(storage, loaded)({ ...loaded.state, sessions });
}
