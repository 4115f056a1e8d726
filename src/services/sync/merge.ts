/** Takes the server's changes into her library. Only this marks anything as sent. */
import partition from 'lodash-es/partition';
import * as z from 'zod/mini';

import { keptCopy, wouldBeLost } from './keptCopy';
import { LOCAL, type Library } from './library';
import { isUnsent, toEdit } from './unsent';
import { stampsOf, type Stamped } from '../../../contract/merging/fieldByField';
import type { Entry } from '../../../contract/pages';
import { isMarker, type Marker } from '../../../contract/ranking';
import { KINDS, markerSchema, SYNCED, type Kind } from '../../../contract/records';
import { PROFILE_FIELDS } from '../../../contract/records/profile';
import type { CustomRoutine, DateTime, Syncable } from '../../types/records';

export interface Arrival {
  accountId: string;
  entries: Entry[];
  at: DateTime;
}

/** A routine that was kept as a copy, and what her other phone had done to it. */
export interface Rescue {
  title: string;
  otherPhone: 'changed' | 'deleted';
}

interface Merged {
  library: Library;
  rescues: Rescue[];
}

const keyOf = (kind: Kind, { id }: { id: string }): string =>
  SYNCED[kind].single ? kind : `${kind} ${id}`;

/** Two profiles that were made apart have no order of edits, so they merge by field even without stamps. */
function asChallenger(local: Syncable, holder: Syncable): Stamped {
  const edit = toEdit(local);
  return local.id === holder.id
    ? edit
    : { ...edit, stamps: stampsOf(edit, PROFILE_FIELDS) };
}

/** Merges changes of one kind, which this version can use, with what the phone has. */
export function mergeRecords(
  library: Library,
  kind: Kind,
  changes: (Syncable | Marker)[]
): Merged {
  if (changes.length === 0) {
    return { library, rescues: [] };
  }
  const ids = new Set(changes.map(({ id }) => id));
  const [named, untouched] = partition(
    LOCAL[kind].list(library),
    ({ id }) => SYNCED[kind].single || ids.has(id)
  );
  const records = new Map(named.map((record) => [keyOf(kind, record), record]));
  const deletions = new Map(
    library.deletions.map((each) => [keyOf(each.kind, each), each])
  );
  const replaced: [Syncable, Syncable | Marker][] = [];

  for (const change of changes) {
    const key = keyOf(kind, change);
    const local = records.get(key);
    if (isMarker(change)) {
      records.delete(key);
      deletions.set(key, { kind, id: change.id, versions: change.versions, sent: true });
    } else if (!deletions.has(key)) {
      const merged =
        local && isUnsent(local)
          ? SYNCED[kind].merge(change, asChallenger(local, change))
          : change;
      if (local && merged !== change) {
        records.set(key, { ...merged, syncedAt: local.syncedAt, resend: local.resend });
        continue;
      }
      records.set(key, change);
    }
    if (local) {
      replaced.push([local, change]);
    }
  }

  const rescues: Rescue[] = [];
  if (kind === 'routine') {
    for (const [hers, winner] of replaced as [CustomRoutine, CustomRoutine | Marker][]) {
      const all = [...untouched, ...records.values()] as CustomRoutine[];
      const copy = wouldBeLost(hers, winner) && keptCopy(hers, all);
      if (
        copy &&
        !all.some(({ id }) => id === copy.id) &&
        !deletions.has(keyOf(kind, copy))
      ) {
        records.set(keyOf(kind, copy), copy);
        rescues.push({
          title: copy.title,
          otherPhone: isMarker(winner) ? 'deleted' : 'changed',
        });
      }
    }
  }
  return {
    library: {
      ...library,
      ...LOCAL[kind].slice([...records.values()], untouched),
      deletions: changes.some(isMarker) ? [...deletions.values()] : library.deletions,
    },
    rescues,
  };
}

/** Null for a record with a value that this version does not know. Unknown fields stay in it. */
function usable(
  { kind, change }: Entry,
  { accountId, at }: Arrival
): Syncable | Marker | null {
  if (z.validate(markerSchema, change)) {
    return change;
  }
  return z.validate(SYNCED[kind].schema, change)
    ? LOCAL[kind].fromServer({ ...change, syncedAt: at }, accountId)
    : null;
}

export function mergeArrival(library: Library, arrival: Arrival): Merged {
  const parked = new Map(
    library.parked.map((entry) => [keyOf(entry.kind, entry.change), entry])
  );
  const result: Merged = { library, rescues: [] };
  for (const kind of KINDS) {
    const changes = arrival.entries
      .filter((entry) => entry.kind === kind)
      .flatMap((entry) => {
        const change = usable(entry, arrival);
        if (change) {
          parked.delete(keyOf(kind, change));
        } else {
          parked.set(keyOf(kind, entry.change), entry);
        }
        return change ?? [];
      });
    const merged = mergeRecords(result.library, kind, changes);
    result.library = merged.library;
    result.rescues.push(...merged.rescues);
  }
  if (parked.size + library.parked.length > 0) {
    result.library = { ...result.library, parked: [...parked.values()] };
  }
  return result;
}
