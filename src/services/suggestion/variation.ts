/**
 * The daily variation: up to a third of a routine's items, never the first or the last,
 * give way to substitutes that work her areas.
 */
import uniq from 'lodash-es/uniq';

import { defaultPlan, itemsPerArea, movementOf } from '../../catalog';
import type { Movement } from '../../types/movement';
import type { ItemPlan } from '../../types/records';
import { positionsOf, routineSeconds } from '../player/timeline';
import { propsOf } from '../routine/facts';
import { positionsFitting } from '../routine/positions';
import { isStretching, substitutesFor, type Substitute } from '../routine/substitution';
import { areasMissed, shareOn, worksAny } from './coverage';
import { inTurn, luckOf } from './luck';
import type { Wishes } from './types';

/** A little over half, since fitting the length afterwards can move it a little. */
const SHARE_AIM = 0.55;
/** As much of its length as easing the targets wins back unnoticed. */
const MAX_DRIFT = 0.15;

interface Exchange {
  index: number;
  substitute: Substitute;
  /** The item that goes works none of her areas. */
  gains: boolean;
}

function possibleExchanges(items: readonly ItemPlan[], wishes: Wishes): Exchange[] {
  const props = propsOf(items);
  return items.slice(1, -1).flatMap((item, before) => {
    const index = before + 1;
    const gains = !worksAny(movementOf(item), wishes.areas);
    return substitutesFor(items, index, wishes)
      .filter(
        ({ movement, likeKind, fitsPosition }) =>
          fitsPosition &&
          (likeKind || isStretching(movement)) &&
          worksAny(movement, wishes.areas) &&
          (movement.prop === undefined || props.includes(movement.prop))
      )
      .map((substitute) => ({ index, substitute, gains }));
  });
}

const exchanged = (items: readonly ItemPlan[], exchange: Exchange): ItemPlan[] =>
  items.map((item, index) =>
    index === exchange.index ? defaultPlan(exchange.substitute.movement) : item
  );

/** Tells whether an exchange keeps the routine's flow, its length and its care for her areas. */
function soundnessCheck(
  items: readonly ItemPlan[],
  plannedSeconds: number,
  { areas, preferredMinutes }: Wishes
): (exchange: Exchange) => boolean {
  const missedBy = (some: readonly ItemPlan[]): number =>
    areasMissed(some, areas, itemsPerArea(preferredMinutes)).length;
  const positions = positionsOf(items);
  const missed = missedBy(items);
  const leastShare = Math.min(SHARE_AIM, shareOn(items, areas));
  return (exchange) => {
    const after = exchanged(items, exchange);
    return (
      positionsFitting(positions, exchange.index).includes(
        exchange.substitute.movement.position
      ) &&
      missedBy(after) <= missed &&
      Math.abs(routineSeconds(after) / plannedSeconds - 1) <= MAX_DRIFT &&
      shareOn(after, areas) >= leastShare
    );
  };
}

/** Null when the routine leaves too little choice to differ from one turn to the next. */
export function vary(
  original: readonly ItemPlan[],
  wishes: Wishes,
  turn: number
): ItemPlan[] | null {
  const plannedSeconds = routineSeconds(original);
  const incoming = (exchange: Exchange): Movement => exchange.substitute.movement;
  const meritOf = ({ substitute, gains }: Exchange): number =>
    (substitute.likeKind ? 2 : 0) +
    (gains ? 0.3 : 0) +
    substitute.likeness +
    luckOf(substitute.movement, turn);
  // The kind is relaxed only to give her areas the time that they still lack.
  const useful = (items: readonly ItemPlan[], exchanges: Exchange[]): Exchange[] =>
    shareOn(items, wishes.areas) < SHARE_AIM
      ? exchanges.filter(({ gains }) => gains)
      : exchanges.filter(({ substitute }) => substitute.likeKind);

  const possible = possibleExchanges(original, wishes);
  const isSound = soundnessCheck(original, plannedSeconds, wishes);
  const guestsOf = (exchanges: Exchange[]): Movement[] =>
    uniq(exchanges.map(incoming)).filter((movement) =>
      exchanges.some((exchange) => incoming(exchange) === movement && isSound(exchange))
    );
  let openings = useful(original, possible);
  let guests = guestsOf(openings);
  if (guests.length < 2) {
    openings = possible;
    guests = guestsOf(openings);
  }
  if (guests.length < 2) {
    return null;
  }

  // Each turn has its guest, and the last turn's guest stays away: so the two differ.
  const guest = inTurn(guests, turn);
  const lastGuest = inTurn(guests, turn - 1);
  const byMerit = (a: Exchange, b: Exchange): number => meritOf(b) - meritOf(a);
  let open = possible.filter((each) => incoming(each) !== lastGuest).sort(byMerit);
  let next = openings
    .filter((each) => incoming(each) === guest)
    .sort(byMerit)
    .find(isSound);
  let items = [...original];
  for (let left = Math.floor(items.length / 3); next && left > 0; left--) {
    const made = next;
    items = exchanged(items, made);
    open = open.filter(
      (each) => each.index !== made.index && incoming(each) !== incoming(made)
    );
    next = useful(items, open).find(soundnessCheck(items, plannedSeconds, wishes));
  }
  return items;
}
