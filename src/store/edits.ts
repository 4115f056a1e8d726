/** How an edit marks a record, so that sync sends it and can rank it against others. */
import type { DateTime, Syncable } from '../types/records';

export const editMarks = (
  previous: Syncable | null | undefined,
  at: DateTime
): Omit<Syncable, 'id'> => ({
  editCount: (previous?.editCount ?? 0) + 1,
  updatedAt: at,
  syncedAt: null,
});
