/** What a search can be about, and the phrases that name each of those topics. */
import { movements } from '../../catalog';
import type { Situation } from '../../catalog/routines/situations';
import { AREA_WORDS, type Muscle, MUSCLE_WORDS } from '../../catalog/searchWords/body';
import { OPTIONAL_WORDS } from '../../catalog/searchWords/extraWords';
import {
  FOCUS_WORDS,
  KIND_WORDS,
  type Label,
  LABEL_WORDS,
  LENGTH_WORDS,
  PLACE_WORDS,
  POSITION_WORDS,
  PROP_WORDS,
} from '../../catalog/searchWords/labels';
import { OTHER_NAMES } from '../../catalog/searchWords/otherNames';
import { SITUATION_WORDS } from '../../catalog/searchWords/situations';
import type { Area, Movement, MovementKind, Place, Prop } from '../../types/movement';
import type { Focus, Minutes } from '../../types/records';

export type Topic =
  | `title:${string}`
  | `movement:${string}`
  | `area:${Area}`
  | `muscle:${Muscle}`
  | `situation:${Situation}`
  | `focus:${Focus}`
  | `length:${Minutes}`
  | `place:${Place}`
  | `position:${Movement['position']}`
  | `kind:${MovementKind}`
  | `prop:${Prop}`
  | `label:${Label}`
  | 'optional';

export interface Phrase {
  topic: Topic;
  text: string;
  /** A title, or a movement's own name. Any one of its words finds it. */
  isName?: true;
}

const WORDS = {
  movement: OTHER_NAMES,
  area: AREA_WORDS,
  muscle: MUSCLE_WORDS,
  situation: SITUATION_WORDS,
  focus: FOCUS_WORDS,
  length: LENGTH_WORDS,
  place: PLACE_WORDS,
  position: POSITION_WORDS,
  kind: KIND_WORDS,
  prop: PROP_WORDS,
  label: LABEL_WORDS,
};

/** Every phrase but the routines' titles, which change as she builds her own. */
export const catalogPhrases = (): Phrase[] => [
  ...movements.map(({ id, name }): Phrase => ({
    topic: `movement:${id}`,
    text: name,
    isName: true,
  })),
  ...Object.entries(WORDS).flatMap(([kind, table]) =>
    Object.entries(table).flatMap(([value, phrases]) =>
      phrases.split(',').map((text) => ({ topic: `${kind}:${value}` as Topic, text }))
    )
  ),
  ...OPTIONAL_WORDS.split(/\s+/).map((text): Phrase => ({ topic: 'optional', text })),
];
