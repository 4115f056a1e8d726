/** Which account each record on the phone belongs to. */
import { reassign, type Library } from './library';
import { without } from '../lists/without';

export const isAnothers = (ownerId: string | null, accountId: string): boolean =>
  ownerId !== null && ownerId !== accountId;

export const claimOwnerless = (library: Library, accountId: string): Library =>
  reassign(library, (ownerId) => ownerId === null, accountId);

/**
 * Only ever at her word. The other accounts keep their own copies, and with their
 * cursors gone they fetch them again if she goes back.
 */
export const adoptOthers = (library: Library, accountId: string): Library => ({
  ...reassign(library, (ownerId) => isAnothers(ownerId, accountId), accountId),
  cursors: { [accountId]: library.cursors[accountId] },
});

/** A deleted account's records stay on the phone, with no owner. */
export const release = (library: Library, accountId: string): Library => ({
  ...reassign(library, (ownerId) => ownerId === accountId, null),
  deletions: library.deletions.filter(({ ownerId }) => ownerId !== accountId),
  cursors: without(library.cursors, [accountId]),
});

/** Assumes that the server has nothing. The pull from 0 then shows what it does have. */
export const startOver = (library: Library, accountId: string): Library => ({
  ...reassign(library, (ownerId) => ownerId === accountId, accountId),
  deletions: library.deletions.map((deletion) =>
    deletion.ownerId === accountId ? { ...deletion, sent: false } : deletion
  ),
  cursors: { ...library.cursors, [accountId]: 0 },
});
