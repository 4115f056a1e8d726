/** Puts successors in place of retired movements in a profile. That is no edit, so nothing is sent. */
import uniq from 'lodash-es/uniq';

import { isLater } from '../../../contract/merging/fieldByField';
import type { Stamps } from '../../../contract/records/fields';
import { currentMovementId } from '../../catalog/movements/retired';
import type { Profile } from '../../types/records';

const stampName = (movementId: string): string => `leftOut:${movementId}`;

/** Of a retired movement and its successor, her later word counts. */
export function withCurrentLeftOut(profile: Profile): Profile {
  const stamps: Stamps = {};
  for (const [name, stamp] of Object.entries(profile.stamps ?? {})) {
    const current = name.replace(/^leftOut:(.*)/, (_name, id) =>
      stampName(currentMovementId(id))
    );
    if (isLater(stamp, stamps[current])) {
      stamps[current] = stamp;
    }
  }
  const leftOut = profile.leftOut.filter((id) => {
    const latest = stamps[stampName(currentMovementId(id))];
    return !latest || !isLater(latest, profile.stamps?.[stampName(id)]);
  });
  return {
    ...profile,
    ...(profile.stamps && { stamps }),
    leftOut: uniq(leftOut.map(currentMovementId)),
  };
}
