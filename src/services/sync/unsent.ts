/** What her account has not been sent yet, packed into pushes. */
import { LOCAL, type Library } from './library';
import { MAX_PUSHED_CHANGES } from '../../../contract/api';
import type { Change, Edit, Marker } from '../../../contract/ranking';
import { KINDS, SYNCED, type Kind } from '../../../contract/records';
import type { CustomRoutine, Profile, Syncable } from '../../types/records';

/** Takes under 5 seconds at 256 kbit/s, so a slow link stays inside the timeout. */
export const BYTES_A_REQUEST = 150_000;

export const isUnsent = ({ syncedAt, resend }: Syncable): boolean =>
  syncedAt === null || resend === true;

export const hasUnsent = (library: Library): boolean =>
  library.deletions.some(({ sent }) => !sent) ||
  KINDS.some((kind) => LOCAL[kind].list(library).some(isUnsent));

/** Drops only the phone's own fields, so that those of a newer version go back as they came. */
export function toEdit(record: Syncable & Partial<Profile & CustomRoutine>): Edit {
  const { syncedAt, resend, userId, ownerId, kind, premium, ...edit } = record;
  return edit;
}

/** Her edit of a record whose newer version is parked waits until the two can be merged. */
export function unsentChanges(library: Library, kind: Kind): Change[] {
  const isParked = ({ id }: Syncable): boolean =>
    library.parked.some(
      (each) => each.kind === kind && (SYNCED[kind].single || each.change.id === id)
    );
  const markers = library.deletions
    .filter((each) => each.kind === kind && !each.sent)
    .map(({ id, versions }): Marker => ({ id, deleted: true, versions }));
  const records = LOCAL[kind]
    .list(library)
    .filter((record) => isUnsent(record) && !isParked(record));
  return [...markers, ...records.map(toEdit)];
}

export function intoBatches(changes: Change[]): Change[][] {
  const encoder = new TextEncoder();
  const batches: Change[][] = [];
  let batch: Change[] = [];
  let room = 0;
  for (const change of changes) {
    const bytes = encoder.encode(`${JSON.stringify(change)},`).length;
    if (bytes > room || batch.length === MAX_PUSHED_CHANGES) {
      batch = [];
      batches.push(batch);
      room = BYTES_A_REQUEST;
    }
    batch.push(change);
    room -= bytes;
  }
  return batches;
}
