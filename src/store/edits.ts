/** How an edit marks a record, so that sync sends it and can merge it with others. */
import { stampEdit, type FieldRules } from '../../contract/merging/fieldByField';
import type { DateTime, Syncable } from '../types/records';

export const editMarks = (
  previous: Syncable | null | undefined,
  at: DateTime
): Omit<Syncable, 'id'> => ({
  editCount: (previous?.editCount ?? 0) + 1,
  updatedAt: at,
  syncedAt: null,
});

/** For a record that merges field by field. */
export const editFields = <Kept extends Syncable>(
  record: Kept,
  changes: Partial<Kept>,
  at: DateTime,
  rules: FieldRules
): Kept =>
  stampEdit(
    { ...record, syncedAt: null },
    { ...record, ...changes, ...editMarks(record, at) },
    rules
  );
