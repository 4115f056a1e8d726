/** Saves her work on a routine when another phone changed or deleted it without seeing that work. */
import isEqual from 'lodash-es/isEqual';
import { v5 as uuidOf } from 'uuid';

import { builtOn, latestVersion } from '../../../contract/merging/versions';
import { isMarker, type Marker } from '../../../contract/ranking';
import { firstCharacters } from '../../../contract/text';
import { MAX_TITLE_LENGTH } from '../../../contract/values';
import type { CustomRoutine } from '../../types/records';

const contentOf = ({ title, items }: CustomRoutine): unknown => [
  title,
  items.map(({ movementId, target, side }) => [movementId, target, side]),
];

export const areAlike = (one: CustomRoutine, other: CustomRoutine): boolean =>
  isEqual(contentOf(one), contentOf(other));

export function wouldBeLost(
  hers: CustomRoutine,
  winner: CustomRoutine | Marker
): boolean {
  // Where the versions cannot tell, one that had reached the server is taken to have been seen.
  const wasSeen = builtOn(winner, hers) ?? hers.syncedAt !== null;
  return !wasSeen && (isMarker(winner) || !areAlike(hers, winner));
}

function unusedTitle(title: string, others: CustomRoutine[], number = 1): string {
  const suffix = number === 1 ? '' : ` (${number})`;
  const candidate = firstCharacters(title, MAX_TITLE_LENGTH - suffix.length) + suffix;
  return others.some((other) => other.title === candidate)
    ? unusedTitle(title, others, number + 1)
    : candidate;
}

/** Its id comes from the version, so phones that each keep that version make one copy. */
export function keptCopy(hers: CustomRoutine, others: CustomRoutine[]): CustomRoutine {
  const id = uuidOf(`${hers.id} ${latestVersion(hers)}`, uuidOf.URL);
  return {
    ...hers,
    id,
    copyOf: hers.copyOf ?? hers.id,
    title: unusedTitle(hers.title, others),
    items: hers.items.map((item) => ({ ...item, routineId: id })),
    syncedAt: null,
  };
}
