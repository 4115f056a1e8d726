/**
 * For a record that cannot be merged. Each edit adds an id to its `versions`, so the list shows
 * whether one edit was made with another in view. If not, the phone keeps both.
 */
import { isMarker, outranks, type Change, type Edit } from '../ranking';
import { MAX_VERSIONS } from '../records/fields';

type Versioned<Kept> = Kept & { versions?: string[] };

/** The first release kept no list, so its edits go by their count and time. */
const markOf = ({ editCount, updatedAt }: Edit): string => `${editCount}@${updatedAt}`;

export const versionsOf = (record: Versioned<Edit>): string[] =>
  record.versions ?? [markOf(record)];

export const latestVersion = (record: Versioned<Edit>): string =>
  record.versions?.at(-1) ?? markOf(record);

export const addVersion = (versions: string[], version: string): string[] =>
  [...versions, version].slice(-MAX_VERSIONS);

/** Undefined where the lists cannot tell: one is missing, or has dropped its oldest ids. */
export function builtOn(
  later: Versioned<Change>,
  earlier: Versioned<Edit>
): boolean | undefined {
  const seen = isMarker(later) ? later.versions : versionsOf(later);
  if (seen?.includes(latestVersion(earlier))) {
    return true;
  }
  return earlier.versions && later.versions && later.versions.length < MAX_VERSIONS
    ? false
    : undefined;
}

/** Returns `holder` itself unless `challenger` takes its place. */
export function laterVersion<Kept extends Versioned<Edit>>(
  holder: Kept,
  challenger: Kept
): Kept {
  const edit = { ...holder, ...challenger };
  if (challenger.versions) {
    const isNew = latestVersion(challenger) !== latestVersion(holder);
    return isNew && builtOn(challenger, holder) ? edit : holder;
  }
  if (!outranks(challenger, holder)) {
    return holder;
  }
  // A first-release edit wins by rank. With an equal count, it cannot have seen the holder.
  const seen =
    challenger.editCount > holder.editCount
      ? holder.versions
      : holder.versions?.slice(0, -1);
  return seen ? { ...edit, versions: addVersion(seen, markOf(challenger)) } : edit;
}
