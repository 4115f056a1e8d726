/** Takes a page of the server's changes into her library. Only this marks anything as sent. */
import type { Library, Owned } from './library';
import { claimOwnerless, isAnothers } from './ownership';
import { isMarker, outranks, type Edit, type Marker } from '../../../contract/ranking';
import type { Page } from '../../../contract/sync';
import type { CustomRoutine, DateTime, Deletion } from '../../types/records';
import { upsertSessions } from '../history/sessions';
import { without } from '../lists/without';

export interface Arrival {
  accountId: string;
  page: Page;
  at: DateTime;
}

interface Verdict<Taken> extends Pick<Library, 'deletions' | 'cursors'> {
  taken: (Taken & Owned)[];
  goneIds: string[];
}

/** Decides what becomes of each change of one kind. */
function judge<Taken extends Edit>(
  { deletions, cursors }: Library,
  { accountId, at }: Arrival,
  kind: Deletion['kind'],
  changes: (Taken | Marker)[],
  localOf: (id: string) => Owned | undefined
): Verdict<Taken> {
  const isOurs = (deletion: Deletion): boolean =>
    deletion.ownerId === accountId && deletion.kind === kind;
  const deletedHere = new Set(deletions.filter(isOurs).map(({ id }) => id));
  const deletedThere = new Set(changes.filter(isMarker).map(({ id }) => id));
  // Once she has copied records between accounts, both know them by the same ids.
  const otherOwnerOf = (id: string): string | null => {
    const ownerId = localOf(id)?.ownerId ?? null;
    return isAnothers(ownerId, accountId) ? ownerId : null;
  };

  const taken = changes.filter((change): change is Taken => {
    const local = localOf(change.id);
    const localStands =
      local && (otherOwnerOf(local.id) ? !local.syncedAt : outranks(local, change));
    return !isMarker(change) && !deletedHere.has(change.id) && !localStands;
  });

  return {
    taken: taken.map((edit) => ({ ...edit, ownerId: accountId, syncedAt: at })),
    goneIds: [...deletedThere].filter((id) => !otherOwnerOf(id)),
    deletions: [
      ...deletions.filter((each) => !(isOurs(each) && deletedThere.has(each.id))),
      ...[...deletedThere].map((id) => ({ kind, id, ownerId: accountId, sent: true })),
    ],
    // An account whose copy gave way has to fetch it again.
    cursors: without(
      cursors,
      taken.map(({ id }) => otherOwnerOf(id))
    ),
  };
}

function mergeSessions(library: Library, arrival: Arrival): Library {
  const changes = arrival.page.sessions;
  if (changes.length === 0) {
    return library;
  }
  const local = new Map(library.sessions.map((session) => [session.id, session]));
  const { taken, goneIds, ...notes } = judge(library, arrival, 'session', changes, (id) =>
    local.get(id)
  );
  const sessions = upsertSessions(
    library.sessions.filter(({ id }) => !goneIds.includes(id)),
    taken
  );
  return { ...library, ...notes, sessions };
}

function mergeRoutines(library: Library, arrival: Arrival): Library {
  const changes = arrival.page.routines;
  if (changes.length === 0) {
    return library;
  }
  const localOf = (id: string): CustomRoutine | undefined => library.routines[id];
  const { taken, goneIds, ...notes } = judge(
    library,
    arrival,
    'routine',
    changes,
    localOf
  );
  const routines = without(library.routines, goneIds);
  for (const routine of taken) {
    routines[routine.id] = { ...routine, kind: 'custom', premium: false };
  }
  return { ...library, ...notes, routines };
}

/** The account's profile wins outright over one that does not belong to it yet. */
function mergeProfile(library: Library, { accountId, page, at }: Arrival): Library {
  const { profile, cursors } = library;
  const isOurs = profile?.userId === accountId;
  if (!page.profile || (isOurs && outranks(profile, page.profile))) {
    return library;
  }
  return {
    ...library,
    profile: { ...page.profile, userId: accountId, syncedAt: at },
    cursors: isOurs ? cursors : without(cursors, [profile?.userId]),
  };
}

export function mergePage(library: Library, arrival: Arrival): Library {
  const { accountId, page } = arrival;
  const merged = [mergeProfile, mergeRoutines, mergeSessions].reduce(
    (soFar, merge) => merge(soFar, arrival),
    { ...library, cursors: { ...library.cursors, [accountId]: page.revision } }
  );
  // Not before the last page, which could still bring the account's own profile.
  return page.more ? merged : claimOwnerless(merged, accountId);
}
