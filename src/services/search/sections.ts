/** How Browse is laid out while she is not looking for anything. */
import partition from 'lodash-es/partition';
import uniq from 'lodash-es/uniq';

import type { Session } from '../../types/records';
import type { Listed } from '../plan/listing';

const RECENT_ROUTINES = 2;
const RECENT_SESSIONS = 20;

export function browseSections<Shown extends Listed>(
  routines: readonly Shown[],
  newestFirst: readonly Session[]
): Record<'own' | 'recent' | 'builtin', Shown[]> {
  const [own, builtin] = partition(routines, ({ kind }) => kind === 'custom');
  const recent = uniq(
    newestFirst.slice(0, RECENT_SESSIONS).map(({ routineId }) => routineId)
  )
    .flatMap((routineId) =>
      builtin.filter(({ id, suitsHer }) => id === routineId && suitsHer)
    )
    .slice(0, RECENT_ROUTINES);
  return { own, recent, builtin };
}
