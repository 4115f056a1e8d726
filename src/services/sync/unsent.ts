/** What an account has not been sent yet, packed into pushes that the server will take. */
import { asOwned, type Library, type Owned } from './library';
import { MAX_BODY_BYTES, MAX_PUSHED_CHANGES, type Kind } from '../../../contract/api';
import type { Change, Marker } from '../../../contract/ranking';
import type { ProfileEdit, RoutineEdit, SessionEdit } from '../../../contract/records';

const ROOM_IN_BODY = MAX_BODY_BYTES - JSON.stringify({ changes: [] }).length;

export function unsentChanges(library: Library, accountId: string, kind: Kind): Change[] {
  const { profile, routines, sessions, deletions } = library;
  const unsent = <Kept extends Owned>(
    records: Kept[]
  ): Omit<Kept, 'ownerId' | 'syncedAt'>[] =>
    records
      .filter(({ ownerId, syncedAt }) => ownerId === accountId && syncedAt === null)
      .map(({ ownerId, syncedAt, ...edit }) => edit);

  const edits = {
    profile: (): ProfileEdit[] =>
      unsent(profile ? [asOwned(profile)] : []).map(({ userId, ...edit }) => edit),
    routine: (): RoutineEdit[] => unsent(Object.values(routines)),
    session: (): SessionEdit[] => unsent(sessions),
  };
  const markers = deletions
    .filter((each) => each.kind === kind && each.ownerId === accountId && !each.sent)
    .map(({ id }): Marker => ({ id, deleted: true }));
  return [...markers, ...edits[kind]()];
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
      room = ROOM_IN_BODY;
    }
    batch.push(change);
    room -= bytes;
  }
  return batches;
}
