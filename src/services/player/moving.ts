/** How she gets from one position to the next: down, up, over, round or across the room. */
import { floorChangeSeconds, type Segment, spotOf } from './timeline';
import { i18n } from '../../i18n';
import { sentences } from '../../i18n/format/lists';
import type { Concern } from '../../types/care';
import type { Position } from '../../types/movement';
import { isDown } from '../plan/positions';

type Concerns = readonly Concern[];

/** Sitting straight up or lying straight back strains the belly and pelvis, and curls the spine. */
const GOES_BY_HER_SIDE: Concerns = ['pregnant', 'recent_birth', 'pelvic_pain', 'bones'];
const NEEDS_A_HANDHOLD: Concerns = [
  'pregnant',
  'pelvic_pain',
  'bones',
  'knees',
  'hip_replacement',
  'balance',
  'dizziness',
];
const ROLLS_WITH_A_PILLOW: Concerns = ['pelvic_pain', 'hip_replacement'];
const ROLLS_SLOWLY: Concerns = [...ROLLS_WITH_A_PILLOW, 'bones', 'dizziness'];

const hasAny = (hers: Concerns, these: Concerns): boolean =>
  these.some((concern) => hers.includes(concern));

const isFlat = (position: Position | null): boolean =>
  position === 'back_lying' || position === 'front_lying';

const isLying = (position: Position | null): boolean =>
  isFlat(position) || position === 'side_lying';

/** Empty unless one of her concerns changes how she gets up from this position. */
export function gettingUpAdvice(from: Position, concerns: Concerns): string {
  const byHerSide = hasAny(concerns, GOES_BY_HER_SIDE);
  return sentences(
    byHerSide && isFlat(from) && i18n.t('voice.getUp.roll'),
    byHerSide && from === 'side_lying' && i18n.t('voice.getUp.fromSide'),
    concerns.includes('dizziness') &&
      from !== 'standing' &&
      i18n.t(`voice.getUp.${from === 'chair' ? 'pauseOnChair' : 'pauseOnFloor'}`),
    isDown(from) && hasAny(concerns, NEEDS_A_HANDHOLD) && i18n.t('voice.getUp.holding')
  );
}

/** Her own advice or, from the floor, everyone's. */
export const standingUpAdvice = (from: Position, concerns: Concerns): string =>
  gettingUpAdvice(from, concerns) || (isDown(from) ? i18n.t('voice.getUp.slowly') : '');

export const isGettingUp = (
  from: Position | null,
  { position }: Segment
): from is Position =>
  from === 'chair'
    ? position === 'standing'
    : isDown(from ?? undefined) && !isDown(position);

/** How to get down to the floor, or up from it or from her chair. Empty when that needs no words. */
export function movingAdvice(
  from: Position | null,
  to: Segment,
  concerns: Concerns
): string {
  const isLyingBack = to.position === 'back_lying' && !isLying(from);
  const isRolling = isLying(from) && isLying(to.position) && from !== to.position;
  if (isGettingUp(from, to)) {
    return standingUpAdvice(from, concerns);
  }
  return sentences(
    floorChangeSeconds(from, to) > 0 &&
      isDown(to.position) &&
      i18n.t(
        `voice.toFloor.${hasAny(concerns, NEEDS_A_HANDHOLD) ? 'holding' : 'freely'}`
      ),
    isLyingBack && hasAny(concerns, GOES_BY_HER_SIDE) && i18n.t('voice.lieBack'),
    isRolling && hasAny(concerns, ROLLS_SLOWLY) && i18n.t('voice.turn.slowly')
  );
}

export const walkingAdvice = ({ movesTo }: Segment): string =>
  movesTo === 'chair' || movesTo === 'wall' || movesTo === 'worktop'
    ? i18n.t(`voice.walkTo.${movesTo}`)
    : '';

/** She needs room when she goes on to stand freely, unless only her neck moves. */
export function clearingAdvice(from: Segment | undefined, to: Segment): string {
  const spot = from && spotOf(from);
  return (spot === 'wall' || spot === 'worktop') &&
    spotOf(to) === 'standing' &&
    !to.movement.prop &&
    to.movement.areas[0] !== 'neck'
    ? i18n.t('voice.stepClear', { support: i18n.t(`movement.placeholder.prop.${spot}`) })
    : '';
}

/** How to change sides. Empty when she stays as she is. */
export function turningAdvice({ movement, position, item }: Segment): string {
  if (position === 'side_lying') {
    return i18n.t(
      `voice.turn.${hasAny(item.cautions, ROLLS_WITH_A_PILLOW) ? 'withPillow' : 'over'}`
    );
  }
  return movement.turnsToSwitch && position === 'standing'
    ? i18n.t('voice.turn.round')
    : '';
}
