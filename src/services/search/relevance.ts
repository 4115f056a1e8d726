/** How much a routine or a movement has to do with each topic. */
import memoize from 'lodash-es/memoize';
import minBy from 'lodash-es/minBy';

import type { Topic } from './topics';
import { AREAS, LENGTHS, PLACES } from '../../../contract/values';
import {
  builtinRoutines,
  findBuiltin,
  isForOccasion,
  itemMovement,
  workedAreas,
} from '../../catalog';
import { MUSCLES } from '../../catalog/searchWords/muscles';
import type { Area, Movement } from '../../types/movement';
import type { Minutes } from '../../types/records';
import { fitsPlace, usesFloor } from '../plan/limits';
import type { Listed } from '../plan/listing';
import { propsOf } from '../routine/facts';
import { INCIDENTAL } from '../suggestion/traits';

/** A topic may come more than once. Its weights then add up. */
export type Relevance = [topic: Topic, weight: number][];

/** With the length that she is shown. */
export type FindableRoutine = Listed & { minutes: number };

const UPPER_BODY: Area[] = ['neck', 'shoulders', 'upper_back'];

const SECONDARY_SHARE = 2 / 3;

/** The first is the main one. */
const mainFirst = (topics: Topic[], weight: number): Relevance =>
  topics.map((topic, index) => [topic, index === 0 ? weight : weight * SECONDARY_SHARE]);

const facts = (topics: (Topic | false | undefined)[], weight: number): Relevance =>
  topics.flatMap((topic): Relevance => (topic ? [[topic, weight]] : []));

export const nearestLength = (minutes: number): Minutes =>
  minBy(LENGTHS, (length) => Math.abs(length - minutes)) ?? LENGTHS[0];

/** What a movement brings to any routine that holds it. */
const workOf = memoize((movement: Movement): Relevance => {
  const areas = workedAreas(movement);
  // Whoever names a part of her body most often wants it stretched.
  const weight = movement.kind === 'stretch' ? 2 : 1.5;
  return [
    [`movement:${movement.id}`, 2],
    [`kind:${movement.kind}`, 1],
    [`position:${movement.position}`, 1],
    ...mainFirst(
      areas.map((area): Topic => `area:${area}`),
      INCIDENTAL.includes(movement.id) ? weight / 4 : weight
    ),
    ...mainFirst(
      MUSCLES[movement.id].map((muscle): Topic => `muscle:${muscle}`),
      weight
    ),
  ];
});

const bodyPart = (areas: readonly Area[]): Relevance =>
  facts(
    [
      areas.length === AREAS.length && 'label:whole_body',
      areas.every((area) => area === 'lower_back' || UPPER_BODY.includes(area)) &&
        'label:upper_body',
      areas.every((area) => !UPPER_BODY.includes(area)) && 'label:lower_body',
    ],
    1
  );

const placesFor = (all: readonly Movement[]): Topic[] =>
  PLACES.filter((place) => all.every((movement) => fitsPlace(movement, place))).map(
    (place): Topic => `place:${place}`
  );

export function movementRelevance(movement: Movement): Relevance {
  // She adds the full form, so it stands for no concern that needs the gentler one.
  const usedIn = builtinRoutines.filter(
    (routine) =>
      isForOccasion(routine) &&
      routine.items.some(({ movementId }) => movementId === movement.id) &&
      !movement.adapt.some((concern) => concern === routine.forConcern)
  );
  return [
    ...workOf(movement),
    ...bodyPart(movement.areas),
    ...facts(
      usedIn.flatMap(({ situations }) =>
        situations.map((each): Topic => `situation:${each}`)
      ),
      0.1
    ),
    ...facts(
      [
        ...placesFor([movement]),
        movement.prop ? `prop:${movement.prop}` : 'label:no_props',
        movement.needsFloor && 'label:floor',
      ],
      1
    ),
  ];
}

export function routineRelevance(routine: FindableRoutine): Relevance {
  const played = routine.items.map(itemMovement);
  const props = propsOf(routine.items);
  const builtin = findBuiltin(routine.id);
  const situations = builtin?.situations ?? [];
  // For "shoulders", a free one for any day comes before "Before a swim".
  const share =
    (builtin && (builtin.premium || isForOccasion(builtin)) ? 0.8 : 1) / played.length;
  const unlisted = new Set(
    AREAS.filter((area) => !routine.areas.includes(area)).map((area) => `area:${area}`)
  );
  return [
    [`title:${routine.title}`, routine.kind === 'custom' ? 6 : 2],
    ...mainFirst(
      situations.map((each): Topic => `situation:${each}`),
      4
    ),
    ...played
      .flatMap(workOf)
      .filter(([topic]) => !unlisted.has(topic))
      .map(([topic, weight]): Relevance[number] => [topic, weight * share]),
    ...bodyPart(routine.areas),
    ...facts([...placesFor(played), ...props.map((prop): Topic => `prop:${prop}`)], 0.5),
    ...facts(
      [
        `length:${nearestLength(routine.minutes)}`,
        builtin && `focus:${builtin.focus}`,
        routine.place !== 'no_floor' && `place:${routine.place}`,
        usesFloor(routine) && 'label:floor',
        props.length === 0 && 'label:no_props',
        routine.premium ? 'label:premium' : 'label:free',
        routine.kind === 'custom' && 'label:own',
      ],
      1
    ),
  ];
}
