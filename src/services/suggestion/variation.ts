/** The daily variation: up to a third of the items give way to others that work her areas. */
import maxBy from 'lodash-es/maxBy';
import uniq from 'lodash-es/uniq';

import { movingTime, shareOn } from './coverage';
import { possibleExchanges, SHARE_AIM, soundnessCheck, type Exchange } from './exchanges';
import { inTurn, luckOf } from './luck';
import type { Wishes } from './types';
import { defaultItem } from '../../catalog';
import type { Movement } from '../../types/movement';
import type { MovementTarget } from '../../types/records';

const guestsOf = (exchanges: Exchange[]): Movement[] =>
  uniq(exchanges.map(({ incoming }) => incoming));

/** Null when nothing can be exchanged. The `cover` movement is the last to give way. */
export function vary(
  original: readonly MovementTarget[],
  wishes: Wishes,
  turn: number,
  cover: string
): MovementTarget[] | null {
  const items = [...original];
  const plannedSeconds = movingTime(original, wishes.areas).total;
  const sound = (exchanges: Exchange[]): Exchange[] =>
    exchanges.filter(soundnessCheck(items, plannedSeconds, wishes));
  const keepsCover = (index: number): boolean => original[index].movementId !== cover;
  // The kind is relaxed to give her areas the time that they lack, or for want of choice.
  const useful = (exchanges: Exchange[]): Exchange[] =>
    shareOn(items, wishes.areas) < SHARE_AIM
      ? exchanges.filter(({ gains }) => gains)
      : exchanges.filter(({ likeKind, index }) => likeKind && keepsCover(index));
  const best = (exchanges: Exchange[]): Exchange | undefined =>
    maxBy(
      exchanges,
      ({ index, incoming, likeKind, likeness, gains }) =>
        (keepsCover(index) ? 5 : 0) +
        (likeKind ? 2 : 0) +
        (gains ? 0.3 : 0) +
        likeness +
        luckOf(incoming, turn)
    );

  const possible = possibleExchanges(original, wishes);
  const preferred = sound(useful(possible));
  const openings = guestsOf(preferred).length > 1 ? preferred : sound(possible);
  const guests = guestsOf(openings);
  if (guests.length === 0) {
    return null;
  }

  // Each turn has its guest, and the last turn's guest stays away: so the two differ.
  const rota = guests.length > 1 ? guests : [guests[0], null];
  const guest = inTurn(rota, turn);
  const lastGuest = inTurn(rota, turn - 1);
  let open = possible.filter(({ incoming }) => incoming !== lastGuest);
  for (let made = 0; made < Math.floor(items.length / 3); made++) {
    const next = best(
      made === 0
        ? openings.filter(({ incoming }) => incoming === guest)
        : sound(useful(open))
    );
    if (!next) {
      break;
    }
    items[next.index] = defaultItem(next.incoming);
    open = open.filter(
      ({ index, incoming }) => index !== next.index && incoming !== next.incoming
    );
  }
  return items;
}
