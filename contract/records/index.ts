/** The kinds of record that sync. The server drops other fields, so nothing else can be stored. */
import type { ZodMiniType } from 'zod/mini';

import { mergeFields } from '../merging/fieldByField';
import { mergeSessions } from '../merging/notes';
import { laterVersion } from '../merging/versions';
import { isMarker, outranks, type Change, type Edit } from '../ranking';
import { PROFILE_FIELDS, profileSchema } from './profile';
import { routineSchema } from './routine';
import { sessionSchema } from './session';

export { markerSchema } from './fields';
export type { ProfileEdit } from './profile';
export type { RoutineEdit } from './routine';
export type { SessionEdit } from './session';

interface SyncedKind {
  schema: ZodMiniType<Edit>;
  /** Its field in a page of changes. It is pushed to `/sync/<name>`. */
  name: string;
  /** An account has one, whatever id each phone gave it, and it cannot be deleted. */
  single: boolean;
  /** The app and the server decide alike. Returns `holder` itself when nothing changes. */
  merge(holder: Edit, challenger: Edit): Edit;
}

export const SYNCED = {
  profile: {
    schema: profileSchema,
    name: 'profile',
    single: true,
    merge: (holder, challenger) => mergeFields(holder, challenger, PROFILE_FIELDS),
  },
  routine: {
    schema: routineSchema,
    name: 'routines',
    single: false,
    merge: laterVersion<Edit>,
  },
  session: {
    schema: sessionSchema,
    name: 'sessions',
    single: false,
    merge: mergeSessions,
  },
} as const satisfies Record<string, SyncedKind>;

export type Kind = keyof typeof SYNCED;
export const KINDS = Object.keys(SYNCED) as Kind[];

export const pushPath = (kind: Kind): string => `/sync/${SYNCED[kind].name}`;

/** A deletion beats any edit. */
export function mergeChanges(kind: Kind, holder: Change, challenger: Change): Change {
  if (isMarker(holder) || isMarker(challenger)) {
    return outranks(challenger, holder) ? challenger : holder;
  }
  return SYNCED[kind].merge(holder, challenger);
}
