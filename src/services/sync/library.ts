/** The part of her data that sync works on, and one way to go through all of it. */
import type {
  CustomRoutine,
  Deletion,
  Profile,
  Session,
  Syncable,
} from '../../types/records';
import { upsertSessions } from '../history/sessions';

/** Kept after it was sent: a server restored from a backup must be told again. */
export interface KeptDeletion extends Deletion {
  sent: boolean;
}

export interface Library {
  profile: Profile | null;
  routines: Record<string, CustomRoutine>;
  sessions: Session[];
  deletions: KeptDeletion[];
  /** By account: the revision up to which this phone has everything. */
  cursors: Partial<Record<string, number>>;
}

export interface Owned extends Syncable {
  ownerId: string | null;
}

/** A profile calls its owner `userId`. */
export const asOwned = (profile: Profile): Profile & Owned => ({
  ...profile,
  ownerId: profile.userId,
});

export const allRecords = ({
  profile,
  routines,
  sessions,
}: Pick<Library, 'profile' | 'routines' | 'sessions'>): Owned[] => [
  ...(profile ? [asOwned(profile)] : []),
  ...Object.values(routines),
  ...sessions,
];

/** Gives the matching records an owner, and marks them as not yet sent to it. */
export function reassign(
  library: Library,
  matches: (ownerId: string | null) => boolean,
  ownerId: string | null
): Library {
  if (!allRecords(library).some((record) => matches(record.ownerId))) {
    return library;
  }
  const { profile, routines, sessions } = library;
  return {
    ...library,
    profile:
      profile && matches(profile.userId)
        ? { ...profile, userId: ownerId, syncedAt: null }
        : profile,
    routines: Object.fromEntries(
      Object.entries(routines).map(([id, routine]) => [
        id,
        matches(routine.ownerId) ? { ...routine, ownerId, syncedAt: null } : routine,
      ])
    ),
    sessions: upsertSessions(
      sessions,
      sessions
        .filter((session) => matches(session.ownerId))
        .map((session) => ({ ...session, ownerId, syncedAt: null }))
    ),
  };
}
