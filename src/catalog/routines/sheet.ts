/** The short form in which a built-in routine is written. */
import type { Situation } from './situations';
import type { routines } from '../../i18n/en/routines';
import type { Concern } from '../../types/care';
import type { Place } from '../../types/movement';
import type { Focus, Minutes } from '../../types/records';

export interface RoutineSheet {
  /** Sessions refer to it, so it never changes. Ends in 00: its items count on from there. */
  id: string;
  /** The key of its title and blurb. */
  name: keyof typeof routines;
  focus: Focus;
  minutes: Minutes;
  /** What it is for. The first is the one that its title speaks of. */
  situations: [Situation, ...Situation[]];
  premium?: true;
  /** The place that it is written for. Its words, pictures and swaps keep to it. */
  place?: Place;
  /** The concern in its title. It is played as if she had chosen that concern. */
  forConcern?: Concern;
  /** Every movement is in its gentler form, unless she has chosen the full one. */
  gentler?: true;
  /** The movement whose picture stands for it. */
  cover: string;
  /** Movement ids in order. `id:20` sets a target other than the movement's own. */
  sequence: string;
}
