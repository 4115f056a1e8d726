/** The part of her data that sync works on, and one way to reach each kind of record in it. */
import keyBy from 'lodash-es/keyBy';
import * as z from 'zod/mini';

import { withCurrentLeftOut } from './retired';
import { KINDS, type Kind } from '../../../contract/records';
import { versionsSchema } from '../../../contract/records/fields';
import { uncheckedChangeSchema } from '../../../contract/sync';
import { isKnownMovement } from '../../catalog/movements/facts';
import { withCurrentMovement } from '../../catalog/movements/retired';
import type { CustomRoutine, Profile, Session, Syncable } from '../../types/records';
import { withSessions } from '../history/sessions';

/** Kept after it was sent: a server restored from a backup must be told again. */
export const deletionSchema = z.object({
  kind: z.enum(KINDS),
  id: z.string(),
  versions: versionsSchema,
  sent: z.boolean(),
});
export type Deletion = z.infer<typeof deletionSchema>;

/** A record from the server that this version cannot use, kept as it came until one can. */
export const parkedSchema = z.object({
  kind: z.enum(KINDS),
  change: uncheckedChangeSchema,
});
export type Parked = z.infer<typeof parkedSchema>;

export interface Library {
  profile: Profile | null;
  routines: Record<string, CustomRoutine>;
  sessions: Session[];
  deletions: Deletion[];
  parked: Parked[];
}

interface LocalKind<Kept extends Syncable> {
  list(library: Library): Kept[];
  /** `untouched` are in the order of `list`. */
  slice(changed: Kept[], untouched: Kept[]): Partial<Library>;
  /** What the phone keeps of a record from this account. Null if it cannot use it. */
  fromServer(record: Kept, accountId: string): Kept | null;
}

const profile: LocalKind<Profile> = {
  list: (library) => (library.profile ? [library.profile] : []),
  slice: ([only]) => ({ profile: only ?? null }),
  fromServer: (record, userId) => ({ ...withCurrentLeftOut(record), userId }),
};

const routine: LocalKind<CustomRoutine> = {
  list: ({ routines }) => Object.values(routines),
  slice: (changed, untouched) => ({ routines: keyBy([...untouched, ...changed], 'id') }),
  fromServer(record, ownerId) {
    const items = record.items.map(withCurrentMovement);
    return items.every(({ movementId }) => isKnownMovement(movementId))
      ? { ...record, items, ownerId, kind: 'custom', premium: false }
      : null;
  },
};

const session: LocalKind<Session> = {
  list: ({ sessions }) => sessions,
  slice: (changed, untouched) => ({ sessions: withSessions(untouched, changed) }),
  fromServer: (record) => record,
};

export const LOCAL: Record<Kind, LocalKind<Syncable>> = { profile, routine, session };

/** Assumes that the server has nothing. The pull from 0 then shows what it does have. */
export const toBeResent = (library: Library): Library =>
  Object.assign(
    {
      deletions: library.deletions.map((deletion) => ({ ...deletion, sent: false })),
      parked: [],
    },
    ...Object.values(LOCAL).map(({ list, slice }) =>
      slice(
        list(library).map((record) => ({ ...record, resend: true })),
        []
      )
    )
  );
